import { KeyValueStorage } from '@handball/services/storage/key-value-storage'
import { LIMITS } from '@handball/types/limits'
import { deleteAllData } from '@handball/store/backup/delete-all-data'
import { storeOn } from '../../../fixtures/test-store'
import { withAnyNumberOfKeys } from '@handball/services/storage/any-number-of-keys'
import { Fault, memoryStorage } from '../../../fixtures/memory-storage'
import { backupOf, importInto } from '../../../fixtures/backups'
import { stagedMatch, twoRosters } from '../../../fixtures/factories'

const entriesOf = (text: string) =>
    Object.fromEntries(
        Array.from({ length: 2100 }, (_, at) => [
            `match:${at}`,
            JSON.stringify(`${text}\t${at}\n`),
        ]),
    )
const [OLD, NEW] = [entriesOf('old'), entriesOf('new')]

const allIn = async (storage: KeyValueStorage) =>
    storage.getMany(await storage.getAllKeys())

async function replaced(fault?: [number, Fault]) {
    const device = memoryStorage(new Map(Object.entries(OLD)))
    device.faults = new Map(fault && [fault])
    const storage = withAnyNumberOfKeys(device)
    const stored = await storage.setMany(NEW).then(
        () => true,
        () => false,
    )
    return { device, storage, stored }
}

it('stores more keys than a query takes, and leaves nothing else behind', async () => {
    await expect(memoryStorage().setMany(NEW)).rejects.toThrow('too many')
    expect(Object.fromEntries((await replaced()).device.values)).toEqual(NEW)
})

it.each(['fail', 'killed-before', 'killed-after'] as const)(
    'is all or nothing, whichever write meets %s',
    async fault => {
        const { writeCount } = (await replaced()).device
        expect(writeCount).toBe(7)
        for (let at = 0; at < writeCount; at++) {
            const { device, storage, stored } = await replaced([at, fault])
            const expected = at > 0 || fault === 'killed-after' ? NEW : OLD
            const restarted = memoryStorage(new Map(device.values))
            expect(await allIn(withAnyNumberOfKeys(restarted))).toEqual(
                expected,
            )
            if (fault === 'fail') {
                expect(stored).toBe(expected === NEW)
                await storage.setMany({ 'match:2099': 'later' })
                expect(await allIn(withAnyNumberOfKeys(device))).toEqual({
                    ...expected,
                    'match:2099': 'later',
                })
            }
        }
    },
)

it('packs nothing larger than Android can read', async () => {
    const entries = {
        ...entriesOf('김'.repeat(900)),
        index: 'x'.repeat(LIMITS.storedBytes),
    }
    const device = memoryStorage()
    await withAnyNumberOfKeys(device).setMany(entries)
    expect(Object.fromEntries(device.values)).toEqual(entries)
})

it('imports 300 matches of 600 teams, and deletes them all', async () => {
    const { store, storage } = await storeOn(new Map())
    const file = backupOf(
        Array.from({ length: 300 }, () => stagedMatch({}, twoRosters([1]))),
    )
    await importInto(store, 'replace', file)
    const { data } = (await storeOn(storage.values)).store.getState()
    expect(
        [data.listings, data.rosters].map(all => Object.keys(all).length),
    ).toEqual([300, 600])
    await store.dispatch(deleteAllData())
    expect([...storage.values.keys()].sort()).toEqual([
        'index',
        'settings',
        'spare:settings',
    ])
})
