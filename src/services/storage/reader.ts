import { ById } from '@handball/types/stored-data'
import { KeyValueStorage } from './key-value-storage'
import { Version1Player } from '@handball/types/backup/version-1'
import { Formats, bothCopies, decodeValue, isPresent } from './stored-format'

/** What the reads of one storage share. */
export interface Reader {
    storage: KeyValueStorage
    /** Of the values that were found unreadable. They must be left alone. */
    unreadableKeys: Set<string>
    /** By team. Many matches need them, and they never change. */
    version1Players: Map<string, Version1Player[]>
}

/** Both are given if only one of two copies can be read. */
export interface FoundInCopies<Value> {
    value?: Value
    problem?: string
}

export function eitherCopy<Value>(
    { unreadableKeys }: Reader,
    texts: ById<string | null>,
    key: string,
    formats: Formats<Value>,
): FoundInCopies<Value> {
    const found: FoundInCopies<Value> = {}
    const copies = bothCopies(key)
    for (const text of new Set(
        copies.map(copy => texts[copy]).filter(isPresent),
    )) {
        const { value, problem } = decodeValue(text, formats)
        found.value ??= value
        if (problem !== undefined) {
            found.problem ??= problem
            copies
                .filter(copy => texts[copy] === text)
                .forEach(copy => unreadableKeys.add(copy))
        }
    }
    return found
}
