import { causeText } from '@handball/utils/text'
import { listingOf } from '@handball/rules/match/match-list'
import { z } from 'zod'
import { ById, StartupData } from '@handball/types/stored-data'
import {
    DEFAULT_SETTINGS,
    settingsSchema,
} from '@handball/types/settings/settings'
import {
    INDEX_KEY,
    MATCH_PREFIX,
    REMOVED,
    SETTINGS_KEY,
    SPARE_PREFIX,
    TEAM_PREFIX,
    VERSION_1_TEAM_PREFIX,
    decodeValue,
} from './stored-format'
import { KeyValueStorage, inBatches } from './repository'
import { MatchListing, matchListingSchema } from '@handball/types/match/match'
import { MatchLog, matchLogSchema } from '@handball/types/match/match-log'
import { Roster, rosterSchema } from '@handball/types/teams/team'
import {
    Version1MatchLog,
    version1ListingSchema,
    version1MatchLogSchema,
    version1RosterSchema,
} from '@handball/types/backup/version-1'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import {
    upgradedMatchLog,
    upgradedRoster,
} from '@handball/rules/backup/version-1'

const indexSchema = z.array(matchListingSchema)

/** Reads values, and notes in `unreadableKeys` those that must be left alone. */
export interface Reader {
    storage: KeyValueStorage
    unreadableKeys: Set<string>
}

const isPresent = (text?: string | null): text is string =>
    typeof text === 'string' && text !== REMOVED

async function upgraded(
    storage: KeyValueStorage,
    old: Version1MatchLog,
): Promise<MatchLog> {
    const copies = bySide(side => {
        const key = VERSION_1_TEAM_PREFIX + teamIdOf(old.match, side)
        return [key, SPARE_PREFIX + key]
    })
    const texts = await storage.getMany([...copies.home, ...copies.away])
    return upgradedMatchLog(
        old,
        bySide(
            side =>
                copies[side]
                    .map(
                        key =>
                            decodeValue(texts[key] ?? '', version1RosterSchema)
                                .value,
                    )
                    .find(Boolean)?.players ?? [],
        ),
    )
}

const markedAsOld = version1MatchLogSchema.transform(old => ({ old }))

export async function readMatch(
    { storage, unreadableKeys }: Reader,
    matchId: string,
): Promise<MatchLog | undefined> {
    const key = MATCH_PREFIX + matchId
    try {
        const text = (await storage.getMany([key]))[key]
        const read = isPresent(text)
            ? decodeValue(text, matchLogSchema, markedAsOld)
            : undefined
        if (read?.problem !== undefined) {
            throw new Error(read.problem)
        }
        unreadableKeys.delete(key)
        return read && 'old' in read.value
            ? await upgraded(storage, read.value.old)
            : (read?.value as MatchLog | undefined)
    } catch (error) {
        unreadableKeys.add(key)
        throw error
    }
}

/** Adds to the index the stored matches that it lacks. */
async function completeIndex(
    reader: Reader,
    { listings, damage }: Pick<StartupData, 'listings' | 'damage'>,
    keys: string[],
): Promise<boolean> {
    let grew = false
    for (const key of keys) {
        const matchId = key.slice(MATCH_PREFIX.length)
        if (key.startsWith(MATCH_PREFIX) && !listings[matchId]) {
            try {
                const matchLog = await readMatch(reader, matchId)
                if (matchLog) {
                    listings[matchId] = listingOf(matchLog)
                    grew = true
                }
            } catch (error) {
                damage.push(`A match cannot be read: ${causeText(error)}.`)
            }
        }
    }
    return grew
}

export async function readStartupData(
    reader: Reader,
): Promise<{ startupData: StartupData; indexRebuilt: boolean }> {
    const keys = await reader.storage.getAllKeys()
    const texts: ById<string | null> = {}
    for (const batch of inBatches(
        keys.filter(key => !key.startsWith(MATCH_PREFIX)),
    )) {
        Object.assign(texts, await reader.storage.getMany(batch))
    }
    const damage: string[] = []

    function eitherCopy<Value>(
        key: string,
        schema: z.ZodType<Value>,
        subject: string,
        version1Schema?: z.ZodType<Value>,
    ): Value | undefined {
        const [main, spare] = [key, SPARE_PREFIX + key]
        let problem: string | undefined
        let found: Value | undefined
        for (const copy of texts[main] === texts[spare]
            ? [main]
            : [spare, main]) {
            const text = texts[copy]
            const read = isPresent(text)
                ? decodeValue(text, schema, version1Schema)
                : undefined
            found = read?.value ?? found
            if (read?.problem !== undefined) {
                problem = read.problem
                for (const same of [main, spare].filter(
                    k => texts[k] === text,
                )) {
                    reader.unreadableKeys.add(same)
                }
            }
        }
        if (problem !== undefined) {
            damage.push(
                found
                    ? `One copy of ${subject} cannot be read; the other copy is used.`
                    : `The app cannot read ${subject}: ${problem}.`,
            )
        }
        return found
    }

    const rosters: ById<Roster> = {}
    const mainKeys = new Set(keys.map(one => one.replace(SPARE_PREFIX, '')))
    for (const key of mainKeys) {
        const isTeam = key.startsWith(VERSION_1_TEAM_PREFIX)
            ? !mainKeys.has(key.replace(VERSION_1_TEAM_PREFIX, TEAM_PREFIX))
            : key.startsWith(TEAM_PREFIX)
        const roster = isTeam
            ? eitherCopy(
                  key,
                  rosterSchema,
                  'a team',
                  version1RosterSchema.transform(upgradedRoster),
              )
            : undefined
        if (roster) {
            rosters[roster.team.id] = roster
        }
    }
    const settings =
        eitherCopy(SETTINGS_KEY, settingsSchema, 'the settings') ??
        DEFAULT_SETTINGS

    const indexText = texts[INDEX_KEY]
    const indexed: MatchListing[] =
        (isPresent(indexText) &&
            decodeValue(indexText, indexSchema, z.array(version1ListingSchema))
                .value) ||
        []
    const listings = Object.fromEntries(
        indexed.map(listing => [listing.id, listing]),
    )
    const indexRebuilt = await completeIndex(reader, { listings, damage }, keys)
    if (indexRebuilt) {
        damage.push('The list of matches was damaged and has been rebuilt.')
    }
    return {
        startupData: { rosters, listings, settings, damage },
        indexRebuilt,
    }
}
