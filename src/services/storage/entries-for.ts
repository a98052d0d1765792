import { Reader } from './reader'
import { Version1Change } from '@handball/types/backup/version-1'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { ById, Change, ReportProgress } from '@handball/types/stored-data'
import {
    INDEX_KEY,
    MATCH_PREFIX,
    REMOVED,
    ROSTER_PREFIX,
    SETTINGS_KEY,
    SET_ASIDE_PREFIX,
    VERSION_1_ROSTER_PREFIX,
    bothCopies,
    encodeValue,
} from './stored-format'
import {
    indexText,
    matchLogText,
    rosterText,
    settingsText,
} from './readable-text'

const MATCHES_PER_SLICE = 25

/** Each value as the text that version 1 would have stored. */
function version1Entries({
    squads = {},
    records = {},
    cards,
    settings,
}: Version1Change): ById<string> {
    const entries: ById<string> = {}
    const put = (keys: string[], value: object | null): void =>
        keys.forEach(
            key => (entries[key] = value ? encodeValue(value, 1) : REMOVED),
        )
    for (const [id, roster] of Object.entries(squads)) {
        put(bothCopies(VERSION_1_ROSTER_PREFIX + id), roster)
    }
    for (const [id, matchLog] of Object.entries(records)) {
        put([MATCH_PREFIX + id], matchLog)
    }
    if (cards) {
        put([INDEX_KEY], Object.values(cards))
    }
    if (settings) {
        put(bothCopies(SETTINGS_KEY), settings)
    }
    return entries
}

/** The texts that store a change, by key. Throws if it must not be stored. */
export async function entriesFor(
    { storage, unreadableKeys }: Reader,
    change: Change,
    onProgress?: ReportProgress,
): Promise<ById<string>> {
    const entries = version1Entries(change.fromVersion1 ?? {})
    const overwrite = (keys: string[], text: string): void =>
        keys.forEach(key => (entries[key] = text))
    const put = (copies: string[], text: string): void => {
        // Only the user's own deletion may replace an unreadable value.
        const writable = copies.filter(
            key => change.wipe || text === REMOVED || !unreadableKeys.has(key),
        )
        if (writable.length === 0) {
            throw new Error('it would overwrite data that cannot be read')
        }
        overwrite(writable, text)
    }
    const settingsKeys = bothCopies(SETTINGS_KEY)

    if (change.wipe) {
        const keys = await storage.getAllKeys()
        overwrite(
            keys.filter(key => !settingsKeys.includes(key)),
            REMOVED,
        )
    }
    for (const [id, roster] of Object.entries(change.rosters ?? {})) {
        put(
            bothCopies(ROSTER_PREFIX + id),
            roster ? rosterText(roster) : REMOVED,
        )
        if (!roster) {
            put(bothCopies(VERSION_1_ROSTER_PREFIX + id), REMOVED)
        }
    }
    if (change.settings) {
        const text = settingsText(change.settings)
        if (
            !change.wipe &&
            settingsKeys.every(key => unreadableKeys.has(key))
        ) {
            const unreadable = await storage.getMany(settingsKeys)
            for (const key of settingsKeys) {
                entries[SET_ASIDE_PREFIX + key] = unreadable[key] ?? REMOVED
            }
            overwrite(settingsKeys, text)
        } else {
            put(settingsKeys, text)
        }
    }
    if (change.listings) {
        put([INDEX_KEY], indexText(change.listings))
    }
    const matchLogs = Object.entries(change.matchLogs ?? {})
    for (const [position, [id, matchLog]] of matchLogs.entries()) {
        put([MATCH_PREFIX + id], matchLog ? matchLogText(matchLog) : REMOVED)
        if ((position + 1) % MATCHES_PER_SLICE === 0) {
            onProgress?.(position + 1, matchLogs.length)
            await letScreenDraw()
        }
    }
    return entries
}
