import { LIMITS } from '@handball/types/limits'
import { deleteAllData } from '@handball/store/backup/delete-all-data'
import { inMatchOrder } from '@handball/rules/match/moments'
import { openMatch } from '@handball/store/match/open-match'
import { provideSample } from '@handball/store/match/provide-sample'
import { randomUUID } from 'node:crypto'
import { storedMatches } from '../../../fixtures/stored-matches'
import { undoneOrRedone } from '@handball/rules/match/undo'
import {
    THROW_OFF,
    addAction,
    idOf,
    stagedMatch,
} from '../../../fixtures/factories'
import { backupOf, foundIn, importInto } from '../../../fixtures/backups'
import { pastMatches, playedMatch } from '../../../fixtures/played-match'
import { storeOn, storeWith } from '../../../fixtures/test-store'

const PRO = {
    theme: 'light',
    entitlement: {
        isPro: true,
        productId: 'pro',
        verifiedAt: '2027-01-01T00:00:00Z',
    },
}
const linkTo = (staged, name) => ({
    matchId: staged.matchLog.match.id,
    kind: 'stream',
    uri: `https://example.org/${name}`,
    offsetSec: 5,
})

describe('Replace', () => {
    it('leaves only the file, and keeps Pro and the theme', async () => {
        const [old, fresh] = pastMatches(2, 5)
        const { store, storage } = await storeWith([old], PRO)
        await store.dispatch(provideSample())
        expect(await importInto(store, 'replace', backupOf([fresh]))).toBe(
            'Replaced: this device holds 2 teams, 32 players, 1 match and 5 actions.',
        )
        const { matchLogs, rosters, settings } = await foundIn(storage.values)
        expect(matchLogs).toEqual([{ ...fresh.matchLog, undo: [] }])
        expect(Object.values(rosters)).toEqual(Object.values(fresh.rosters))
        expect(settings).toMatchObject(PRO)
    })

    it('shows the file’s version of a match that was open', async () => {
        const staged = playedMatch(5)
        const { id } = staged.matchLog.match
        const { store } = await storeWith([staged])
        await importInto(store, 'replace', {
            ...backupOf([staged]),
            actions: [],
        })
        await store.dispatch(openMatch(id))
        expect(store.getState().data.matchLogs[id].actions).toEqual([])
    })

    it('writes nothing for a file with a fault at its very end', async () => {
        const file = backupOf(pastMatches(2, 5))
        file.actions.at(-1).playerId = randomUUID()
        const { store, storage } = await storeWith([playedMatch(3)])
        expect(await importInto(store, 'replace', file)).toMatch(
            /^Nothing was imported. In match 2.*playerId/,
        )
        expect(storage.writeCount).toBe(0)
    })
})

