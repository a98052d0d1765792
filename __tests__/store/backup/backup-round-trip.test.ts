import { deleteAllData } from '@handball/store/backup/delete-all-data'
import fc from 'fast-check'
import { provideSample } from '@handball/store/match/provide-sample'
import { stagedMatch } from '../../../fixtures/factories'
import { storeWith } from '../../../fixtures/test-store'
import { exportedText, foundIn, importInto } from '../../../fixtures/backups'
import { playAtRandom, rollsOf } from '../../../fixtures/random-use'

it('brings back unchanged whatever the app can store', () =>
    fc.assert(
        fc.asyncProperty(
            rollsOf(20, 90),
            fc.constantFrom('merge', 'replace'),
            async (rolls, way) => {
                const staged = stagedMatch({ halfLengthSec: 600 })
                const { id } = staged.matchLog.match
                const device = await storeWith([staged])
                const { store, storage } = device
                await playAtRandom(device, id, rolls)
                const { matchLogs, ...startupData } = await foundIn(
                    storage.values,
                )
                if (rolls.length % 10 === 0) {
                    await store.dispatch(provideSample())
                }

                const text = await exportedText(store)
                await store.dispatch(deleteAllData())
                expect(await importInto(store, way, text)).toMatch(
                    /^(Merged|Replaced)/,
                )
                expect(await foundIn(storage.values)).toEqual({
                    ...startupData,
                    settings: expect.objectContaining(startupData.settings),
                    matchLogs: [
                        {
                            ...matchLogs[0],
                            seenAt: undefined,
                            undo: [],
                            redo: [],
                        },
                    ],
                })
            },
        ),
        { seed: 4, numRuns: 120 },
    ))
