/** A name's words in capitals, with no punctuation: `O’Neill, Ida` is `ONEILL` and `IDA`. */
export const nameWords = (name: string): string[] =>
    name
        .toUpperCase()
        .replace(/['’`´]/g, '')
        .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []

/** The same for `Frey, Johanna` and `Johanna FREY`. */
export const nameKey = (name: string): string =>
    nameWords(name).sort().join(' ') || name
