import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { Change, ReportProgress } from '@handball/types/stored-data'
import {
    INDEX_KEY,
    MATCH_PREFIX,
    REMOVED,
    SETTINGS_KEY,
    SPARE_PREFIX,
    TEAM_PREFIX,
    VERSION_1_TEAM_PREFIX,
    encodeMatchLog,
    encodeValue,
} from './stored-format'
import { KeyValueStorage, Repository, inBatches } from './repository'
import { Reader, readMatch, readStartupData } from './read-stored'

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
        for (const [id, roster] of Object.entries(change.rosters ?? {})) {
            put(twice(TEAM_PREFIX + id), roster ? encodeValue(roster) : REMOVED)
            if (!roster) {
                put(twice(VERSION_1_TEAM_PREFIX + id), REMOVED)
            }
        }
        if (change.settings) {
            put(twice(SETTINGS_KEY), encodeValue(change.settings))
        }
        if (change.listings) {
            put([INDEX_KEY], encodeValue(Object.values(change.listings)))
        }
        const matchLogs = Object.entries(change.matchLogs ?? {})
        for (const [position, [id, matchLog]] of matchLogs.entries()) {
            put(
                [MATCH_PREFIX + id],
                matchLog ? encodeMatchLog(matchLog) : REMOVED,
            )
            if ((position + 1) % MATCHES_PER_SLICE === 0) {
                onProgress?.(position + 1, matchLogs.length)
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
            teams: [TEAM_PREFIX, VERSION_1_TEAM_PREFIX].flatMap(
                unreadableUnder,
            ),
            matches: unreadableUnder(MATCH_PREFIX),
        }),
        async loadStartupData() {
            const { startupData, indexRebuilt } = await readStartupData(reader)
            if (indexRebuilt) {
                // If this fails, the next start rebuilds it again.
                await save({ listings: startupData.listings }).catch(
                    () => undefined,
                )
            }
            return startupData
        },
        async loadMatch(matchId) {
            const matchLog = await readMatch(reader, matchId)
            if (!matchLog) {
                throw new Error('its stored data is missing')
            }
            return matchLog
        },
    }
}
