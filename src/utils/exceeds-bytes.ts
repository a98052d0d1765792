declare const TextEncoder: new () => { encode(text: string): Uint8Array }

/** In UTF-8. Counting is seldom needed: no character takes more than three bytes. */
export const exceedsBytes = (text: string, limit: number): boolean =>
    text.length * 3 > limit && new TextEncoder().encode(text).length > limit
