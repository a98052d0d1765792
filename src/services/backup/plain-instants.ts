import { instantSchema } from '@handball/types/fields'

const INSTANT_FIELDS = [
    'exportedAt',
    'createdAt',
    'changedAt',
    'restoredAt',
    'finishedAt',
    'until',
]
const NESTED_FIELDS = [
    'formerly',
    'syncPoints',
    'keeperChanges',
    'lineUps',
    'home',
    'away',
]
const PLAIN = /^.{10}T.{12}Z$/

function plainInstant(text: string): string {
    const iso = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    return instantSchema.safeParse(iso).success
        ? new Date(iso).toISOString()
        : text
}

function respell(fields: Record<string, unknown>, names: string[]): void {
    for (const name of names) {
        const text = fields[name]
        if (typeof text === 'string' && !PLAIN.test(text)) {
            fields[name] = plainInstant(text)
        }
    }
}

/**
 * Rewrites an entry's times, in place, as the app spells them: in UTC, with
 * milliseconds. They are sorted and matched as text.
 */
export function respellInstants(entry: unknown): void {
    const fields: Record<string, unknown> = Object(entry)
    respell(fields, INSTANT_FIELDS)
    if (typeof fields.changeTimes === 'object') {
        const times = Object(fields.changeTimes)
        respell(times, Object.keys(times))
    }
    for (const name of NESTED_FIELDS) {
        const nested = fields[name]
        if (Array.isArray(nested)) {
            nested.forEach(respellInstants)
        } else if (nested) {
            respellInstants(nested)
        }
    }
}
