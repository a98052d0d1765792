import { StartupData } from '@handball/types/stored-data'
import { causeText } from '@handball/utils/text'
import { listingOf } from '@handball/rules/match/match-list'
import { readMatch } from './read-match'
import { readRosters } from './read-rosters'
import { version1ListingSchema } from '@handball/types/backup/version-1'
import { z } from 'zod'
import {
    DEFAULT_SETTINGS,
    settingsSchema,
} from '@handball/types/settings/settings'
import {
    Formats,
    INDEX_KEY,
    MATCH_PREFIX,
    ROSTER_PREFIX,
    SETTINGS_KEY,
    VERSION_1_ROSTER_PREFIX,
    bothCopies,
    decodeValue,
    idsUnder,
} from './stored-format'
import { FoundInCopies, Reader, eitherCopy } from './reader'
import { MatchListing, matchListingSchema } from '@handball/types/match/match'

const SETTINGS_FORMATS = { 1: settingsSchema, 2: settingsSchema }

const INDEX_FORMATS: Formats<MatchListing[]> = {
    1: z.array(version1ListingSchema),
    2: z.array(matchListingSchema),
}

function damageTo(
    subject: string,
    { value, problem }: FoundInCopies<object>,
): string[] {
    if (problem === undefined) {
        return []
    }
    return value
        ? [`One copy of ${subject} cannot be read; the other copy is used.`]
        : [`The app cannot read ${subject}: ${problem}.`]
}

/** The stored matches decide what is listed. The index only saves reading them. */
async function readListings(
    reader: Reader,
    matchIds: string[],
    storedIndex: string,
): Promise<Pick<StartupData, 'listings' | 'damage'> & { rebuilt: boolean }> {
    const stored = new Set(matchIds)
    const listings = Object.fromEntries(
        (decodeValue(storedIndex, INDEX_FORMATS).value ?? [])
            .filter(listing => stored.has(listing.id))
            .map(listing => [listing.id, listing]),
    )
    const damage: string[] = []
    let rebuilt = false
    for (const matchId of matchIds.filter(id => !listings[id])) {
        try {
            const matchLog = await readMatch(reader, matchId)
            if (matchLog) {
                listings[matchId] = listingOf(matchLog)
                rebuilt = true
            }
        } catch (error) {
            damage.push(`A match cannot be read: ${causeText(error)}.`)
        }
    }
    if (rebuilt) {
        damage.push('The list of matches was damaged and has been rebuilt.')
    }
    return { listings, damage, rebuilt }
}

export async function readStartupData(
    reader: Reader,
): Promise<{ startupData: StartupData; indexRebuilt: boolean }> {
    const [keys, texts] = await Promise.all([
        reader.storage.getAllKeys(),
        reader.storage.getMany([INDEX_KEY, ...bothCopies(SETTINGS_KEY)]),
    ])
    const rosters = await readRosters(reader, [
        ...idsUnder(ROSTER_PREFIX, keys),
        ...idsUnder(VERSION_1_ROSTER_PREFIX, keys),
    ])
    const settings = eitherCopy(reader, texts, SETTINGS_KEY, SETTINGS_FORMATS)
    const { listings, damage, rebuilt } = await readListings(
        reader,
        idsUnder(MATCH_PREFIX, keys),
        texts[INDEX_KEY] ?? '',
    )
    return {
        startupData: {
            rosters: Object.fromEntries(
                rosters.flatMap(({ value }) =>
                    value ? [[value.team.id, value]] : [],
                ),
            ),
            listings,
            settings: settings.value ?? DEFAULT_SETTINGS,
            damage: [
                ...rosters.flatMap(roster => damageTo('a team', roster)),
                ...damageTo('the settings', settings),
                ...damage,
            ],
        },
        indexRebuilt: rebuilt,
    }
}
