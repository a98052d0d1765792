import { Parsed } from '@handball/utils/parsed'
import { z } from 'zod'

const FORMAT_VERSION = 2

export const DATABASE_NAME = 'handball-stats'

export const INDEX_KEY = 'index'
export const SETTINGS_KEY = 'settings'
export const ROSTER_PREFIX = 'roster:'
/** Left as version 1 had it: a match that version 1 stored takes its line-ups from there. */
export const VERSION_1_ROSTER_PREFIX = 'team:'
export const MATCH_PREFIX = 'match:'
/** Where settings that cannot be read are kept, once new ones take their place. */
export const SET_ASIDE_PREFIX = 'set-aside:'
const SPARE_PREFIX = 'spare:'

/** Rosters and settings are stored twice: losing one would touch many matches. */
export const bothCopies = (key: string): string[] => [key, SPARE_PREFIX + key]

/** Each id once, whichever of its copies the keys name. */
export const idsUnder = (prefix: string, keys: Iterable<string>): string[] => [
    ...new Set(
        [...keys]
            .map(key => key.replace(SPARE_PREFIX, ''))
            .filter(key => key.startsWith(prefix))
            .map(key => key.slice(prefix.length)),
    ),
]

/** Removing is a transaction of its own, so a removal is first written as this. */
export const REMOVED = '{"removed":true}'

export const isPresent = (text?: string | null): text is string =>
    typeof text === 'string' && text !== REMOVED

export const encodeValue = (
    value: object,
    formatVersion = FORMAT_VERSION,
): string => JSON.stringify({ formatVersion, value })

const envelopeSchema = z.object({
    formatVersion: z.int().min(1),
    value: z.unknown(),
})

/** A value's schema in each format version that can hold it. */
export type Formats<Value> = Partial<Record<number, z.ZodType<Value>>>

export function decodeValue<Value>(
    text: string,
    formats: Formats<Value>,
): Parsed<Value> {
    try {
        const { formatVersion, value } = envelopeSchema.parse(JSON.parse(text))
        return formatVersion > FORMAT_VERSION
            ? { problem: 'it was stored by a newer version of this app' }
            : { value: (formats[formatVersion] ?? z.never()).parse(value) }
    } catch {
        return { problem: 'its stored data is damaged' }
    }
}
