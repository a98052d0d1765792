import 'fake-indexeddb/auto'
import { createBrowserStorage } from '@handball/services/storage/browser-storage.web'
import { forceCloseDatabase } from 'fake-indexeddb'
import { randomUUID } from 'node:crypto'

// By its full name, since Jest would otherwise pick the phones' twin.
const {
    createAsyncStorage,
} = require('../../../node_modules/@react-native-async-storage/async-storage/src/createAsyncStorage.ts')

it('reads what async-storage stored for version 1', async () => {
    const name = randomUUID()
    await createAsyncStorage(name).setMany({ index: '[]' })
    expect(
        await createBrowserStorage(name).getMany(['index', 'other']),
    ).toEqual({ index: '[]', other: null })
})

it('goes on, each time that the browser drops the connection', async () => {
    const transactions = jest.spyOn(IDBDatabase.prototype, 'transaction')
    const storage = createBrowserStorage(randomUUID())
    for (const key of ['a', 'b', 'c']) {
        await storage.setMany({ [key]: '1' })
        forceCloseDatabase(transactions.mock.contexts.at(-1))
    }
    expect(
        await Promise.all([storage.getAllKeys(), storage.getMany(['c'])]),
    ).toEqual([['a', 'b', 'c'], { c: '1' }])
})
