import { KeyValueStorage } from './key-value-storage'
import { LIMITS } from '@handball/types/limits'

/** SQLite before Android 12 takes 999 keys in a query, and `setMany` reads its keys back in one. */
const KEYS_PER_QUERY = 999
/** At three bytes a character, still a value that Android can read. */
const PARCEL_LENGTH = LIMITS.storedBytes / 3
const PARCEL_PREFIX = 'parcel:'

const inBatches = (keys: string[]): string[][] =>
    Array.from({ length: Math.ceil(keys.length / KEYS_PER_QUERY) }, (_, at) =>
        keys.slice(at * KEYS_PER_QUERY, (at + 1) * KEYS_PER_QUERY),
    )

/** Packs many entries into few, a line each. JSON holds no bare tab or line break. */
function parcelsOf(entries: Record<string, string>): Record<string, string> {
    const parcels: string[][] = []
    let lines: string[] = []
    let length = Infinity
    for (const entry of Object.entries(entries)) {
        const line = entry.join('\t')
        length += line.length
        if (length > PARCEL_LENGTH || lines.length === KEYS_PER_QUERY) {
            lines = []
            length = line.length
            parcels.push(lines)
        }
        lines.push(line)
    }
    return Object.fromEntries(
        parcels.map((parcel, at) => [PARCEL_PREFIX + at, parcel.join('\n')]),
    )
}

const entriesIn = (parcel: string): Record<string, string> =>
    Object.fromEntries(parcel.split('\n').map(line => line.split('\t')))

/**
 * Keeps `setMany` all or nothing with more keys than a query takes: it stores
 * them as parcels, in one transaction. They are unpacked before the storage is
 * next used, also after a restart. `removeMany` becomes several transactions.
 */
export function withAnyNumberOfKeys(storage: KeyValueStorage): KeyValueStorage {
    async function unpack(): Promise<void> {
        const keys = await storage.getAllKeys()
        for (const key of keys.filter(one => one.startsWith(PARCEL_PREFIX))) {
            const parcel = (await storage.getMany([key]))[key]
            if (parcel) {
                await storage.setMany(entriesIn(parcel))
            }
            await storage.removeMany([key])
        }
    }

    let unpacking: Promise<void> | undefined
    const unpacked = (): Promise<void> =>
        (unpacking ??= unpack().catch(error => {
            unpacking = undefined
            throw error
        }))

    return {
        async getAllKeys() {
            await unpacked()
            return storage.getAllKeys()
        },
        async getMany(keys) {
            await unpacked()
            const texts = {}
            for (const batch of inBatches(keys)) {
                Object.assign(texts, await storage.getMany(batch))
            }
            return texts
        },
        async setMany(entries) {
            await unpacked()
            if (Object.keys(entries).length <= KEYS_PER_QUERY) {
                return storage.setMany(entries)
            }
            await storage.setMany(parcelsOf(entries))
            unpacking = undefined
            // The change is stored by now; if this fails, the next use tries again.
            await unpacked().catch(() => undefined)
        },
        async removeMany(keys) {
            await unpacked()
            for (const batch of inBatches(keys)) {
                await storage.removeMany(batch)
            }
        },
    }
}
