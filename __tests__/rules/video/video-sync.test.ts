import fc from 'fast-check'
import { stoppedSec } from '@handball/rules/video/real-time'
import { THROW_OFF, addAction, stagedMatch } from '../../../fixtures/factories'
import {
    caughtUp,
    finishMatch,
    nudgeClock,
    pauseClock,
    readClock,
    setClock,
    startClock,
    toNextPeriod,
    toPreviousPeriod,
} from '@handball/rules/match/clock'
import { linked, shortMatch } from '../../../fixtures/video-matches'
import {
    syncedActionsOf,
    withKickOffs,
    withSyncPoint,
} from '@handball/rules/video/video-sync'

const timesOf = ({ matchLog }, link = matchLog.videoLink) =>
    syncedActionsOf(matchLog.match, matchLog.actions, link).map(
        syncedAction => syncedAction.videoSec,
    )

/** A stat-taker at work, and a camera that has run since the kick-off. */
function filmed() {
    const staged = linked(stagedMatch(), {
        offsetSec: 0,
        runsThroughStoppages: true,
    })
    const { matchLog } = staged
    const truth = new Map<string, number>()
    let filmMs = 0
    let now = THROW_OFF
    const step =
        change =>
        (...values) => {
            matchLog.match = change(matchLog.match, now, ...values)
            return scene
        }
    const scene = {
        staged,
        start: step(startClock),
        pause: step(pauseClock),
        nudge: step(nudgeClock),
        set: step(setClock),
        back: step(toPreviousPeriod),
        finish: step(finishMatch),
        secondHalf() {
            matchLog.videoLink.period2OffsetSec = filmMs / 1000
            return step(toNextPeriod)()
        },
        wait(sec: number) {
            const seenAt = now
            filmMs += Math.round(sec * 1000)
            now += Math.round(sec * 1000)
            matchLog.match = caughtUp(matchLog.match, seenAt, now)
            return scene
        },
        setDeviceBack(sec: number) {
            const seenAt = now
            now -= sec * 1000
            matchLog.match = caughtUp(matchLog.match, seenAt, now)
            return scene
        },
        tag(fields = {}) {
            const { id } = addAction(staged, 'home', 7, {
                type: 'foul',
                period: matchLog.match.period,
                clockSec: readClock(matchLog.match, now).clockSec,
                createdAt: new Date(now).toISOString(),
                ...fields,
            })
            truth.set(id, filmMs / 1000)
            return scene
        },
        /** As if it had been added in the editor the next day. */
        tagLater: () =>
            scene.tag({ createdAt: new Date(now + 864e5).toISOString() }),
        worstError: () =>
            Math.max(
                ...syncedActionsOf(
                    matchLog.match,
                    matchLog.actions,
                    matchLog.videoLink,
                ).map(syncedAction =>
                    Math.abs(
                        syncedAction.videoSec -
                            truth.get(syncedAction.action.id),
                    ),
                ),
            ),
    }
    return scene
}

test("an action is at its half's offset plus the time played", () => {
    expect(timesOf(linked(shortMatch()))).toEqual([420, 424, 720, 2760])
})

test('a half with no kick-off mark has no times', () => {
    const staged = linked(shortMatch(), { period2OffsetSec: undefined })
    expect(timesOf(staged)).toEqual([420, 424, 720, undefined])
    const link = withKickOffs(staged.matchLog.videoLink, { 2: 100 }).value
    expect(timesOf(staged, link)).toEqual([
        undefined,
        undefined,
        undefined,
        160,
    ])
})

test('the second half cannot start before the first', () => {
    const { videoLink } = linked(shortMatch()).matchLog
    expect(withKickOffs(videoLink, { 1: 120, 2: 60 }).problem).toMatch(/2:00/)
})

test('with stoppages and corrections, every action is within a second of its moment', () => {
    const seconds = (min, max) =>
        fc.integer({ min: min * 1000, max: max * 1000 }).map(ms => ms / 1000)
    const passage = fc.record({
        before: seconds(12, 90),
        after: seconds(12, 90),
        stands: seconds(1, 60),
        // The clock was stopped this late, and is then put right.
        lateSec: fc.constantFrom(0, 0, 1, 10),
        inserted: fc.boolean(),
    })
    const half = fc.array(passage, { minLength: 3, maxLength: 9 })
    fc.assert(
        fc.property(half, half, (first, second) => {
            const scene = filmed().start()
            for (const passages of [first, second]) {
                for (const one of passages) {
                    scene.wait(one.before)
                    one.inserted ? scene.tagLater() : scene.tag()
                    scene.wait(one.after).wait(one.lateSec).pause()
                    scene.wait(one.stands).tag().nudge(-one.lateSec)
                    scene.wait(one.stands).tag().wait(1).start()
                }
                scene.wait(1).pause().wait(600)
                passages === first ? scene.secondHalf() : scene.finish()
            }
            expect(scene.worstError()).toBeLessThan(1)
        }),
        { seed: 5, numRuns: 200 },
    )
})

