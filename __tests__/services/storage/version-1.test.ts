// The files are what users of the first release hold. Never edit or remake them.
import { SIDES } from '@handball/types/match/match'
import backup from '../../../fixtures/version-1/backup.json'
import backupWithEmptyShortName from '../../../fixtures/version-1/backup-with-empty-short-name.json'
import { editTeam } from '@handball/store/teams/edit-team'
import { kickOffsOf } from '@handball/rules/video/kick-offs'
import { openMatch } from '@handball/store/match/open-match'
import { playerText } from '@handball/wording/match/match-wording'
import { randomUUID } from 'node:crypto'
import { repositoryOn } from '../../../fixtures/memory-storage'
import { scoreOf } from '@handball/rules/match/actions'
import { shownLines } from '../../../fixtures/shown-lines'
import { storeOn } from '../../../fixtures/test-store'
import stored from '../../../fixtures/version-1/store.json'
import storedWithEmptyShortName from '../../../fixtures/version-1/store-with-empty-short-name.json'
import { teamIdOf } from '@handball/rules/match/sides'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import {
    bothCopies,
    encodeValue,
} from '@handball/services/storage/stored-format'
import { exportedText, foundIn, importInto } from '../../../fixtures/backups'

const valuesUnder = prefix =>
    Object.entries(stored)
        .filter(([key]) => key.startsWith(prefix))
        .map(([, text]) => JSON.parse(text).value)

const without = (fields, value) =>
    JSON.parse(
        JSON.stringify(value, (field, inner) =>
            fields.includes(field) ? undefined : inner,
        ),
    )

it('opens a version 1 store whole', async () => {
    const found = await foundIn(new Map(Object.entries(stored)))
    expect(found.damage).toEqual([])
    expect(found.matchLogs).toMatchObject(
        without(['keepers', 'matchId', 'undo', 'redo'], valuesUnder('match:')),
    )
    expect(Object.values(found.rosters)).toEqual(
        without(['formerly'], valuesUnder('team:')),
    )
    expect([found.settings]).toMatchObject(valuesUnder('settings'))
    expect([Object.values(found.listings)]).toMatchObject(valuesUnder('index'))
    expect(Object.values(found.listings).map(one => one.isFinished)).toEqual([
        true,
        false,
    ])
})

it('gives a match the numbers of its day, also when it is first opened after its team has changed', async () => {
    const { store, storage } = await storeOn(new Map(Object.entries(stored)))
    await store.dispatch(editTeam(backup.teams[0].id, { name: 'Renamed' }))
    const { matchLogs } = await foundIn(storage.values)
    expect(
        matchLogs.map(({ match }) => match.lineUps.home.map(playerText)),
    ).toEqual([
        ['#1', '#7 Łucja 김', '#12'],
        ['#1', '#8 Łucja 김', '#12'],
    ])
})

it.each(['merge', 'replace'])(
    'imports a version 1 backup whole, by %s',
    async way => {
        const { store } = await storeOn(new Map())
        expect(await importInto(store, way, backup)).toContain(
            '2 teams, 6 players, 2 matches, 11 actions and 2 video links',
        )
        expect(JSON.parse(await exportedText(store))).toMatchObject(
            without(
                ['schemaVersion', 'exportedAt', 'keepers', 'formerly'],
                backup,
            ),
        )
    },
)

// Random matches played with that release, with what it showed after each undo and redo.
describe.each([1, 2, 3, 4])('played-%i.json', number => {
    const played = require(`../../../fixtures/version-1/played-${number}.json`)
    // Undoing a deleted player's last action took them out of the tables too.
    const withoutEmptyRows = lines =>
        lines.filter(line => !/: [0,]*$/.test(line))

    async function expectShown(store, shown) {
        for (const [matchId, [[, atFirst], ...later]] of Object.entries(
            shown,
        )) {
            const lines = () =>
                shownLines(store.getState(), matchId, played.now)
            await store.dispatch(openMatch(matchId))
            expect(lines()).toEqual(atFirst)
            for (const [direction, expected] of later) {
                store.dispatch(undoOrRedo(matchId, direction))
                expect(withoutEmptyRows(lines())).toEqual(
                    withoutEmptyRows(expected),
                )
            }
        }
    }

    it('shows what version 1 showed of its store', async () => {
        const { store } = await storeOn(
            new Map(Object.entries(played.store)),
            played,
        )
        await expectShown(store, played.shown)
    })

    it('shows what version 1 showed of its backup', async () => {
        const { store } = await storeOn(new Map(), played)
        await importInto(store, 'replace', played.backup)
        await expectShown(store, played.shownAfterImport)
    })
})

