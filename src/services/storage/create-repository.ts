import { Change } from '@handball/types/stored-data'
import { Reader } from './reader'
import { Repository } from './repository'
import { entriesFor } from './entries-for'
import { readStartupData } from './read-startup-data'
import { KeyValueStorage, isStorageFull } from './key-value-storage'
import {
    MATCH_PREFIX,
    REMOVED,
    ROSTER_PREFIX,
    VERSION_1_ROSTER_PREFIX,
    idsUnder,
} from './stored-format'
import { readMatch, readSeveralMatches } from './read-match'

/** What it writes besides, the index and settings that are reset, can be done without. */
function isDeletion({ wipe, rosters, matchLogs }: Change): boolean {
    const values = Object.values({ ...rosters, ...matchLogs })
    return (wipe || values.length > 0) && !values.some(Boolean)
}

export function createRepository(storage: KeyValueStorage): Repository {
    const unreadableKeys = new Set<string>()
    const reader: Reader = {
        storage,
        unreadableKeys,
        version1Players: new Map(),
    }

    const save: Repository['save'] = async (change, onProgress) => {
        const entries = await entriesFor(reader, change, onProgress)
        const keys = Object.keys(entries)
        // Sorted, so that matches go before their teams.
        const removed = keys.filter(key => entries[key] === REMOVED).sort()
        try {
            await storage.setMany(entries)
            if (removed.length > 0) {
                // The change is stored by now; a marker that stays reads as absent.
                await storage.removeMany(removed).catch(() => undefined)
            }
        } catch (error) {
            if (!isStorageFull(error) || !isDeletion(change)) {
                throw error
            }
            // A full storage takes no marker, but it lets keys go.
            await storage.removeMany(removed)
            removed.forEach(key => delete entries[key])
            await storage.setMany(entries).catch(() => undefined)
        }
        keys.forEach(key => unreadableKeys.delete(key))
    }

    return {
        save,
        unreadableIds: () => ({
            teams: [ROSTER_PREFIX, VERSION_1_ROSTER_PREFIX].flatMap(prefix =>
                idsUnder(prefix, unreadableKeys),
            ),
            matches: idsUnder(MATCH_PREFIX, unreadableKeys),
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
        loadMatches: matchIds => readSeveralMatches(reader, matchIds),
        async loadMatch(matchId) {
            const matchLog = await readMatch(reader, matchId)
            if (!matchLog) {
                throw new Error('its stored data is missing')
            }
            return matchLog
        },
    }
}