describe('Merge', () => {
    it('keeps the device’s version where neither says when it changed', async () => {
        const staged = playedMatch(6)
        staged.matchLog.videoLink = linkTo(staged, 'own')
        const file = backupOf([staged])
        file.teams[0].name = 'Other'
        file.players[0].position = 'PV'
        file.matches[0].date = '2020-01-01'
        file.actions[0].clockSec += 1
        file.videoLinks = [linkTo(staged, 'other')]
        const { store, storage } = await storeWith([staged])
        const before = await foundIn(storage.values)
        expect(await importInto(store, 'merge', file)).toBe(
            'Nothing was new, so the merge added nothing.',
        )
        expect(await foundIn(storage.values)).toEqual(before)
    })

    it('takes a first name from the file to the device’s other matches', async () => {
        const staged = stagedMatch()
        const file = { ...backupOf([staged]), matches: [] }
        file.players[0].name = 'Anna'
        const { store, storage } = await storeWith([staged])
        expect(await importInto(store, 'merge', file)).toBe(
            'Merged: updated 1 team.',
        )
        const [{ match }] = (await foundIn(storage.values)).matchLogs
        expect(match.lineUps.home[0].name).toBe('Anna')
    })

    it('adds new teams, matches and a video link, once', async () => {
        const [known, fresh] = pastMatches(2, 4)
        const file = backupOf([known, fresh])
        file.videoLinks = [linkTo(known, 'new')]
        const { store, storage } = await storeWith([known])
        expect(await importInto(store, 'merge', file)).toContain(
            'added 2 teams, 32 players, 1 match, 4 actions and 1 video link; updated 1 match.',
        )
        expect(await importInto(store, 'merge', file)).toContain(
            'added nothing',
        )
        expect((await foundIn(storage.values)).matchLogs).toEqual([
            { ...known.matchLog, videoLink: file.videoLinks[0] },
            { ...fresh.matchLog, undo: [] },
        ])
    })

    it('keeps the goal of a player whose number somebody else wears here', async () => {
        const staged = stagedMatch({ status: 'finished' })
        const { store, storage } = await storeWith([staged])
        const [ownSeven, otherSeven] = [idOf(staged, 'home', 7), randomUUID()]
        const file = backupOf([staged])
        file.players.find(({ id }) => id === ownSeven).id = otherSeven
        const [match] = file.matches
        match.lineUps.home.find(({ id }) => id === ownSeven).id = otherSeven
        file.actions.push({
            matchId: match.id,
            ...addAction(
                { ...staged, matchLog: { ...staged.matchLog, actions: [] } },
                'home',
                7,
                { type: 'goal', playerId: otherSeven },
            ),
        })

        expect(await importInto(store, 'merge', file)).toContain(
            'shirt number is taken',
        )
        const { rosters, matchLogs, listings } = await foundIn(storage.values)
        expect(
            rosters[staged.rosters.home.team.id].players.filter(
                one => one.number === 7,
            ),
        ).toMatchObject([
            { id: ownSeven, active: true },
            { id: otherSeven, active: false },
        ])
        expect(matchLogs[0].actions).toMatchObject([{ playerId: otherSeven }])
        expect(Object.values(listings)[0].finalScore).toEqual({
            home: 1,
            away: 0,
        })
    })

    it('adds actions to a known match so that undo still finds its own', async () => {
        const staged = playedMatch(6)
        const { actions } = staged.matchLog
        const own = {
            ...staged,
            matchLog: {
                ...staged.matchLog,
                actions: actions.slice(0, 4),
                undo: staged.matchLog.undo.slice(0, 4),
            },
        }
        const { store, storage } = await storeWith([own])
        expect(await importInto(store, 'merge', backupOf([staged]))).toContain(
            'added 2 actions',
        )
        const [merged] = (await foundIn(storage.values)).matchLogs
        expect(merged.actions).toEqual(actions)

        expect(
            inMatchOrder(undoneOrRedone(merged, 'undo', THROW_OFF).actions),
        ).toEqual(actions.filter((_, at) => at !== 3))
    })

    it('leaves alone what the device cannot read, and adds the rest', async () => {
        const [hurt, fresh] = pastMatches(2, 4)
        const values = await storedMatches([hurt])
        const teamKey = `roster:${hurt.rosters.home.team.id}`
        const keys = [
            `match:${hurt.matchLog.match.id}`,
            teamKey,
            `spare:${teamKey}`,
        ]
        keys.forEach(key => values.set(key, '{'))
        const { store } = await storeOn(values)
        expect(
            await importInto(store, 'merge', backupOf([hurt, fresh])),
        ).toMatch(/1 match and 4 actions.*Skipped 2 teams or matches/)
        expect(keys.map(key => values.get(key))).toEqual(['{', '{', '{'])
    })

    const staged = stagedMatch()
    addAction(staged, 'home', 7, { type: 'goal' })
    const copies = (entry, length) =>
        Array.from({ length }, () => ({ ...entry, id: randomUUID() }))
    it.each([
        [
            'is in another team',
            file => {
                file.matches[0].lineUps.home.splice(1, 1)
                Object.assign(file.players[1], {
                    teamId: file.teams[1].id,
                    number: 50,
                })
            },
        ],
        [
            'has other teams',
            file => {
                const [team] = copies(file.teams[1], 1)
                file.teams.push(team)
                file.matches[0].awayTeamId = team.id
                file.matches[0].lineUps.away = []
            },
        ],
        [
            'more than 3000 actions',
            file =>
                (file.actions = copies(
                    file.actions[0],
                    LIMITS.actionsPerMatch,
                )),
        ],
        [
            '2001 matches, and the limit is 2000',
            file =>
                Object.assign(file, {
                    actions: [],
                    matches: copies(file.matches[0], LIMITS.matches),
                }),
        ],
    ])(
        'writes nothing if the two cannot be joined: %s',
        async (cause, edit) => {
            const file = backupOf([staged])
            edit(file)
            const { store, storage } = await storeWith([staged])
            expect(await importInto(store, 'merge', file)).toContain(cause)
            expect(storage.writeCount).toBe(0)
        },
    )
})

it.each(['merge', 'replace'])(
    'shows what %s stored, even if reads then fail',
    async mode => {
        const [old, fresh] = pastMatches(2, 5)
        const { store, storage } = await storeWith([old])
        const { setMany } = storage
        storage.setMany = entries => {
            storage.getAllKeys = storage.getMany = () =>
                Promise.reject(new Error('no reads'))
            return setMany.call(storage, entries)
        }
        expect(await importInto(store, mode, backupOf([fresh]))).toMatch(
            /^(Merged|Replaced)/,
        )
        const { listings, rosters } = await foundIn(storage.values)
        expect(store.getState().data.listings).toEqual(listings)
        expect(store.getState().data.rosters).toEqual(rosters)
    },
)

describe('cut off at each write', () => {
    const [gone, kept, ...fresh] = pastMatches(30, 3)
    const file = backupOf([kept, ...fresh])
    const own = [
        gone,
        { ...kept, matchLog: undoneOrRedone(kept.matchLog, 'undo', THROW_OFF) },
    ]

    it.each([
        ['Merge', store => importInto(store, 'merge', file)],
        ['Replace', store => importInto(store, 'replace', file)],
        ['Delete all data', store => store.dispatch(deleteAllData())],
    ])('%s leaves all the old data or all the new', async (_, work) => {
        const whole = await storeWith(own, PRO)
        const before = await foundIn(whole.storage.values)
        await work(whole.store)
        const after = await foundIn(whole.storage.values)
        expect(after.listings).not.toEqual(before.listings)
        expect(after.settings).toMatchObject(before.settings)
        expect(whole.storage.writeCount).toBeGreaterThan(0)

        for (let write = 0; write < whole.storage.writeCount; write++) {
            for (const fault of ['fail', 'killed-before', 'killed-after']) {
                const { store, storage } = await storeWith(own, PRO)
                storage.faults.set(write, fault)
                await work(store)
                const found = await foundIn(storage.values)
                const landed = write > 0 || fault === 'killed-after'
                expect(found).toEqual(landed ? after : before)
                if (fault === 'fail') {
                    const { data, notice } = store.getState()
                    expect(data.listings).toEqual(found.listings)
                    expect(notice.tone).toBe(landed ? 'info' : 'error')
                }
            }
        }
    })
})
