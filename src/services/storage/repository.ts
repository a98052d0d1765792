import { MatchLog } from '@handball/types/match/match-log'
import {
    Change,
    ReportProgress,
    StartupData,
} from '@handball/types/stored-data'

export interface Repository {
    loadStartupData(): Promise<StartupData>
    /** Rejects, naming the cause, if the match is missing or damaged. */
    loadMatch(matchId: string): Promise<MatchLog>
    /** Callers wait for one save to end before they start the next. */
    save(change: Change, onProgress?: ReportProgress): Promise<void>
    /** Those of which a stored copy was found that cannot be read. */
    unreadableIds(): Record<'teams' | 'matches', string[]>
}

/** The part of async-storage that is used. `setMany` is one transaction. */
export interface KeyValueStorage {
    getAllKeys(): Promise<string[]>
    getMany(keys: string[]): Promise<Record<string, string | null>>
    setMany(entries: Record<string, string>): Promise<void>
    removeMany(keys: string[]): Promise<void>
}

/** One query takes at most 999 keys in the SQLite of Android 11 and older. */
const KEYS_PER_QUERY = 900

/** Splits keys for `getMany` and `removeMany`. */
export const inBatches = (keys: string[]): string[][] =>
    Array.from({ length: Math.ceil(keys.length / KEYS_PER_QUERY) }, (_, at) =>
        keys.slice(at * KEYS_PER_QUERY, (at + 1) * KEYS_PER_QUERY),
    )
