import { KeyValueStorage } from './key-value-storage'
import { DBSchema, IDBPDatabase, IDBPObjectStore, openDB } from 'idb'

const TABLE = 'entries'

interface Tables extends DBSchema {
    [TABLE]: { key: string; value: string }
}
type Connection = IDBPDatabase<Tables>
type Work<Mode extends IDBTransactionMode, Result> = (
    table: IDBPObjectStore<Tables, [typeof TABLE], typeof TABLE, Mode>,
) => Promise<Result>

async function transact<Mode extends IDBTransactionMode, Result>(
    connection: Promise<Connection>,
    mode: Mode,
    work: Work<Mode, Result>,
): Promise<Result> {
    const transaction = (await connection).transaction(TABLE, mode)
    const [result] = await Promise.all([
        work(transaction.store),
        transaction.done,
    ])
    return result
}

const isDropped = (connection: Promise<Connection>): Promise<boolean> =>
    transact(connection, 'readonly', table => table.count()).then(
        () => false,
        () => true,
    )

/**
 * The database that async-storage makes in a browser. Its own code for that never
 * reopens a connection that the browser has dropped, and hides that storage is full.
 */
export function createBrowserStorage(name: string): KeyValueStorage {
    const open = async (): Promise<Connection> =>
        openDB<Tables>(name, 1, {
            upgrade: database => database.createObjectStore(TABLE),
        })
    let connection: Promise<Connection> | undefined

    async function run<Mode extends IDBTransactionMode, Result>(
        mode: Mode,
        work: Work<Mode, Result>,
    ): Promise<Result> {
        const used = (connection ??= open())
        try {
            return await transact(used, mode, work)
        } catch (error) {
            if (!(await isDropped(used))) {
                throw error
            }
            if (connection === used) {
                connection = open()
            }
            return transact(connection, mode, work)
        }
    }

    return {
        getAllKeys: () => run('readonly', table => table.getAllKeys()),
        async getMany(keys) {
            const texts = await run('readonly', table =>
                Promise.all(keys.map(key => table.get(key))),
            )
            return Object.fromEntries(
                keys.map((key, at) => [key, texts[at] ?? null]),
            )
        },
        async setMany(entries) {
            await run('readwrite', table =>
                Promise.all(
                    Object.entries(entries).map(([key, text]) =>
                        table.put(text, key),
                    ),
                ),
            )
        },
        async removeMany(keys) {
            await run('readwrite', table =>
                Promise.all(keys.map(key => table.delete(key))),
            )
        },
    }
}
