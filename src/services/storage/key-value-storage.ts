/** The part of async-storage that is used. Each write is one transaction. */
export interface KeyValueStorage {
    getAllKeys(): Promise<string[]>
    getMany(keys: string[]): Promise<Record<string, string | null>>
    setMany(entries: Record<string, string>): Promise<void>
    removeMany(keys: string[]): Promise<void>
}

/** By the browser's name for it, or SQLite's words. */
export const isStorageFull = (error: unknown): boolean =>
    /QuotaExceededError|database or disk is full/.test(String(error))
