import { THROW_OFF, matches } from '../../../fixtures/factories'
import {
    caughtUp,
    finishMatch,
    msToNextSecond,
    nudgeClock,
    pauseClock,
    readClock,
    reopenMatch,
    setClock,
    startClock,
    toNextPeriod,
    toPreviousPeriod,
} from '@handball/rules/match/clock'

const at = (sec: number) => THROW_OFF + sec * 1000
const ready = matches.build()
const running = startClock(ready, at(0))
const secondHalf = toNextPeriod(caughtUp(running, at(0), at(2400)), at(2400))

test('stands at zero until it is started, then follows the device time', () => {
    expect(readClock(ready, at(500))).toMatchObject({
        clockSec: 0,
        phase: 'ready',
    })
    expect(readClock(running, at(754.9))).toMatchObject({
        clockSec: 754,
        phase: 'running',
    })
    expect(msToNextSecond(running, at(754.75))).toBe(250)
})

test('pauses lose no parts of a second, and their real times are kept', () => {
    const paused = pauseClock(running, at(10.5))
    const resumed = startClock(paused, at(70))
    expect(readClock(paused, at(69))).toMatchObject({
        clockSec: 10,
        phase: 'paused',
    })
    expect(readClock(resumed, at(70.5)).clockSec).toBe(11)
    expect(resumed.clockLog?.map(mark => [mark.at, mark.running])).toEqual([
        [at(0), true],
        [at(10.5), false],
        [at(70), true],
    ])
})

test('a half that ended while the app was closed stopped at its real end', () => {
    const found = caughtUp(running, at(1700), at(90_000))
    expect(readClock(found, at(90_000))).toMatchObject({
        clockSec: 1800,
        phase: 'break',
    })
    expect(found.clockLog?.at(-1)).toMatchObject({
        at: at(1800),
        running: false,
    })
})

test('the second half runs from the half length and waits at full time', () => {
    expect(readClock(secondHalf, at(2405))).toMatchObject({
        clockSec: 1805,
        phase: 'running',
    })
    expect(readClock(secondHalf, at(9000))).toMatchObject({
        clockSec: 3600,
        phase: 'fulltime',
    })
})

describe('when the device time is set back an hour', () => {
    test('the clock goes on from where it was seen', () => {
        const found = caughtUp(running, at(600), at(-3000))
        expect(readClock(found, at(-3000))).toMatchObject({
            clockSec: 600,
            phase: 'running',
        })
        expect(readClock(found, at(-2995)).clockSec).toBe(605)
    })

    test('a half that was over stays over', () => {
        const found = caughtUp(running, at(1900), at(-1700))
        expect(readClock(found, at(-1700))).toMatchObject({
            clockSec: 1800,
            phase: 'break',
        })
    })
})

test.each([
    ['early', toNextPeriod(running, at(700)), 700, 'paused'],
    ['at half-time', secondHalf, 1800, 'break'],
    ['before the clock ever ran', toNextPeriod(ready, at(0)), 0, 'paused'],
])(
    'a second half started %s is taken back to where the first was left',
    (_, match, sec, phase) => {
        const back = toPreviousPeriod(match, at(2500))
        expect(back.period).toBe(1)
        expect(readClock(back, at(2600))).toMatchObject({
            clockSec: sec,
            phase,
        })
    },
)

test('an early finish stops the clock, and is taken back at the same time', () => {
    const finished = finishMatch(secondHalf, at(2500))
    const reopened = reopenMatch(finished, at(3000))
    expect(readClock(finished, at(3000))).toMatchObject({
        clockSec: 1900,
        phase: 'finished',
    })
    expect(readClock(reopened, at(3100))).toMatchObject({
        clockSec: 1900,
        phase: 'paused',
    })
    expect(reopened.finishedAt).toBe(finished.finishedAt)
})

test.each([
    [100, 1, 101, 'running'],
    [100, -10, 90, 'running'],
    [4, -10, 0, 'running'],
    [1795, 10, 1800, 'break'],
    [1800, -1, 1799, 'paused'],
])('at second %i, a nudge of %i gives %i, %s', (from, by, sec, phase) => {
    const nudged = nudgeClock(caughtUp(running, at(0), at(from)), at(from), by)
    expect(readClock(nudged, at(from))).toMatchObject({ clockSec: sec, phase })
})

test('setting neither starts nor stops the clock, and stays within the half', () => {
    const secAfter = (match: typeof ready, sec: number) =>
        readClock(setClock(match, at(2410), sec), at(2415)).clockSec
    expect(secAfter(ready, 600)).toBe(600)
    expect(secAfter(secondHalf, 2000)).toBe(2005)
    expect(secAfter(secondHalf, 600)).toBe(1805)
})
