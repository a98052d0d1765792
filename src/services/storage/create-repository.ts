import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { Change, ReportProgress } from '@handball/types/library'
import {
    INDEX_KEY,
    MATCH_PREFIX,
    REMOVED,
    SETTINGS_KEY,
    SPARE_PREFIX,
    TEAM_PREFIX,
    encodeRecord,
    encodeValue,
} from './stored-format'
import { KeyValueStorage, Repository, inBatches } from './repository'
import { Reader, readLibrary, readMatch } from './read-library'

const MATCHES_PER_SLICE = 25

export function createRepository(storage: KeyValueStorage): Repository {
    const unreadableKeys = new Set<string>()
    const reader: Reader = { storage, unreadableKeys }

    async function entriesFor(
        change: Change,
        onProgress?: ReportProgress,
    ): Promise<Record<string, string>> {
        const entries: Record<string, string> = {}
        const put = (copies: string[], text: string): void => {
            // Only the user's own deletion may replace an unreadable value.
            const writable = copies.filter(
                key =>
                    change.wipe || text === REMOVED || !unreadableKeys.has(key),
            )
            if (writable.length === 0) {
                throw new Error('it would overwrite data that cannot be read')
            }
            writable.forEach(key => (entries[key] = text))
        }
        const twice = (key: string): string[] => [key, SPARE_PREFIX + key]

        if (change.wipe) {
            const keys = await storage.getAllKeys()
            keys.filter(key => !key.endsWith(SETTINGS_KEY)).forEach(key =>
                put([key], REMOVED),
            )
        }
        for (const [id, squad] of Object.entries(change.squads ?? {})) {
            put(twice(TEAM_PREFIX + id), squad ? encodeValue(squad) : REMOVED)
        }
        if (change.settings) {
            put(twice(SETTINGS_KEY), encodeValue(change.settings))
        }
        if (change.cards) {
            put([INDEX_KEY], encodeValue(Object.values(change.cards)))
        }
        const records = Object.entries(change.records ?? {})
        for (const [position, [id, record]] of records.entries()) {
            put([MATCH_PREFIX + id], record ? encodeRecord(record) : REMOVED)
            if ((position + 1) % MATCHES_PER_SLICE === 0) {
                onProgress?.(position + 1, records.length)
                await letScreenDraw()
            }
        }
        return entries
    }

    const save: Repository['save'] = async (change, onProgress) => {
        const entries = await entriesFor(change, onProgress)
        await storage.setMany(entries)
        const keys = Object.keys(entries)
        keys.forEach(key => unreadableKeys.delete(key))
        const removed = keys.filter(key => entries[key] === REMOVED)
        for (const batch of inBatches(removed)) {
            // The change is stored by now; a marker that stays reads as absent.
            await storage.removeMany(batch).catch(() => undefined)
        }
    }

    const unreadableUnder = (prefix: string): string[] => [
        ...new Set(
            [...unreadableKeys]
                .map(key => key.replace(SPARE_PREFIX, ''))
                .filter(key => key.startsWith(prefix))
                .map(key => key.slice(prefix.length)),
        ),
    ]

    return {
        save,
        unreadableIds: () => ({
            teams: unreadableUnder(TEAM_PREFIX),
            matches: unreadableUnder(MATCH_PREFIX),
        }),
        async loadLibrary() {
            const { library, indexRebuilt } = await readLibrary(reader)
            if (indexRebuilt) {
                // If this fails, the next start rebuilds it again.
                await save({ cards: library.cards }).catch(() => undefined)
            }
            return library
        },
        async loadMatch(matchId) {
            const record = await readMatch(reader, matchId)
            if (!record) {
                throw new Error('its stored data is missing')
            }
            return record
        },
    }
}