// prettier-ignore
const MISHAPS = {
    'a late start that is made up': s => s.wait(10).start().wait(20).tag().nudge(10).wait(60).tagLater().pause().wait(30).start().wait(5).tag(),
    'arriving ten minutes late': s => s.wait(600).set(600).start().wait(30).tag().wait(30).tagLater(),
    'a false start': s => s.wait(-90).start().wait(8).pause().set(0).wait(82).start().wait(30).tag().wait(9).tagLater(),
    'a missed time-out': s => s.start().wait(100).tag().wait(260).set(300).wait(20).tag().wait(9).tagLater(),
    'a mistyped time': s => s.start().wait(300).set(1500).wait(4).set(304).wait(20).tag().wait(9).tagLater(),
    'a late restart': s => s.start().wait(300).pause().wait(70).start().wait(5).nudge(10).wait(20).tag().wait(9).tagLater(),
    'a throw after the horn': s => s.start().wait(300).pause().wait(60).start().wait(1530).tag().wait(600).secondHalf().wait(5).tag(),
    'a half taken back': s => s.start().wait(900).secondHalf().wait(6).back().wait(4).start().wait(60).tag().wait(1500).secondHalf().wait(30).tag().wait(9).tagLater(),
    'the device set back an hour': s => s.start().wait(100.3).tag().setDeviceBack(3600).wait(50).pause().wait(40).tag().start().wait(9).tagLater(),
    'the device set back a little': s => s.start().wait(100).pause().wait(50).start().wait(100.3).setDeviceBack(30.25).wait(50).tag().wait(9).tagLater(),
}

test.each(Object.entries(MISHAPS))('times survive %s', (_, play) => {
    expect(play(filmed()).worstError()).toBeLessThan(1)
})

test('an action added at 30:00 during the break is at the horn', () => {
    const scene = filmed().start().wait(300).pause().wait(60).start()
    expect(timesOf(scene.wait(1500).wait(400).tag().staged)).toEqual([1860])
})

test("an edited time overrules the tap's", () => {
    const scene = filmed().start().wait(300).pause().wait(60)
    scene.tag({ clockSec: 280 }).tag({ clockSec: 320 }).start().wait(60)
    expect(timesOf(scene.staged)).toEqual([280, 380])
})

test('stoppages count within the halves, and only in an uncut video', () => {
    const scene = filmed().start().wait(300).pause().wait(60).start()
    scene.wait(40).tag().wait(2400).secondHalf().wait(60).pause().wait(30)
    const { staged } = scene.start().wait(10).finish()
    expect(stoppedSec(staged.matchLog.match)).toBe(90)
    expect(stoppedSec(shortMatch().matchLog.match)).toBe(0)
    expect(timesOf(staged)).toEqual([400])
    const cut = { ...staged.matchLog.videoLink, runsThroughStoppages: false }
    expect(timesOf(staged, cut)).toEqual([340])
})

test('"Sync here" moves that action and the rest of its half', () => {
    const staged = linked(shortMatch())
    const [, second, third] = staged.matchLog.actions
    let link = withSyncPoint(staged.matchLog.videoLink, second, 500).value
    expect(timesOf(staged, link)).toEqual([420, 500, 796, 2760])
    link = withSyncPoint(link, third, 900).value
    link = withSyncPoint(link, second, 450).value
    expect(timesOf(staged, link)).toEqual([420, 450, 900, 2760])
    expect(link.syncPoints).toHaveLength(2)
})

test('"Sync here" leaves an earlier action of the same second alone', () => {
    const staged = linked(shortMatch())
    const throwAfterFoul = addAction(staged, 'home', 7, {
        type: 'sevenMeterGoal',
        clockSec: 600,
        createdAt: new Date(THROW_OFF + 640_000).toISOString(),
    })
    const link = withSyncPoint(
        staged.matchLog.videoLink,
        throwAfterFoul,
        760,
    ).value
    expect(timesOf(staged, link)).toEqual([420, 424, 720, 760, 2760])
})
