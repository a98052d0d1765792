import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { Match } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { changedPart } from '@handball/services/storage/changed-part'
import { inPlay } from '../../fixtures/sideline'
import { playedMatch } from '../../fixtures/played-match'
import { randomUUID } from 'node:crypto'
import { storeOn } from '../../fixtures/test-store'
import { withAdded } from '@handball/rules/match/undo'
import { commit, commitInBulk } from '@handball/store/commit'
import {
    exportedText,
    foundIn,
    importInto,
    noticeOf,
} from '../../fixtures/backups'

type App = Awaited<ReturnType<typeof inPlay>>

const inLog = (fields: (matchLog: MatchLog) => object) => (app: App) => ({
    matchLogs: {
        [app.matchId]: { ...app.matchLog(), ...fields(app.matchLog()) },
    },
})
const inMatch = (fields: (match: Match) => object) =>
    inLog(({ match }) => ({ match: { ...match, ...fields(match) } }))
const inNewAction = (fields: object) =>
    inLog(({ actions }) => ({
        actions: [...actions, { ...actions[0], id: randomUUID(), ...fields }],
    }))
const inRoster =
    (fields: (roster: Roster) => object) =>
    ({
        staged: {
            rosters: { home },
        },
    }: App) => ({
        rosters: { [home.team.id]: { ...home, ...fields(home) } },
    })
const copies = (length: number, item?: object) =>
    Array.from({ length }, () => ({ ...item }))

const UNREADABLE = [
    [
        'an empty short name',
        inRoster(({ team }) => ({ team: { ...team, shortName: '' } })),
        'shortName',
    ],
    [
        'a number worn twice',
        inRoster(({ players }) => ({
            players: players.map(one => ({ ...one, number: 5 })),
        })),
        'number 5',
    ],
    [
        'a kick-off mark past the limit',
        inLog(({ match }) => ({
            videoLink: {
                matchId: match.id,
                kind: 'local',
                uri: 'a.mp4',
                offsetSec: 360_001,
            },
        })),
        'offsetSec',
    ],
    ['a time that is no number', inNewAction({ clockSec: NaN }), 'clockSec'],
    [
        'an action in a period that the match lacks',
        inNewAction({ period: 3 }),
        'no such period',
    ],
    [
        'an action of a stranger',
        inNewAction({ playerId: randomUUID() }),
        'line-up',
    ],
    [
        'one action twice',
        inLog(({ actions }) => ({ actions: [...actions, ...actions] })),
        'the id',
    ],
    [
        'too many actions',
        inLog(({ actions }) => ({ actions: copies(3001, actions[0]) })),
        'the limit is 3000',
    ],
    [
        'an undo into a period that the match lacks',
        inLog(({ actions }) => ({
            undo: [
                {
                    op: 'edit',
                    index: 0,
                    versions: [{ ...actions[0], period: 3 }],
                },
            ],
        })),
        'no such period',
    ],
    [
        'a line-up without an earlier scorer',
        inMatch(({ lineUps }) => ({ lineUps: { ...lineUps, home: [] } })),
        'line-up',
    ],
    [
        'more bytes than Android reads',
        inMatch(({ clockLog }) => ({ clockLog: copies(35_000, clockLog![0]) })),
        'more than 2 MB',
    ],
    [
        'an unknown theme',
        () => ({ settings: { ...DEFAULT_SETTINGS, theme: 'blue' } }),
        'theme',
    ],
]

describe.each(UNREADABLE)('%s', (_, changeIn, cause) => {
    it('is refused by name, and the taps around it are stored', async () => {
        const app = await inPlay()
        app.log('home', 7, 'goal')
        const before = app.getState().data
        const stored = app.dispatch(commit(changeIn(app), 'the slip'))
        expect(app.getState().data).toBe(before)
        app.log('away', 9, 'foul')
        expect(await stored).toBe(false)
        await app.settled()
        expect(noticeOf(app.store)).toMatch(
            new RegExp(`^Not saved: the slip \\(.*${cause}`),
        )
        expect(await foundIn(app.storage.values)).toMatchObject({
            damage: [],
            matchLogs: [{ actions: [{ type: 'goal' }, { type: 'foul' }] }],
        })
    })

    it('is refused in bulk too', async () => {
        const app = await inPlay()
        app.log('home', 7, 'goal')
        await app.settled()
        const before = new Map(app.storage.values)
        await app.dispatch(
            commitInBulk({ wipe: true, ...changeIn(app) }, 'the slip'),
        )
        expect(noticeOf(app.store)).toMatch(cause)
        expect(app.storage.values).toEqual(before)
    })
})

it('checks only the new action of a tap, however long the match', () => {
    const { matchLog } = playedMatch(1500)
    const action = { ...matchLog.actions[0]!, id: randomUUID() }
    expect(changedPart(withAdded(matchLog, action), matchLog)).toMatchObject({
        match: { clockLog: [], keeperChanges: [] },
        actions: [action],
        undo: [{ op: 'add' }],
    })
})

it('brings a match of very many clock marks and keeper changes back from its backup', async () => {
    const app = await inPlay()
    app.putInGoal('home', 12)
    const many = inMatch(({ clockLog, keeperChanges }) => ({
        clockLog: copies(15_000, clockLog![0]),
        keeperChanges: copies(4000, keeperChanges[0]),
    }))
    expect(await app.dispatch(commit(many(app), 'the marks'))).toBe(true)
    const { store, storage } = await storeOn(new Map())
    await importInto(store, 'replace', await exportedText(app.store))
    const { matchLogs } = await foundIn(storage.values)
    expect(matchLogs[0]?.match).toEqual(app.matchLog().match)
})
