// How long after its half's kick-off an action happened, stoppages included.
import { MatchAction } from '@handball/types/match/action'
import { ClockMark, Match } from '@handball/types/match/match'
import { periodOf, periodsOf } from '@handball/rules/match/periods'

export type TaggedMoment = Pick<
    MatchAction,
    'period' | 'clockSec' | 'createdAt'
>

/** A throw can follow the horn. A later tap is catching up, not play. */
const AFTER_THE_HORN_MS = 120_000

/** From one mark of the clock's log to the next. */
interface Stretch extends ClockMark {
    /** Like `at`, but on a timeline that never steps back. */
    realMs: number
    lengthMs: number
    endClockMs: number
}

interface Half {
    startClockMs: number
    stretches: Stretch[]
    /** From the start of the clock that counted: false starts are left out. */
    played: Stretch[]
    kickOffMs: number
    lastRun: Stretch
}

function lengthOf(mark: ClockMark, next?: ClockMark): number {
    if (!next) {
        return Infinity
    }
    const byDevice = next.at - mark.at
    const byClock = next.clockMs - mark.clockMs
    // A user moves the clock to a whole second or by whole seconds. Any other
    // leap forward was logged because the device's time had been set back.
    const byHand =
        byDevice >= 0 &&
        (next.clockMs % 1000 === 0 || (byClock - byDevice) % 1000 === 0)
    return mark.running && next.period === mark.period && !byHand
        ? Math.max(byClock, byDevice, 0)
        : Math.max(byDevice, 0)
}

function stretchesOf(log: ClockMark[]): Stretch[] {
    let realMs = 0
    return log.map((mark, at) => {
        const lengthMs = lengthOf(mark, log[at + 1])
        const endClockMs = mark.clockMs + (mark.running ? lengthMs : 0)
        const stretch = { ...mark, realMs, lengthMs, endClockMs }
        realMs += lengthMs
        return stretch
    })
}

const zeroOf = (stretch: Stretch, startClockMs: number): number =>
    stretch.realMs - (stretch.clockMs - startClockMs)

/**
 * The clock's start, or earlier if the clock was started late and then put
 * forward: it cannot show more than the time since the kick-off.
 */
function kickOffOf(played: Stretch[], startClockMs: number): number {
    let kickOffMs = Infinity
    let lowestLater = Infinity
    for (let at = played.length - 1; at >= 0; at--) {
        const [stretch, next] = [played[at], played[at + 1]]
        if (stretch) {
            const takenBack =
                stretch.clockMs > lowestLater ||
                (next !== undefined && next.clockMs < stretch.endClockMs)
            if (at === 0 || !takenBack) {
                kickOffMs = Math.min(kickOffMs, zeroOf(stretch, startClockMs))
            }
            lowestLater = Math.min(lowestLater, stretch.clockMs)
        }
    }
    return kickOffMs
}

function halfOf(match: Match, period: number): Half | undefined {
    const startClockMs = periodOf(match, period).startSec * 1000
    const stretches = stretchesOf(match.clockLog ?? []).filter(
        stretch => stretch.period === period,
    )
    const lastRun = stretches.filter(stretch => stretch.running).at(-1)
    if (!lastRun) {
        return undefined
    }
    const reset = stretches
        .slice(0, stretches.indexOf(lastRun) + 1)
        .map(stretch => stretch.clockMs)
        .lastIndexOf(startClockMs)
    const played = stretches.slice(
        stretches.findIndex((stretch, at) => at >= reset && stretch.running),
    )
    const kickOffMs = kickOffOf(played, startClockMs)
    return { startClockMs, stretches, played, kickOffMs, lastRun }
}

/** The tap's own time, if the clock then showed the action's second. */
function tappedMs(
    match: Match,
    { stretches, lastRun }: Half,
    { clockSec, createdAt }: TaggedMoment,
): number | undefined {
    const tap = Date.parse(createdAt)
    const stretch = stretches.find(({ at, lengthMs, clockMs, running }) => {
        const since = tap - at
        return (
            since >= 0 &&
            since <= lengthMs &&
            Math.floor((clockMs + (running ? since : 0)) / 1000) === clockSec
        )
    })
    if (!stretch || (match.finishedAt && tap > Date.parse(match.finishedAt))) {
        return undefined
    }
    const realMs = stretch.realMs + tap - stretch.at
    return realMs > lastRun.realMs + lastRun.lengthMs + AFTER_THE_HORN_MS
        ? undefined
        : realMs
}

/** When the clock last ran up to a second; else, counted from the nearest mark. */
function reachedMs({ played, lastRun }: Half, clockSec: number): number {
    const wanted = clockSec * 1000
    const stretch =
        played
            .filter(
                ({ clockMs, endClockMs }) =>
                    clockMs < wanted && wanted <= endClockMs,
            )
            .at(-1) ??
        played.find(({ clockMs }) => clockMs >= wanted) ??
        lastRun
    return stretch.realMs + wanted - stretch.clockMs
}

export const playedSec = (match: Match, moment: TaggedMoment): number =>
    moment.clockSec - periodOf(match, moment.period).startSec

/** Makes a function for the seconds between a moment and its half's kick-off. */
export function realSecondsIn(match: Match): (moment: TaggedMoment) => number {
    const halves = periodsOf(match).map(({ number }) => halfOf(match, number))
    return moment => {
        const half = halves[moment.period - 1]
        if (!half) {
            return playedSec(match, moment)
        }
        const tapped = tappedMs(match, half, moment)
        return tapped === undefined
            ? Math.max(
                  (reachedMs(half, moment.clockSec) - half.kickOffMs) / 1000,
                  playedSec(match, moment),
              )
            : Math.max((tapped - half.kickOffMs) / 1000, 0)
    }
}

/** How long the clock stood still within the halves, in whole seconds. */
export function stoppedSec(match: Match): number {
    const [first = 0, second = 0] = [halfOf(match, 1), halfOf(match, 2)].map(
        half =>
            half &&
            Math.max(
                zeroOf(half.lastRun, half.startClockMs) - half.kickOffMs,
                0,
            ),
    )
    return Math.floor((first + second) / 1000)
}
