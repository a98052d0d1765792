import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { z } from 'zod'

const FORMAT_VERSION = 2

export const INDEX_KEY = 'index'
export const SETTINGS_KEY = 'settings'
export const TEAM_PREFIX = 'roster:'
/** Never rewritten: a match that version 1 stored takes its line-ups from there. */
export const VERSION_1_TEAM_PREFIX = 'team:'
export const MATCH_PREFIX = 'match:'
/** Teams and settings are stored twice: losing one would cost many matches. */
export const SPARE_PREFIX = 'spare:'

/** Removing is a transaction of its own, so a removal is first written as this. */
export const REMOVED = '{"removed":true}'

const wrap = (json: string): string =>
    `{"formatVersion":${FORMAT_VERSION},"value":${json}}`

export const encodeValue = (value: object): string =>
    wrap(JSON.stringify(value))

// Actions and undo entries never change, so a tap turns only the new one to text.
const itemTexts = new WeakMap<object, string>()

function itemText(item: object): string {
    let text = itemTexts.get(item)
    if (text === undefined) {
        text = JSON.stringify(item)
        itemTexts.set(item, text)
    }
    return text
}

const listText = (items: object[]): string => `[${items.map(itemText).join()}]`

export function encodeMatchLog(matchLog: MatchLog): string {
    const { actions, undo, redo, ...rest } = matchLog
    const restFields = JSON.stringify(rest).slice(1, -1)
    return wrap(
        `{${restFields},"actions":${listText(actions)},"undo":${listText(undo)},"redo":${listText(redo)}}`,
    )
}

const envelopeSchema = z.object({
    formatVersion: z.int().min(1),
    value: z.unknown(),
})

export function decodeValue<Value, Older = Value>(
    text: string,
    schema: z.ZodType<Value>,
    version1Schema?: z.ZodType<Older>,
): Parsed<Value | Older> {
    try {
        const { formatVersion, value } = envelopeSchema.parse(JSON.parse(text))
        return formatVersion > FORMAT_VERSION
            ? { problem: 'it was stored by a newer version of this app' }
            : {
                  value: (
                      (formatVersion === 1 && version1Schema) ||
                      schema
                  ).parse(value),
              }
    } catch {
        return { problem: 'its stored data is damaged' }
    }
}
