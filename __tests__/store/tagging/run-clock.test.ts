import { actionsLostGoingBack } from '@handball/rules/match/stages'
import { inPlay } from '../../../fixtures/sideline'
import { meetTimeLeap } from '@handball/store/tagging/tick-clock'
import { periodsOf } from '@handball/rules/match/periods'
import { reportOf } from '@handball/rules/reports/report'
import { selectLineUps } from '@handball/store/selectors'
import { selectUndoRedoText } from '@handball/store/match/undo-redo'
import {
    actionsMovedFar,
    beginExtraTime,
    beginNextPeriod,
    beginShootOut,
    putClockAt,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import {
    selectAsksOrigin,
    selectSanction,
    selectShootOut,
    selectSuspensions,
} from '@handball/store/tagging/live-selectors'

const clockOf = app => app.getState().live.clock

describe('setting the clock back', () => {
    async function setBack() {
        const app = await inPlay()
        app.log('home', 4, 'foul')
        app.wait(60_000)
        app.putInGoal('away', 12)
        app.log('home', 7, 'suspension')
        app.wait(5000)
        app.log('home', 4, 'goal')
        const asked = [655, 630].map(sec =>
            app.dispatch(actionsMovedFar(app.matchId, sec)),
        )
        await app.dispatch(putClockAt(app.matchId, 630))
        return { ...app, asked }
    }
    const times = app =>
        app.counting().map(one => `${one.type} ${one.clockSec}`)

    test('moves what it passes, so a suspension runs and later actions sort after it', async () => {
        const app = await setBack()
        app.wait(10_000)
        app.log('away', 9, 'miss')
        expect(times(app)).toEqual([
            'foul 600',
            'suspension 630',
            'goal 630',
            'miss 640',
        ])
        expect(selectSuspensions(app.getState(), app.matchId)).toMatchObject([
            { endClockSec: 750 },
        ])
        expect(app.inGoal('away')).toBe(12)
    })

    test('asks first only beyond ten seconds, and is one undo entry that leaves the clock', async () => {
        const app = await setBack()
        expect(app.asked).toEqual([0, 2])
        app.undo()
        expect(times(app)).toEqual(['foul 600', 'suspension 660', 'goal 665'])
        expect(clockOf(app).clockSec).toBe(630)
    })

    test('is undone and redone for the changes of keeper too', async () => {
        const app = await setBack()
        const changedAt = () =>
            app.matchLog().match.keeperChanges.at(-1)!.clockSec
        app.undo()
        expect(changedAt()).toBe(660)
        app.redo()
        expect(changedAt()).toBe(630)
    })

    test('moves an action that waits for its player', async () => {
        const app = await inPlay()
        app.touchAction('goal')
        await app.dispatch(putClockAt(app.matchId, 540))
        app.touchTile('home', 4)
        expect(times(app)).toEqual(['goal 540'])
    })
})

test('the next period leaves an unanswered origin unknown', async () => {
    const app = await inPlay()
    app.log('home', 4, 'goal')
    await app.dispatch(beginNextPeriod(app.matchId))
    expect(selectAsksOrigin(app.getState())).toBe(false)
})

test.each([1, 2, 3] as const)(
    'a match of %i periods has a break after each but the last',
    async periodCount => {
        const app = await inPlay(undefined, undefined, {
            periodCount,
            halfLengthSec: 900,
        })
        for (let period = 1; period <= periodCount; period++) {
            app.wait(1_000_000)
            expect(clockOf(app)).toEqual({
                period,
                clockSec: 900 * period,
                phase: period < periodCount ? 'break' : 'fulltime',
            })
            app.dispatch(toggleClock(app.matchId))
        }
    },
)

test.each([
    [300, 700],
    [1500, undefined],
])(
    '%i ms after the buzzer, the clock’s button waits %s',
    async (late, waitMs) => {
        const app = await inPlay()
        app.wait(1_200_000 + late)
        expect(app.getState().live.buzzerWaitMs).toBe(waitMs)
    },
)

test('the clock does not follow a device time that jumps an hour forward, and says so', async () => {
    const app = await inPlay()
    app.time.now += 3_601_000
    app.dispatch(meetTimeLeap(app.matchId, 3_600_000))
    app.wait(1000)
    expect(clockOf(app)).toMatchObject({ clockSec: 602, phase: 'running' })
    expect(app.status()).toMatch('jumped 60 minutes')
})

describe('a level match', () => {
    async function inShootOut() {
        const app = await inPlay(undefined, undefined, {
            period: 2,
            clockSec: 3550,
        })
        app.log('home', 7, 'suspension')
        app.wait(60_000)
        await app.dispatch(beginExtraTime(app.matchId, 300))
        const atExtraTime = clockOf(app)
        app.dispatch(toggleClock(app.matchId))
        const sanctions = [69_000, 1000].map(ms => {
            app.wait(ms)
            return selectSanction(
                app.getState(),
                app.matchId,
                app.id('home', 7),
            )
        })
        await app.dispatch(beginNextPeriod(app.matchId))
        app.wait(300_000)
        await app.dispatch(beginShootOut(app.matchId))
        const shootOut = () => selectShootOut(app.getState(), app.matchId)
        return { ...app, atExtraTime, sanctions, shootOut }
    }

    test('carries a suspension into extra time, which waits for its start', async () => {
        const app = await inShootOut()
        expect(app.atExtraTime).toEqual({
            period: 3,
            clockSec: 3600,
            phase: 'paused',
        })
        expect(app.sanctions).toEqual(['suspended', undefined])
        expect(clockOf(app)).toEqual({
            period: 5,
            clockSec: 4200,
            phase: 'shootOut',
        })
    })

    test('keeps shoot-out throws out of the score and the figures', async () => {
        const app = await inShootOut()
        app.log('away', 9, 'goal')
        expect(selectAsksOrigin(app.getState())).toBe(false)
        app.log('home', 4, 'save')
        app.log('away', 5, 'miss')
        expect(app.shootOut()).toMatchObject({
            throws: { away: [true, false], home: [false] },
            turn: 'home',
        })
        const { match, actions } = app.matchLog()
        expect(
            reportOf(
                match,
                selectLineUps(app.getState(), app.matchId),
                actions,
            ),
        ).toMatchObject({
            score: { home: 0, away: 0 },
            shootOutScore: { home: 0, away: 1 },
            box: {
                home: { total: { shots: 0 } },
                away: { total: { shots: 0 } },
            },
        })
        app.undo()
        expect(app.shootOut()?.turn).toBe('away')
    })

    test('takes no action of open play in the shoot-out, and keeps the player chosen', async () => {
        const app = await inShootOut()
        app.log('home', 4, 'turnover')
        expect(app.status()).toBe(
            'In the shoot-out, a throw is a goal, a miss or a save.',
        )
        app.touchAction('miss')
        expect(app.counting().map(({ type }) => type)).toEqual([
            'suspension',
            'shootOutMiss',
        ])
    })

    test('is won by a lead that cannot be caught', async () => {
        const app = await inShootOut()
        const winners = [1, 2, 3].map(() => {
            app.log('home', 4, 'goal')
            app.log('away', 9, 'miss')
            return app.shootOut()?.winner
        })
        expect(winners).toEqual([undefined, undefined, 'home'])
    })

    test('goes on in pairs after five throws each, the other team first', async () => {
        const app = await inShootOut()
        for (let pair = 0; pair < 5; pair++) {
            app.log('home', 4, 'goal')
            app.log('away', 9, 'goal')
        }
        expect(app.shootOut()?.turn).toBe('away')
        app.log('away', 5, 'goal')
        expect(app.shootOut()?.turn).toBe('home')
        app.log('home', 4, 'miss')
        expect(app.shootOut()?.winner).toBe('away')
    })

    test('is taken back stage by stage, to a match of two halves', async () => {
        const app = await inShootOut()
        app.log('away', 9, 'goal')
        expect(actionsLostGoingBack(app.matchLog())).toHaveLength(1)
        for (const [period, clockSec] of [
            [4, 4200],
            [3, 3670],
            [2, 3600],
        ]) {
            await app.dispatch(returnToPreviousPeriod(app.matchId))
            expect(clockOf(app)).toMatchObject({ period, clockSec })
        }
        expect(clockOf(app).phase).toBe('fulltime')
        expect(periodsOf(app.matchLog().match)).toHaveLength(2)
        expect(selectUndoRedoText(app.getState(), app.matchId, 'undo')).toBe(
            'Suspension NOR #7',
        )
    })
})