it('opens a store and a backup with an empty short name whole', async () => {
    const { store, storage } = await storeOn(new Map())
    await importInto(store, 'replace', backupWithEmptyShortName)
    for (const values of [
        storage.values,
        new Map(Object.entries(storedWithEmptyShortName)),
    ]) {
        const {
            damage,
            rosters,
            matchLogs: [{ match, actions }],
        } = await foundIn(values)
        expect(damage).toEqual([])
        expect(scoreOf(match, actions)).toEqual({ home: 1, away: 1 })
        for (const side of SIDES) {
            const { team, players } = rosters[teamIdOf(match, side)]
            expect(team.shortName).not.toBe('')
            expect(players.map(playerText)).toEqual(['#1', '#7', '#9'])
            expect(match.lineUps[side].map(playerText)).toEqual([
                '#1',
                '#7',
                '#9',
            ])
        }
    }
})

const [oldMatchLog] = valuesUnder('match:')
const matchId = oldMatchLog.match.id
const homeKeys = bothCopies(`team:${oldMatchLog.match.homeTeamId}`)
const homeLineUpIn = async values =>
    (await foundIn(values)).matchLogs[0].match.lineUps.home.map(playerText)

it('opens a match with a kick-off mark past the limit, and asks for that mark again', async () => {
    const videoLink = {
        ...oldMatchLog.videoLink,
        offsetSec: -400_000,
        period2OffsetSec: 2500,
    }
    const values = new Map(Object.entries(stored)).set(
        `match:${matchId}`,
        encodeValue({ ...oldMatchLog, videoLink }, 1),
    )
    const [matchLog] = (await foundIn(values)).matchLogs
    expect(kickOffsOf(matchLog.videoLink)).toEqual({ 2: 2500 })
})

it('can change a team that was stored with a number worn twice', async () => {
    const { team, players } = JSON.parse(stored[homeKeys[0]]).value
    const twice = [...players, { ...players[0], id: randomUUID() }]
    const { store } = await storeOn(
        new Map(Object.entries(stored)).set(
            homeKeys[0],
            encodeValue({ team, players: twice }, 1),
        ),
    )
    expect(await store.dispatch(editTeam(team.id, { name: 'Renamed' }))).toBe(
        true,
    )
    expect(store.getState().data.rosters[team.id].players).toHaveLength(
        twice.length,
    )
})

it('reads a replaced team only for its matches, and once for all of them', async () => {
    const { store, storage } = await storeOn(new Map(Object.entries(stored)))
    await store.dispatch(
        editTeam(oldMatchLog.match.homeTeamId, { name: 'Renamed' }),
    )
    const getMany = jest.spyOn(storage, 'getMany')
    const reads = () =>
        getMany.mock.calls.flat(2).filter(key => key === homeKeys[0])
    const repository = repositoryOn(storage)
    const { listings } = await repository.loadStartupData()
    expect(reads()).toHaveLength(0)
    for (const id of Object.keys(listings)) {
        await repository.loadMatch(id)
    }
    expect(reads()).toHaveLength(1)
})

describe('a match that is changed while its team cannot be read', () => {
    async function changedWithoutTeam() {
        const values = new Map(Object.entries(stored))
        homeKeys.forEach(key => values.set(key, '{'))
        const { store, settled } = await storeOn(values)
        await store.dispatch(openMatch(matchId))
        store.dispatch(undoOrRedo(matchId, 'undo'))
        await settled()
        expect(values.get(`match:${matchId}`)).toContain('Unreadable player')
        return { store, values }
    }
    const TODAY = ['#1', '#8 Łucja 김', '#12']

    it('has its players again once the team can be read', async () => {
        const { values } = await changedWithoutTeam()
        homeKeys.forEach(key => values.set(key, stored[key]))
        expect(await homeLineUpIn(values)).toEqual(TODAY)
    })

    it('has its players again once a backup brings the team', async () => {
        const { store, values } = await changedWithoutTeam()
        const file = await exportedText(store)
        await importInto(store, 'replace', {
            ...backup,
            matches: [],
            actions: [],
            videoLinks: [],
        })
        await importInto(store, 'merge', file)
        expect(await homeLineUpIn(values)).toEqual(TODAY)
    })
})
