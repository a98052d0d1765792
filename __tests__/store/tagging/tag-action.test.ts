import { SIDES } from '@handball/types/match/match'
import { inPlay } from '../../../fixtures/sideline'
import {
    answerOrigin,
    liftFromShot,
    tagAction,
    tagTimeout,
} from '@handball/store/tagging/tag-action'
import { moveClockBy, toggleClock } from '@handball/store/tagging/run-clock'
import {
    selectAsksOrigin,
    selectCount,
    selectTimeoutSec,
    selectWaitingType,
} from '@handball/store/tagging/live-selectors'

describe('an action that is tapped first', () => {
    test('waits with its time and origin for the next player', async () => {
        const app = await inPlay()
        app.touchAction('goal', 'C9')
        expect(app.counting()).toEqual([])
        expect(app.status()).toBe('Goal 10:00 C9: tap the player')
        app.wait(4000)
        app.touchTile('home', 4)
        expect(app.counting()).toMatchObject([
            {
                type: 'goal',
                clockSec: 600,
                originZone: 'C9',
                playerId: app.id('home', 4),
            },
        ])
        expect(selectAsksOrigin(app.getState())).toBe(false)
    })

    test('is asked its origin afterwards, also after a double tap on the player', async () => {
        const app = await inPlay()
        app.touchAction('miss')
        app.touchTile('home', 4)
        app.wait(150)
        app.touchTile('home', 4)
        expect(app.status()).toBe('Miss NOR #4 · from where?')
    })

    test.each(['goal', 'foul'] as const)(
        '%s: a double tap keeps it, a later tap drops it',
        async type => {
            const app = await inPlay()
            app.touchAction(type)
            app.wait(150)
            app.touchAction(type)
            expect(selectWaitingType(app.getState())).toBe(type)
            app.wait(1000)
            app.touchAction(type)
            app.touchTile('home', 4)
            expect(app.counting()).toEqual([])
        },
    )

    test('takes its origin from a second press that slides', async () => {
        const app = await inPlay()
        app.touchAction('goal')
        app.wait(1000)
        app.touchAction('goal', '7m')
        app.touchTile('home', 4)
        expect(app.counting()).toMatchObject([
            { type: 'sevenMeterGoal', clockSec: 600 },
        ])
    })

    test('is what Undo drops', async () => {
        const app = await inPlay()
        const foul = app.log('home', 7, 'foul')
        app.touchAction('goal')
        app.undo()
        app.touchTile('home', 4)
        expect(app.counting()).toEqual([foul])
    })

    test('is named as not logged after ten seconds, or when another takes its place', async () => {
        const app = await inPlay()
        app.touchAction('goal')
        app.touchAction('miss')
        expect(app.status()).toMatch('Goal 10:00 was not logged')
        app.wait(10_001)
        app.touchTile('home', 4)
        expect(app.status()).toBe('NOR #4 (Miss 10:00 was not logged)')
        expect(app.counting()).toEqual([])
    })
})

test('Goal again within three seconds goes on with that shot; later it starts another', async () => {
    const app = await inPlay()
    app.log('home', 7, 'goal')
    app.wait(2000)
    app.dispatch(tagAction(app.matchId, 'goal'))
    expect(app.status()).toBe('Goal NOR #7 · from where?')
    app.dispatch(liftFromShot(app.matchId, 'breakthrough'))
    app.wait(2000)
    app.touchAction('goal')
    app.touchTile('away', 9)
    expect(app.counting().map(one => one.originZone)).toEqual([
        'breakthrough',
        undefined,
    ])
})

test('a second tap deselects a player, and a double tap does not', async () => {
    const app = await inPlay()
    const awaited = [0, 150, 1000].map(ms => {
        app.wait(ms)
        app.touchTile('home', 7)
        return app.getState().live.tag.awaits
    })
    expect(awaited).toEqual(['action', 'action', 'nothing'])
})

describe('a time-out', () => {
    const left = app =>
        SIDES.map(side => selectTimeoutSec(app.getState(), app.matchId, side))

    test('stops the clock, is counted and runs for a real minute', async () => {
        const app = await inPlay()
        app.dispatch(tagTimeout(app.matchId, 'away'))
        app.wait(15_000)
        expect(left(app)).toEqual([0, 45])
        expect(
            selectCount(
                app.getState(),
                app.matchId,
                app.staged.rosters.away.team.id,
                'timeouts',
            ),
        ).toBe(1)
        app.wait(45_000)
        expect(app.status()).toMatch('time-out is over')
        expect(app.getState().live.clock).toMatchObject({
            clockSec: 600,
            phase: 'paused',
        })
    })

    test('runs on while the clock is matched with the hall’s', async () => {
        const app = await inPlay()
        app.dispatch(tagTimeout(app.matchId, 'home'))
        app.wait(5000)
        for (const sec of [1, -10, 1]) {
            await app.dispatch(moveClockBy(app.matchId, sec))
            expect(selectTimeoutSec(app.getState(), app.matchId, 'home')).toBe(
                55,
            )
        }
    })

    test('ends when the clock is started, and leaves a shot’s origin to be given', async () => {
        const app = await inPlay()
        app.log('home', 7, 'goal')
        app.wait(2000)
        app.dispatch(tagTimeout(app.matchId, 'away'))
        app.dispatch(answerOrigin(app.matchId, 'LW'))
        app.wait(20_000)
        app.dispatch(toggleClock(app.matchId))
        app.dispatch(toggleClock(app.matchId))
        expect(left(app)).toEqual([0, 0])
        expect(app.counting()).toMatchObject([
            { originZone: 'LW' },
            { type: 'timeout', originZone: undefined },
        ])
    })
})

describe('undo', () => {
    test.each([
        ['goal', 'sevenMeterGoal'],
        ['miss', 'sevenMeterMiss'],
        ['save', 'save'],
    ] as const)(
        'a %s from 7m is a %s, in one entry that redo restores whole',
        async (tapped, type) => {
            const app = await inPlay()
            const logged = app.log('home', 7, tapped, '7m')
            app.undo()
            expect([app.counting(), app.matchLog().undo]).toEqual([[], []])
            app.redo()
            expect(app.counting()).toMatchObject([
                { ...logged, type, originZone: '7m' },
            ])
        },
    )

    test('entry 201 drops the oldest, and the other 200 return with their ids and times', async () => {
        const app = await inPlay()
        const logged = Array.from({ length: 201 }, () =>
            app.log('home', 7, 'foul'),
        )
        logged.forEach(app.undo)
        expect(app.counting()).toEqual([logged[0]])
        logged.forEach(app.redo)
        expect(app.counting()).toMatchObject(logged)
    })

    test('and redo each say what they did, and a disqualification goes with its card', async () => {
        const app = await inPlay()
        app.log('home', 4, 'foul')
        app.log('home', 7, 'redCard')
        expect(app.status()).toBe('NOR #7 is disqualified: red card.')
        app.undo()
        expect(app.status()).toBe('Undone: Red card NOR #7')
        app.undo()
        app.redo()
        expect(app.status()).toBe('Redone: Foul NOR #4')
    })
})
