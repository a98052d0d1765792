import fc from 'fast-check'
import { filmed } from '../../../fixtures/filmed-match'
import { stoppedSec } from '@handball/rules/video/real-time'
import { shortMatch, videoSecsOf } from '../../../fixtures/video-matches'
const seconds = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map(ms => ms / 1000)

// prettier-ignore
const STARTS = {
    onTime: s => s.kickOff().start(),
    falseStart: (s, sec) => s.start().wait(sec / 10).pause().wait(600).kickOff().start(),
    falseStartThatIsReset: (s, sec) => s.start().wait(sec * 9).pause().set(0).wait(80).kickOff().start(),
    lateAndMadeUp: s => s.kickOff().wait(10).start().wait(20).tag().nudge(10),
    joinedLate: s => s.kickOff().wait(120).start().wait(30).set(s.clockSec() + 120),
}
// prettier-ignore
const SLIPS_IN_A_STOPPAGE = {
    none: s => s,
    startedForAMoment: (s, sec) => s.start().wait(sec).pause().nudge(-sec),
    mistypedAhead: (s, sec) => s.nudge(300).wait(sec).nudge(-300),
    mistypedBehind: (s, sec) => s.nudge(-20).wait(sec).nudge(20),
}
// prettier-ignore
const ENDS = {
    early: s => s.pause(),
    atTheHorn: s => s.wait(1800),
    setToTheEnd: s => s.pause().set(Infinity),
}

test('through stoppages and slips, every action is within a second of its moment', () => {
    const oneOf = table => fc.constantFrom(...Object.keys(table))
    const slipSec = seconds(1, 9)
    const passage = fc.record({
        before: seconds(12, 60),
        after: seconds(12, 60),
        stands: seconds(1, 60),
        // The clock was stopped this late, and is then put right.
        lateSec: fc.constantFrom(0, 0, 1, 10),
        inserted: fc.boolean(),
        slip: oneOf(SLIPS_IN_A_STOPPAGE),
        slipSec,
    })
    const period = fc.record({
        start: oneOf(STARTS),
        slipSec,
        passages: fc.array(passage, { minLength: 1, maxLength: 9 }),
        end: oneOf(ENDS),
    })
    fc.assert(
        fc.property(
            fc.array(period, { minLength: 1, maxLength: 3 }),
            periods => {
                const scene = filmed({ periodCount: periods.length })
                periods.forEach(({ start, passages, end, ...slip }, at) => {
                    if (at > 0) {
                        scene.next({ running: false })
                    }
                    STARTS[start](scene, slip.slipSec)
                    for (const one of passages) {
                        scene.wait(one.before)
                        one.inserted ? scene.tagLater() : scene.tag()
                        scene.wait(one.after).wait(one.lateSec).pause()
                        scene.wait(one.stands).tag().nudge(-one.lateSec)
                        SLIPS_IN_A_STOPPAGE[one.slip](scene, one.slipSec)
                        scene.wait(one.stands).tag().wait(1).start()
                    }
                    ENDS[end](scene.wait(1)).wait(600)
                })
                expect(scene.finish().worstError()).toBeLessThan(1)
            },
        ),
        { seed: 5, numRuns: 300 },
    )
})

test('a start that is paused at once is not the kick-off', () => {
    const scene = filmed().start().wait(2).pause().wait(600).start()
    const { staged } = scene.wait(298).tag()
    const link = { ...staged.matchLog.videoLink, offsetSec: 120 }
    expect(videoSecsOf(staged, link)).toEqual([420])
})

test.each([1800, 1770])(
    'setting the clock from 24:57 to %i s moves no earlier action',
    sec => {
        const scene = filmed().wait(120).kickOff().start().wait(300).tag()
        scene
            .pause()
            .wait(62)
            .start()
            .wait(1197)
            .pause()
            .set(sec)
            .start()
            .wait(60)
        expect(videoSecsOf(scene.staged)).toEqual([420])
    },
)

// prettier-ignore
const MISHAPS = {
    'a stoppage after a quarter of a minute': s => s.start().wait(15).pause().tag().wait(90).start().wait(3).pause().wait(20).start().wait(30).tag(),
    'arriving ten minutes late': s => s.wait(600).set(600).start().wait(30).tag().wait(30).tagLater(),
    'a missed time-out': s => s.start().wait(100).tag().wait(260).set(300).wait(20).tag().wait(9).tagLater(),
    'a mistyped time': s => s.start().wait(300).set(1500).wait(40).tag().set(340).wait(20).tag().wait(9).tagLater(),
    'a clock set to 00:00 by mistake': s => s.start().wait(300).pause().wait(60).start().wait(100).tag().set(0).wait(5).set(405).wait(20).tag(),
    'a late restart': s => s.start().wait(300).pause().wait(70).start().wait(5).nudge(10).wait(20).tag().wait(9).tagLater(),
    'a throw after the horn': s => s.start().wait(300).pause().wait(60).start().wait(1530).tag().wait(600).next().kickOff().wait(5).tag(),
    'a half taken back': s => s.start().wait(900).next().wait(6).back().wait(4).start().wait(60).tag().wait(1500).next().kickOff().wait(30).tag().wait(9).tagLater(),
    'a match finished by mistake': s => s.start().wait(300).finish().wait(20).reopen().wait(20).tag().start().wait(30).tag(),
    'the device set back an hour': s => s.start().wait(100.3).tag().moveDeviceTime(-3600).wait(50).pause().wait(40).tag().start().wait(9).tagLater(),
    'the device set back a little': s => s.start().wait(100).pause().wait(50).start().wait(100.3).moveDeviceTime(-30).wait(50).tag().wait(9).tagLater(),
    'the device set forward an hour': s => s.start().wait(100).pause().wait(50).start().wait(100).moveDeviceTime(3600).wait(50).tag().wait(9).tagLater(),
}

test.each(Object.entries(MISHAPS))('times survive %s', (_, play) => {
    expect(play(filmed()).worstError()).toBeLessThan(1)
})

test('an action added at 30:00 during the break is at the horn', () => {
    const scene = filmed().start().wait(300).pause().wait(60).start()
    expect(videoSecsOf(scene.wait(1500).wait(400).tag().staged)).toEqual([1860])
})

test("an edited time overrules the tap's", () => {
    const scene = filmed().start().wait(300).pause().wait(60)
    scene.tag({ clockSec: 280 }).tag({ clockSec: 320 }).start().wait(60)
    expect(videoSecsOf(scene.staged)).toEqual([280, 380])
})

test('stoppages count within the halves, and only in an uncut video', () => {
    const scene = filmed().start().wait(300).pause().wait(60).start()
    scene.wait(40).tag().wait(2400).next().wait(60).pause().wait(30)
    const { staged } = scene.start().wait(10).finish()
    expect(stoppedSec(staged.matchLog.match)).toBe(90)
    expect(stoppedSec(shortMatch().matchLog.match)).toBe(0)
    expect(videoSecsOf(staged)).toEqual([400])
    const cut = { ...staged.matchLog.videoLink, runsThroughStoppages: false }
    expect(videoSecsOf(staged, cut)).toEqual([340])
})
