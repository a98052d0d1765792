/** Trims, and makes each run of white space one space. */
export const tidyText = (typed: string): string =>
    typed.normalize('NFC').replace(/\s+/g, ' ').trim()

export const sameText = (one: string, other: string): boolean =>
    tidyText(one).toLowerCase() === tidyText(other).toLowerCase()

/** Orders ISO dates and times, which sort as plain text. */
export const compareText = (one = '', other = ''): number =>
    Number(one > other) - Number(one < other)

export const countText = (
    count: number,
    one: string,
    many = `${one}s`,
): string => `${count} ${count === 1 ? one : many}`

export const causeText = (error: unknown): string =>
    error instanceof Error ? error.message : String(error)

export const sentences = (...parts: (string | false)[]): string =>
    parts.filter(Boolean).join(' ')
