import { Moment } from '@handball/types/match/moment'
import { ClockMark, Match } from '@handball/types/match/match'
import { periodAfter, periodOf } from './periods'

/** A break follows a period that has another after it; full time follows the last. */
export type ClockPhase =
    | 'ready'
    | 'running'
    | 'paused'
    | 'break'
    | 'fulltime'
    | 'shootOut'
    | 'finished'

export interface ClockReading extends Moment {
    phase: ClockPhase
}

const endMs = (match: Match): number =>
    periodOf(match, match.period).endSec * 1000

const lastMark = (match: Match): ClockMark =>
    match.clockLog?.at(-1) ?? {
        at: 0,
        period: match.period,
        clockMs: match.clockSec * 1000,
        running: false,
    }

function clockMs(match: Match, now: number): number {
    const mark = lastMark(match)
    const elapsed = mark.running ? Math.max(0, now - mark.at) : 0
    return Math.min(mark.clockMs + elapsed, endMs(match))
}

function phaseOf(match: Match, now: number): ClockPhase {
    if (match.status === 'finished') {
        return 'finished'
    }
    if (periodOf(match, match.period).stage === 'shootOut') {
        return 'shootOut'
    }
    if (clockMs(match, now) >= endMs(match) || match.status === 'halftime') {
        return periodAfter(match, match.period) ? 'break' : 'fulltime'
    }
    if (lastMark(match).running) {
        return 'running'
    }
    return match.status === 'setup' ? 'ready' : 'paused'
}

export const readClock = (match: Match, now: number): ClockReading => ({
    period: match.period,
    clockSec: Math.floor(clockMs(match, now) / 1000),
    phase: phaseOf(match, now),
})

export const msToNextSecond = (match: Match, now: number): number =>
    1000 - (clockMs(match, now) % 1000)

/** Logs a change of the clock, kept within its period. At the period's end it stands. */
function withClockMark(
    match: Match,
    now: number,
    change: Partial<ClockMark>,
): Match {
    const wanted = {
        ...lastMark(match),
        afterTimeLeap: undefined,
        at: now,
        clockMs: clockMs(match, now),
        ...change,
    }
    const { period } = wanted
    const { startSec, endSec } = periodOf(match, period)
    const ms = Math.min(
        Math.max(wanted.clockMs, startSec * 1000),
        endSec * 1000,
    )
    const isOver = ms === endSec * 1000
    const running = wanted.running && !isOver
    const stopped = isOver && periodAfter(match, period) ? 'halftime' : 'paused'
    return {
        ...match,
        status: running ? 'live' : stopped,
        period,
        clockSec: Math.floor(ms / 1000),
        clockLog: [
            ...(match.clockLog ?? []),
            { ...wanted, clockMs: ms, running },
        ],
    }
}

/** The device's time leapt from `from` to `now`. The clock goes on from where it was. */
export const withoutTimeLeap = (
    match: Match,
    from: number,
    now: number,
): Match =>
    withClockMark(match, now, {
        clockMs: clockMs(match, from),
        afterTimeLeap: true,
    })

/**
 * Records what happened to a running clock since it was seen at `seenAt`: the
 * period ended, or the device's time was set back, which must not turn it back.
 * Every other change here expects a match that has been caught up.
 */
export function caughtUp(match: Match, seenAt: number, now: number): Match {
    const mark = lastMark(match)
    if (!mark.running) {
        return match
    }
    const endsAt = mark.at + endMs(match) - mark.clockMs
    if (Math.max(now, seenAt) >= endsAt) {
        return pauseClock(match, endsAt)
    }
    return now < seenAt ? withoutTimeLeap(match, seenAt, now) : match
}

export const startClock = (match: Match, now: number): Match =>
    withClockMark(match, now, { running: true })

export const pauseClock = (match: Match, now: number): Match =>
    withClockMark(match, now, { running: false })

export const pauseIfRunning = (match: Match, now: number): Match =>
    lastMark(match).running ? pauseClock(match, now) : match

export const setClock = (match: Match, now: number, sec: number): Match =>
    withClockMark(match, now, { clockMs: sec * 1000 })

export const nudgeClock = (match: Match, now: number, bySec: number): Match =>
    withClockMark(match, now, { clockMs: clockMs(match, now) + bySec * 1000 })

const leftAtMs = (match: Match, period: number): number | undefined =>
    match.clockLog?.filter(mark => mark.period === period).at(-1)?.clockMs

/** With `resume`, a period that was taken back goes on where it was left. */
export function toNextPeriod(
    match: Match,
    now: number,
    { running = true, resume = false } = {},
): Match {
    // Taking this back needs a mark of the period that is left, even if it never ran.
    const left = match.clockLog
        ? pauseIfRunning(match, now)
        : pauseClock(match, now)
    const period = match.period + 1
    const fromMs = resume ? leftAtMs(match, period) : undefined
    return withClockMark(left, now, { period, clockMs: fromMs ?? 0, running })
}

/** Returns to where the last period was left, with the clock stopped. */
export function toPreviousPeriod(match: Match, now: number): Match {
    const period = match.period - 1
    return withClockMark(pauseIfRunning(match, now), now, {
        period,
        clockMs: leftAtMs(match, period) ?? Infinity,
        running: false,
    })
}

export const finishMatch = (match: Match, now: number): Match => ({
    ...pauseIfRunning(match, now),
    status: 'finished',
    finishedAt: new Date(now).toISOString(),
})

export const reopenMatch = (match: Match, now: number): Match => ({
    ...pauseClock(match, now),
    // An imported match may not say when it was finished.
    finishedAt: match.finishedAt ?? new Date(0).toISOString(),
})
