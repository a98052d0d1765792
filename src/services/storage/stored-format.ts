import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { z } from 'zod'

const FORMAT_VERSION = 1

export const INDEX_KEY = 'index'
export const SETTINGS_KEY = 'settings'
export const TEAM_PREFIX = 'team:'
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

const envelopeSchema = z.object({ formatVersion: z.int(), value: z.unknown() })

export function decodeValue<Value>(
    text: string,
    schema: z.ZodType<Value>,
): Parsed<Value> {
    try {
        const { formatVersion, value } = envelopeSchema.parse(JSON.parse(text))
        return formatVersion === FORMAT_VERSION
            ? { value: schema.parse(value) }
            : { problem: 'it was stored by a newer version of this app' }
    } catch {
        return { problem: 'its stored data is damaged' }
    }
}
