import { createRepository } from '@handball/services/storage/create-repository'
import { deleteAllData } from '@handball/store/backup/delete-all-data'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { scoreOf } from '@handball/rules/match/actions'
import { sidelineOn } from '../../../fixtures/sideline'
import { storeOn } from '../../../fixtures/test-store'
import { storedMatches } from '../../../fixtures/stored-matches'
import { taggingLeft } from '@handball/store/tagging/live-state'
import { FINISHED, stagedMatch, twoRosters } from '../../../fixtures/factories'
import {
    nameInMatches,
    spreadFirstNames,
    spreadNewNames,
} from '@handball/store/teams/name-in-matches'
import {
    selectListings,
    selectRoster,
    selectSettings,
} from '@handball/store/selectors'
import { wearerOf, withRosterPlayers } from '@handball/rules/teams/roster'

/** A match in play, after so many finished ones of the same teams. */
async function season(count: number) {
    const rosters = twoRosters()
    const past = Array.from({ length: count }, () =>
        stagedMatch({ ...FINISHED, date: '2026-12-01' }, rosters),
    )
    const today = stagedMatch({ status: 'paused' }, rosters)
    const app = await sidelineOn(await storedMatches([...past, today]), today)
    const seven = wearerOf(rosters.home, 7)!
    return {
        ...app,
        past,
        seven,
        rename: (name: string) =>
            app.dispatch(nameInMatches([{ ...seven, name }])),
        async storedNames(storage = app.storage) {
            const repository = createRepository(storage)
            const names = []
            for (const { matchLog } of [today, ...past]) {
                const { match } = await repository.loadMatch(matchLog.match.id)
                names.push(
                    match.lineUps.home.find(({ id }) => id === seven.id)?.name,
                )
            }
            return names
        },
    }
}

test('a name reaches 300 matches during play: no tap is lost, and none stays in memory', async () => {
    const app = await season(300)
    let done = false
    const renaming = app.rename('Ada Berg').then(() => (done = true))
    for (let goal = 0; goal < 5; goal++) {
        app.wait(1000)
        app.tap('home', app.seven.id, 'goal')
        await letScreenDraw()
    }
    expect(done).toBe(false)
    await renaming
    await app.settled()
    expect(await app.storedNames()).toEqual(Array(301).fill('Ada Berg'))
    expect(Object.keys(app.getState().data.matchLogs)).toEqual([app.matchId])
    const stored = await createRepository(app.storage).loadMatch(app.matchId)
    expect(scoreOf(stored.match, stored.actions)).toEqual({ home: 5, away: 0 })
})

test('of two quick corrections, the second holds everywhere', async () => {
    const app = await season(20)
    await Promise.all([app.rename('Ada Berk'), app.rename('Ada Berg')])
    expect(await app.storedNames()).toEqual(Array(21).fill('Ada Berg'))
})

test('a failed write stops it and says so, and it goes on after a restart', async () => {
    const app = await season(2)
    app.storage.faults.set(app.storage.writeCount + 2, 'fail')
    await app.rename('Ada Berg')
    expect(app.getState().notice?.text).toMatch(
        'Not saved: the new name in the matches up to 1 Dec 2026',
    )
    expect(await app.storedNames()).toEqual(['Ada Berg', '#7', '#7'])

    const { store, storage } = await storeOn(app.storage.values)
    await store.dispatch(spreadNewNames())
    expect(await app.storedNames(storage)).toEqual(Array(3).fill('Ada Berg'))
    expect(selectSettings(store.getState()).newNames).toBeUndefined()
})

test('no match comes back when all data is deleted meanwhile', async () => {
    const app = await season(60)
    const renaming = app.rename('Ada Berg')
    app.dispatch(taggingLeft())
    for (let turn = 0; turn < 5; turn++) {
        await letScreenDraw()
    }
    await app.dispatch(deleteAllData())
    await renaming
    await app.settled()
    const { store } = await storeOn(app.storage.values)
    expect(selectListings(store.getState())).toEqual([])
})

test('a first name leaves alone a match in which the player had a name', async () => {
    const app = await season(1)
    await app.rename('Ada Berg')
    const roster = selectRoster(app.getState(), app.seven.teamId)
    await app.dispatch(
        spreadFirstNames(
            roster,
            withRosterPlayers(roster, [{ ...app.seven, name: 'Bo Ek' }]),
        ),
    )
    expect(await app.storedNames()).toEqual(['Ada Berg', 'Ada Berg'])
})
