import { HandballStore } from '@handball/store/create-store'
import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { openMatch } from '@handball/store/match/open-match'
import { pastMatches } from '../../fixtures/played-match'
import { removeMatch } from '@handball/store/match/remove-match'
import { retirePlayer } from '@handball/store/teams/retire-player'
import { storeOn } from '../../fixtures/test-store'
import { storedMatches } from '../../fixtures/stored-matches'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import { Sideline, sidelineOn } from '../../fixtures/sideline'
import { answerOrigin, tagTimeout } from '@handball/store/tagging/tag-action'
import {
    beginExtraTime,
    beginNextPeriod,
    beginShootOut,
    endMatch,
    moveClockBy,
    putClockAt,
    resumeMatch,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import { idOf, stagedMatch } from '../../fixtures/factories'
import {
    removeAction,
    saveCorrection,
} from '@handball/store/match/correct-action'
import { setUpTyped, typeIntoLineUp } from '../../fixtures/typed-setup'

const staged = stagedMatch()
const matchId = staged.matchLog.match.id
const [home7, away9] = [idOf(staged, 'home', 7), idOf(staged, 'away', 9)]
const foul = { side: 'home', type: 'foul', period: 1, clockSec: 3 } as const
const firstId = (app: Sideline) => app.matchLog().actions[0]!.id
const nextMatch = setUpTyped(
    { name: 'HC Nordstadt', numbers: '30' },
    { name: 'SG Westtal', numbers: '1' },
)

/** Each step makes one write, and comes with the name that its loss gets. */
const SCRIPT: [string, (app: Sideline) => unknown][] = [
    [
        'the change to the line-up',
        app => app.dispatch(typeIntoLineUp({ matchId, side: 'away' }, '23')),
    ],
    ['starting the clock', app => app.dispatch(toggleClock(matchId))],
    ['Goal NOR #7', app => app.tap('home', home7, 'goal')],
    ['origin 7m', app => app.dispatch(answerOrigin(matchId, '7m'))],
    [
        'the change of keeper',
        app => app.dispatch(chooseKeeper(matchId, 'home')),
    ],
    ['Miss SUD #9', app => app.tap('away', away9, 'miss')],
    ['Suspension SUD Team', app => app.tap('away', undefined, 'suspension')],
    [
        'undo of Suspension SUD Team',
        app => app.dispatch(undoOrRedo(matchId, 'undo')),
    ],
    [
        'redo of Suspension SUD Team',
        app => app.dispatch(undoOrRedo(matchId, 'redo')),
    ],
    ['the correction', app => app.dispatch(saveCorrection(matchId, foul))],
    [
        'the correction',
        app => app.dispatch(saveCorrection(matchId, foul, firstId(app))),
    ],
    ['the deletion', app => app.dispatch(removeAction(matchId, firstId(app)))],
    ['setting the clock', app => app.dispatch(moveClockBy(matchId, -10))],
    ['Red card SUD #9', app => app.tap('away', away9, 'redCard')],
    ['Time-out NOR', app => app.dispatch(tagTimeout(matchId, 'home'))],
    ['setting the clock', app => app.dispatch(putClockAt(matchId, 30))],
    ['starting the next period', app => app.dispatch(beginNextPeriod(matchId))],
    ['starting extra time', app => app.dispatch(beginExtraTime(matchId, 300))],
    ['starting the next period', app => app.dispatch(beginNextPeriod(matchId))],
    ['starting the shoot-out', app => app.dispatch(beginShootOut(matchId))],
    ['Goal NOR #7', app => app.tap('home', home7, 'goal')],
    [
        'going back a period',
        app => app.dispatch(returnToPreviousPeriod(matchId)),
    ],
    ['finishing the match', app => app.dispatch(endMatch(matchId))],
    ['reopening the match', app => app.dispatch(resumeMatch(matchId))],
    [
        'deleting the player',
        app => app.dispatch(retirePlayer(staged.rosters.home.team.id, home7)),
    ],
    ['the new match', app => app.dispatch(nextMatch)],
    ['deleting the match', app => app.dispatch(removeMatch(matchId))],
]
const STEPS = SCRIPT.map(([subject], at) => ({ subject, at }))

const dataOf = (store: HandballStore) => store.getState().data

async function reopened(values: Map<string, string>) {
    const { store } = await storeOn(new Map(values))
    for (const id of Object.keys(dataOf(store).listings)) {
        await store.dispatch(openMatch(id))
    }
    return dataOf(store)
}

/** Plays the script up to step `at`, whose write meets the fault. */
async function playedUntil(
    at: number,
    fault: 'fail' | 'killed-before' | 'killed-after',
    laterWrite = 0,
) {
    const app = await sidelineOn(await storedMatches([staged]), staged)
    app.storage.faults.set(at + laterWrite, fault)
    let [before, shown] = [dataOf(app.store), dataOf(app.store)]
    for (const [, step] of SCRIPT.slice(0, at + 1)) {
        app.wait(20_000)
        before = dataOf(app.store)
        step(app)
        shown = dataOf(app.store)
        await app.settled()
    }
    expect(shown).not.toEqual(before)
    expect(app.storage.writeCount).toBeGreaterThan(at + laterWrite)
    return { app, before, shown }
}

describe.each(STEPS)('write $at, $subject', ({ at, subject }) => {
    test('fails: it is taken back and named, and the next change is stored', async () => {
        const { app, before } = await playedUntil(at, 'fail')
        expect(dataOf(app.store)).toEqual(before)
        expect(await reopened(app.storage.values)).toEqual(before)
        expect(app.getState().notice).toEqual({
            tone: 'error',
            text: `Not saved: ${subject} (disk I/O error)`,
        })

        app.tap('away', undefined, 'foul')
        await app.settled()
        expect(app.matchLog().actions.at(-1)?.type).toBe('foul')
        expect(await reopened(app.storage.values)).toEqual(dataOf(app.store))
    })

    test('is cut off before it lands: the app reopens to the step before', async () => {
        const { app, before } = await playedUntil(at, 'killed-before')
        expect(await reopened(app.storage.values)).toEqual(before)
    })

    test('is cut off after it lands: the app reopens with it', async () => {
        const { app, shown } = await playedUntil(at, 'killed-after')
        expect(await reopened(app.storage.values)).toEqual(shown)
    })
})

test.each(['fail', 'killed-before', 'killed-after'] as const)(
    'a deleted match stays deleted when clearing it away meets %s',
    async fault => {
        const { app, shown } = await playedUntil(SCRIPT.length - 1, fault, 1)
        expect(app.getState().notice?.tone).not.toBe('error')
        expect(shown.listings[matchId]).toBeUndefined()
        expect(await reopened(app.storage.values)).toEqual(shown)
    },
)

describe('taps that come faster than the storage writes', () => {
    async function burst(failingWrite?: number) {
        const app = await sidelineOn(await storedMatches([staged]), staged)
        app.storage.faults.set(failingWrite ?? -1, 'fail')
        app.tap('home', home7, 'goal', 'L9')
        app.tap('away', away9, 'turnover')
        app.tap('away', away9, 'foul')
        app.tap('home', home7, 'miss')
        await app.settled()
        expect(await reopened(app.storage.values)).toEqual(dataOf(app.store))
        return { app, types: app.matchLog().actions.map(action => action.type) }
    }

    test('are all stored, in order', async () => {
        expect((await burst()).types).toEqual([
            'goal',
            'turnover',
            'foul',
            'miss',
        ])
    })

    test('are lost with the write that they wait behind, and counted', async () => {
        const { app, types } = await burst(0)
        expect(types).toEqual([])
        expect(app.getState().notice?.text).toMatch(
            'Goal NOR #7, origin L9, Turnover SUD #9 and 2 more',
        )
    })

    test('leave what was stored before them, and no origin is asked for a lost shot', async () => {
        const { app, types } = await burst(1)
        app.dispatch(answerOrigin(matchId, '7m'))
        expect(types).toEqual(['goal'])
        expect(app.matchLog().actions[0]?.originZone).toBeUndefined()
    })
})

test('a tap writes the same bytes with 100 matches stored as with none', async () => {
    async function bytesPerWrite(history: (typeof staged)[]) {
        const app = await sidelineOn(
            await storedMatches([staged, ...history]),
            staged,
        )
        const writes = jest.spyOn(app.storage, 'setMany')
        for (const [, step] of SCRIPT.slice(1, 13)) {
            step(app)
            await app.settled()
        }
        return writes.mock.calls.map(
            ([entries]) => JSON.stringify(entries).length,
        )
    }
    const alone = await bytesPerWrite([])
    expect(alone).toHaveLength(12)
    expect(await bytesPerWrite(pastMatches(100, 10))).toEqual(alone)
})
