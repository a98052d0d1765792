/** A name's words in capitals, with no punctuation: `O’Neill, Ida` is `ONEILL` and `IDA`. */
export const nameWords = (name: string): string[] =>
    name
        .toUpperCase()
        .replace(/['’`´]/g, '')
        .match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu) ?? []

const withoutAccents = (word: string): string =>
    word
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/([AOU])E/g, '$1')

/** The same for `Müller, Fia`, `Fia MUELLER` and `Fia Muller`. */
export const nameKey = (name: string): string =>
    nameWords(name).map(withoutAccents).sort().join(' ') || name
