import { THROW_OFF } from '../../../fixtures/factories'
import { exportBackup } from '@handball/store/backup/export-backup'
import { fakeShareSheet } from 'react-native-share'
import { pastMatches } from '../../../fixtures/played-match'
import { provideSample } from '@handball/store/match/provide-sample'
import { selectIsLocked } from '@handball/store/selectors'
import { storedMatches } from '../../../fixtures/stored-matches'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import {
    backupOf,
    exportedText,
    foundIn,
    importInto,
    noticeOf,
} from '../../../fixtures/backups'
import { storeOn, storeWith } from '../../../fixtures/test-store'

async function restored(text) {
    const { store, storage } = await storeOn(new Map())
    expect(await importInto(store, 'replace', text)).toMatch(/^Replaced/)
    return foundIn(storage.values)
}

it('holds locked matches, and neither the sample nor Pro', async () => {
    const stagedMatches = pastMatches(11, 2)
    const entitlement = {
        isPro: false,
        productId: 'the-product',
        verifiedAt: '2027-01-01T00:00:00Z',
    }
    const { store } = await storeOn(
        await storedMatches(stagedMatches, { entitlement }),
    )
    await store.dispatch(provideSample())
    expect(
        selectIsLocked(store.getState(), stagedMatches[10].matchLog.match.id),
    ).toBe(true)

    const text = await exportedText(store)
    const file = JSON.parse(text)
    expect(Object.keys(file)).toEqual([
        'schemaVersion',
        'exportedAt',
        'teams',
        'players',
        'matches',
        'actions',
        'videoLinks',
    ])
    expect(file.matches).toEqual(
        stagedMatches.map(staged => staged.matchLog.match),
    )
    expect(file.teams).toHaveLength(16)
    expect(file.actions).toHaveLength(22)
    expect(text).not.toContain('the-product')
    expect(fakeShareSheet.shared[0].name).toBe(
        'Handball backup 2027-01-09.json',
    )
    expect(store.getState().data.listings).toHaveProperty(
        stagedMatches[0].matchLog.match.id,
    )
    expect(store.getState().data.matchLogs).not.toHaveProperty(
        stagedMatches[0].matchLog.match.id,
    )
})

it.each([
    ['lands', undefined, 3],
    ['fails', 'fail', 4],
])('waits for a pending write that %s', async (_, fault, count) => {
    const [staged] = pastMatches(1, 4)
    const { store, storage } = await storeWith([staged])
    storage.faults.set(0, fault)
    void store.dispatch(undoOrRedo(staged.matchLog.match.id, 'undo'))
    expect(
        JSON.parse(await exportedText(store)).actions.filter(
            one => !one.deleted,
        ),
    ).toHaveLength(count)
})

it('names a match that cannot be read, and backs up the rest', async () => {
    const [hurt, whole] = pastMatches(2, 4)
    const values = await storedMatches([hurt, whole])
    values.set(`match:${hurt.matchLog.match.id}`, '{')
    const { store } = await storeOn(values)
    const text = await exportedText(store)
    expect(noticeOf(store)).toContain(
        'Left out, as it cannot be read: 1 match (HC Nordstadt 2 – TV Sudheim 2, 2 Jan 2027).',
    )
    expect((await restored(text)).matchLogs).toEqual([
        { ...whole.matchLog, undo: [] },
    ])

    values.delete('index')
    const unlisted = await storeOn(values)
    await exportedText(unlisted.store)
    expect(noticeOf(unlisted.store)).toContain('cannot be read: 1 match.')
})

it('holds a match with very many starts and stops', async () => {
    const [staged] = pastMatches(1, 4)
    staged.matchLog.match.clockLog = Array.from({ length: 6000 }, (_, at) => ({
        at: THROW_OFF + at * 100,
        period: 2,
        clockMs: 1_800_000 + at * 50,
        running: at % 2 === 0,
    }))
    const { store } = await storeWith([staged])
    const { matchLogs } = await restored(await exportedText(store))
    expect(matchLogs[0].match).toEqual(staged.matchLog.match)
})

it('leaves out a damaged match for which an import would refuse the file', async () => {
    const [odd, whole] = pastMatches(2, 4)
    const values = await storedMatches([odd, whole])
    const key = `match:${odd.matchLog.match.id}`
    values.set(
        key,
        values.get(key).replace(/"clockSec":\d+/, '"clockSec":9999'),
    )
    const { store } = await storeOn(values)
    expect((await restored(await exportedText(store))).matchLogs).toHaveLength(
        1,
    )
    expect(noticeOf(store)).toContain('Left out')
})

it('keeps every action of a team that cannot be read, which an older backup then mends', async () => {
    const [staged] = pastMatches(1, 30)
    const values = await storedMatches([staged])
    const { id } = staged.rosters.home.team
    values.set(`roster:${id}`, '{').set(`spare:roster:${id}`, '{')
    const { store } = await storeOn(values)
    const { matchLogs, rosters } = await restored(await exportedText(store))
    expect(noticeOf(store)).toContain('cannot be read: 1 team.')
    expect(matchLogs[0].actions).toEqual(staged.matchLog.actions)
    expect(rosters[id].team.name).toBe('Unreadable team')

    await importInto(store, 'replace', await exportedText(store))
    await importInto(store, 'merge', backupOf([staged]))
    expect(store.getState().data.rosters[id]).toEqual(staged.rosters.home)
})

it('says so when the file cannot be shared', async () => {
    const { store } = await storeWith(pastMatches(1, 1))
    fakeShareSheet.willFail('No space left')
    await store.dispatch(exportBackup())
    expect(noticeOf(store)).toBe('No backup was made: No space left')
})
