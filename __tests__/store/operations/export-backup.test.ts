import { changeMatch } from '@handball/store/operations/change-match'
import { exportBackup } from '@handball/store/operations/export-backup'
import { fakeShareSheet } from 'react-native-share'
import { pastGames } from '../../../fixtures/played-game'
import { provideSample } from '@handball/store/operations/provide-sample'
import { selectIsLocked } from '@handball/store/selectors'
import { storedGames } from '../../../fixtures/stored-games'
import { undone } from '@handball/rules/undo'
import {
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
    const games = pastGames(11, 2)
    const entitlement = {
        isPro: false,
        productId: 'the-product',
        verifiedAt: '2027-01-01T00:00:00Z',
    }
    const { store } = await storeOn(await storedGames(games, { entitlement }))
    await store.dispatch(provideSample())
    expect(selectIsLocked(store.getState(), games[10].record.match.id)).toBe(
        true,
    )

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
    expect(file.matches).toEqual(games.map(game => game.record.match))
    expect(file.teams).toHaveLength(16)
    expect(file.actions).toHaveLength(22)
    expect(text).not.toContain('the-product')
    expect(fakeShareSheet.shared[0].name).toBe(
        'Handball backup 2027-01-09.json',
    )
    expect(store.getState().data.cards).toHaveProperty(games[0].record.match.id)
    expect(store.getState().data.records).not.toHaveProperty(
        games[0].record.match.id,
    )
})

it.each([
    ['lands', undefined, 3],
    ['fails', 'fail', 4],
])('waits for a pending write that %s', async (_, fault, count) => {
    const [game] = pastGames(1, 4)
    const { store, storage } = await storeWith([game])
    storage.faults.set(0, fault)
    void store.dispatch(changeMatch(game.record.match.id, 'undo', undone))
    expect(JSON.parse(await exportedText(store)).actions).toHaveLength(count)
})

it('names a match that cannot be read, and backs up the rest', async () => {
    const [hurt, whole] = pastGames(2, 4)
    const values = await storedGames([hurt, whole])
    values.set(`match:${hurt.record.match.id}`, '{')
    const { store } = await storeOn(values)
    const text = await exportedText(store)
    expect(noticeOf(store)).toContain(
        'Left out, as it cannot be read: 1 match (HC Nordstadt 2 – TV Sudheim 2, 2 Jan 2027).',
    )
    expect((await restored(text)).records).toEqual([
        { ...whole.record, undo: [] },
    ])

    values.delete('index')
    const unlisted = await storeOn(values)
    await exportedText(unlisted.store)
    expect(noticeOf(unlisted.store)).toContain('cannot be read: 1 match.')
})

it('leaves out a match for which an import would refuse the file', async () => {
    const [odd, whole] = pastGames(2, 4)
    odd.record.actions[0].clockSec = 9999
    const { store } = await storeWith([odd, whole])
    expect((await restored(await exportedText(store))).records).toHaveLength(1)
    expect(noticeOf(store)).toContain('Left out')
})

it('keeps every action of a team that cannot be read', async () => {
    const [game] = pastGames(1, 30)
    const values = await storedGames([game])
    const { id } = game.squads.home.team
    values.set(`team:${id}`, '{').set(`spare:team:${id}`, '{')
    const { store } = await storeOn(values)
    const { records, squads } = await restored(await exportedText(store))
    expect(noticeOf(store)).toContain('cannot be read: 1 team.')
    expect(records[0].actions).toEqual(game.record.actions)
    expect(squads[id].team.name).toBe('Unreadable team')
})

it('says so when the file cannot be shared', async () => {
    const { store } = await storeWith(pastGames(1, 1))
    fakeShareSheet.willFail('No space left')
    await store.dispatch(exportBackup())
    expect(noticeOf(store)).toBe('No backup was made: No space left')
})
