import { cardOf } from '@handball/rules/match-list'
import { causeText } from '@handball/utils/text'
import { z } from 'zod'
import { ById, Library } from '@handball/types/library'
import { DEFAULT_SETTINGS, settingsSchema } from '@handball/types/settings'
import {
    INDEX_KEY,
    MATCH_PREFIX,
    REMOVED,
    SETTINGS_KEY,
    SPARE_PREFIX,
    TEAM_PREFIX,
    decodeValue,
} from './stored-format'
import { KeyValueStorage, inBatches } from './repository'
import { MatchCard, matchCardSchema } from '@handball/types/match'
import { MatchRecord, matchRecordSchema } from '@handball/types/record'
import { Squad, squadSchema } from '@handball/types/team'

const indexSchema = z.array(matchCardSchema)

/** Reads values, and notes in `unreadableKeys` those that must be left alone. */
export interface Reader {
    storage: KeyValueStorage
    unreadableKeys: Set<string>
}

const isPresent = (text?: string | null): text is string =>
    typeof text === 'string' && text !== REMOVED

export async function readMatch(
    { storage, unreadableKeys }: Reader,
    matchId: string,
): Promise<MatchRecord | undefined> {
    const key = MATCH_PREFIX + matchId
    try {
        const text = (await storage.getMany([key]))[key]
        const read = isPresent(text)
            ? decodeValue(text, matchRecordSchema)
            : undefined
        if (read?.problem !== undefined) {
            throw new Error(read.problem)
        }
        unreadableKeys.delete(key)
        return read?.value
    } catch (error) {
        unreadableKeys.add(key)
        throw error
    }
}

/** Adds to the index the stored matches that it lacks. */
async function completeIndex(
    reader: Reader,
    { cards, damage }: Pick<Library, 'cards' | 'damage'>,
    keys: string[],
): Promise<boolean> {
    let grew = false
    for (const key of keys) {
        const matchId = key.slice(MATCH_PREFIX.length)
        if (key.startsWith(MATCH_PREFIX) && !cards[matchId]) {
            try {
                const record = await readMatch(reader, matchId)
                if (record) {
                    cards[matchId] = cardOf(record)
                    grew = true
                }
            } catch (error) {
                damage.push(`A match cannot be read: ${causeText(error)}.`)
            }
        }
    }
    return grew
}

export async function readLibrary(
    reader: Reader,
): Promise<{ library: Library; indexRebuilt: boolean }> {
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
    ): Value | undefined {
        const [main, spare] = [key, SPARE_PREFIX + key]
        let problem: string | undefined
        let found: Value | undefined
        for (const copy of texts[main] === texts[spare]
            ? [main]
            : [spare, main]) {
            const text = texts[copy]
            const read = isPresent(text) ? decodeValue(text, schema) : undefined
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

    const squads: ById<Squad> = {}
    for (const key of new Set(keys.map(one => one.replace(SPARE_PREFIX, '')))) {
        const squad = key.startsWith(TEAM_PREFIX)
            ? eitherCopy(key, squadSchema, 'a team')
            : undefined
        if (squad) {
            squads[squad.team.id] = squad
        }
    }
    const settings =
        eitherCopy(SETTINGS_KEY, settingsSchema, 'the settings') ??
        DEFAULT_SETTINGS

    const indexText = texts[INDEX_KEY]
    const indexed: MatchCard[] =
        (isPresent(indexText) && decodeValue(indexText, indexSchema).value) ||
        []
    const cards = Object.fromEntries(indexed.map(card => [card.id, card]))
    const indexRebuilt = await completeIndex(reader, { cards, damage }, keys)
    if (indexRebuilt) {
        damage.push('The list of matches was damaged and has been rebuilt.')
    }
    return { library: { squads, cards, settings, damage }, indexRebuilt }
}
