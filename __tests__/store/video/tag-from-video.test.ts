import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { inMatchOrder } from '@handball/rules/match/moments'
import { sidelineOn } from '../../../fixtures/sideline'
import { storedMatches } from '../../../fixtures/stored-matches'
import { tagTimeout } from '@handball/store/tagging/tag-action'
import { PRO, linked } from '../../../fixtures/video-matches'
import {
    beginVideoTagging,
    endVideoTagging,
    followVideo,
} from '@handball/store/video/tag-from-video'
import {
    endMatch,
    returnToPreviousPeriod,
    toggleClock,
} from '@handball/store/tagging/run-clock'
import { idOf, stagedMatch } from '../../../fixtures/factories'

async function scouting(
    staged = linked(stagedMatch(), {
        awaitsKickOff: true,
        period2OffsetSec: undefined,
    }),
) {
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
        linked(stagedMatch({ status: 'paused', period: 2, clockSec: 2000 })),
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
