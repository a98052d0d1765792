type Fields = Record<string, unknown>

const hasFields = (value: unknown): value is Fields =>
    typeof value === 'object' && value !== null

/** Compares data as it is stored: a field that is undefined is one that is left out. */
export const isSame = (one: unknown, other: unknown): boolean =>
    one === other ||
    (hasFields(one) &&
        hasFields(other) &&
        one.length === other.length &&
        Object.keys(one).every(field => isSame(one[field], other[field])) &&
        Object.keys(other).every(
            field => field in one || other[field] === undefined,
        ))
