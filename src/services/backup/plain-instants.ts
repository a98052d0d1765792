import { instantSchema } from '@handball/types/fields'

const INSTANT_FIELDS = [
    'exportedAt',
    'createdAt',
    'changedAt',
    'finishedAt',
    'until',
]
const LIST_FIELDS = ['formerly', 'syncPoints', 'keeperChanges']
const PLAIN = /^.{10}T.{12}Z$/

function plainInstant(text: string): string {
    const iso = text.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2')
    return instantSchema.safeParse(iso).success
        ? new Date(iso).toISOString()
        : text
}

/**
 * Rewrites an entry's times, in place, as the app spells them: in UTC, with
 * milliseconds. They are sorted and matched as text.
 */
export function respellInstants(entry: unknown): void {
    const fields: Record<string, unknown> = Object(entry)
    for (const name of INSTANT_FIELDS) {
        const text = fields[name]
        if (typeof text === 'string' && !PLAIN.test(text)) {
            fields[name] = plainInstant(text)
        }
    }
    for (const name of LIST_FIELDS) {
        const list = fields[name]
        if (Array.isArray(list)) {
            list.forEach(respellInstants)
        }
    }
}
