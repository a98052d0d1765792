import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { inMatchOrder } from '@handball/rules/match/moments'
import { sidelineOn } from '../../../fixtures/sideline'
import { storedMatches } from '../../../fixtures/stored-matches'
import { tagTimeout } from '@handball/store/tagging/tag-action'
import { undoOrRedo } from '@handball/store/match/undo-redo'
import { withSyncPoint } from '@handball/rules/video/sync-points'
import { PRO, linked, stoppedMatch } from '../../../fixtures/video-matches'
import {
    beginExtraTime,
    beginShootOut,
    endMatch,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import {
    beginVideoTagging,
    endVideoTagging,
    followVideo,
} from '@handball/store/video/tag-from-video'
import { idOf, stagedMatch } from '../../../fixtures/factories'

const UNMARKED = { awaitsKickOff: true, period2OffsetSec: undefined }

async function scouting(staged = linked(stagedMatch(), UNMARKED)) {
    const app = await sidelineOn(await storedMatches([staged], PRO), staged)
    const { dispatch, matchId } = app
    await dispatch(beginVideoTagging(matchId))
    const seek = (sec: number) => dispatch(followVideo(matchId, sec, false))
    const at = act => (sec: number) => {
        seek(sec)
        return act()
    }
    return {
        ...app,
        staged,
        seek,
        clockAt: at(() => app.getState().live.clock),
        toggleAt: at(() => dispatch(toggleClock(matchId))),
        goalAt: at(() => app.tap('home', undefined, 'goal', 'C9')),
        times: () =>
            inMatchOrder(app.matchLog().actions).map(
                ({ period, clockSec, videoSec }) => [
                    period,
                    clockSec,
                    videoSec,
                ],
            ),
    }
}

test('the clock follows the video through a time-out, forwards and back, and not the device’s time', async () => {
    const app = await scouting()
    app.toggleAt(100)
    app.seek(400)
    app.dispatch(tagTimeout(app.matchId, 'home'))
    app.toggleAt(460)
    app.wait(600_000)
    expect([500, 430, 250, 50].map(app.clockAt)).toMatchObject([
        { clockSec: 340, phase: 'running' },
        { clockSec: 300, phase: 'paused' },
        { clockSec: 150, phase: 'running' },
        { clockSec: 0, phase: 'ready' },
    ])
})

test('a goal tagged after seeking back into the first half has that time, and the keeper of then', async () => {
    const app = await scouting()
    app.toggleAt(100)
    expect(app.clockAt(2000).phase).toBe('break')
    app.toggleAt(2500)
    app.dispatch(chooseKeeper(app.matchId, 'away', idOf(app.staged, 'away', 9)))
    app.goalAt(2560)
    app.goalAt(160)
    expect(app.times()).toEqual([
        [1, 60, 160],
        [2, 1860, 2560],
    ])
    expect(app.matchLog().actions.map(one => one.goalkeeperId)).toEqual(
        [9, 1].map(number => idOf(app.staged, 'away', number)),
    )
    await app.dispatch(endMatch(app.matchId))
    expect(app.matchLog().match).toMatchObject({
        status: 'finished',
        period: 2,
        clockSec: 1860,
    })
})

test('a stoppage that is marked afterwards moves the later actions’ clock, and not their moments', async () => {
    const app = await scouting()
    app.toggleAt(100)
    app.goalAt(150)
    app.goalAt(400)
    app.toggleAt(200)
    app.toggleAt(260)
    expect(app.times()).toEqual([
        [1, 50, 150],
        [1, 240, 400],
    ])
})

test('a second half can be started earlier than it was, or taken back and started later', async () => {
    const app = await scouting()
    app.toggleAt(100)
    app.toggleAt(2520)
    app.goalAt(2600)
    app.toggleAt(2500)
    expect(app.times()).toEqual([[2, 1900, 2600]])
    await app.dispatch(returnToPreviousPeriod(app.matchId))
    app.toggleAt(2550)
    expect(app.times()).toEqual([[2, 1850, 2600]])
})

test('a match that was begun live goes on from its clock, and can go on live again', async () => {
    const app = await scouting(
        linked(
            stagedMatch({ status: 'paused', period: 2, clockSec: 2000 }),
            UNMARKED,
        ),
    )
    app.toggleAt(30)
    app.goalAt(40)
    await app.dispatch(endVideoTagging(app.matchId))
    app.dispatch(toggleClock(app.matchId))
    app.wait(5000)
    app.tap('away', undefined, 'foul')
    expect(app.times()).toEqual([
        [2, 2010, 40],
        [2, 2015, undefined],
    ])
})

test('the part that was logged live has its clock in the video, by the marks and stoppages', async () => {
    const staged = linked(stoppedMatch(), { runsThroughStoppages: true })
    staged.matchLog.match.status = 'paused'
    const app = await scouting(staged)
    expect(
        [60, 130, 450, 780, 2500, 2760, 5000].map(app.clockAt),
    ).toMatchObject([
        { clockSec: 0, phase: 'ready' },
        { clockSec: 10, phase: 'running' },
        { clockSec: 300, phase: 'paused' },
        { clockSec: 600, phase: 'running' },
        { clockSec: 1800, phase: 'break' },
        { clockSec: 1860, period: 2 },
        { clockSec: 3600, phase: 'fulltime' },
    ])
})

describe('with the video wound back', () => {
    const TIMES = [
        [1, 300, 400],
        [2, 1900, 2600],
    ]
    async function tagged() {
        const app = await scouting()
        app.toggleAt(100)
        app.goalAt(400)
        app.toggleAt(2500)
        app.goalAt(2600)
        app.seek(2700)
        return app
    }

    test.each([200, 2550])(
        'to %d, neither extra time nor the shoot-out begins',
        async sec => {
            const app = await tagged()
            app.seek(sec)
            expect(await app.dispatch(beginExtraTime(app.matchId, 300))).toBe(
                false,
            )
            expect(await app.dispatch(beginShootOut(app.matchId))).toBe(false)
            expect(app.getState().notice?.text).toBe(
                'Wind the video on past the last action first.',
            )
            app.seek(4400)
            expect(await app.dispatch(beginShootOut(app.matchId))).toBe(true)
            expect(app.times()).toEqual(TIMES)
        },
    )

    test('the second half is not taken back from the first', async () => {
        const app = await tagged()
        app.seek(200)
        await app.dispatch(returnToPreviousPeriod(app.matchId))
        expect(app.getState().notice?.text).toBe(
            'Wind the video on to the second half first.',
        )
    })

    test('a time-out names the actions that it holds up, and Undo gives their times back', async () => {
        const app = await tagged()
        app.seek(200)
        app.dispatch(tagTimeout(app.matchId, 'home'))
        expect(app.getState().notice?.text).toBe(
            '1 later action now at 01:40. Tap Start where play goes on.',
        )
        app.dispatch(undoOrRedo(app.matchId, 'undo'))
        expect(app.times()).toEqual(TIMES)
    })

    test('the match goes on without it from the furthest time reached', async () => {
        const app = await tagged()
        app.goalAt(200)
        await app.dispatch(endVideoTagging(app.matchId))
        expect(app.matchLog().match.clockSec).toBe(2000)
    })

    test('an action is synced only within its own period', async () => {
        const matchLog = (await tagged()).matchLog()
        const problemAt = (sec: number) =>
            withSyncPoint(
                matchLog,
                matchLog.videoLink!,
                matchLog.actions[0]!,
                sec,
            ).problem
        expect([390, 2550].map(problemAt)).toEqual([
            undefined,
            'Not synced: the video is in the second half.',
        ])
    })
})
