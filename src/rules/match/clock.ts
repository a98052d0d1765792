import { ClockMark, Match, Period } from '@handball/types/match/match'

export type ClockPhase =
    'ready' | 'running' | 'paused' | 'halftime' | 'fulltime' | 'finished'

export interface ClockReading {
    sec: number
    phase: ClockPhase
}

/** The clock is cumulative: the second half starts where the first ends. */
export const periodStartSec = (match: Match, period: Period): number =>
    (period - 1) * match.halfLengthSec

export const periodEndSec = (match: Match, period: Period): number =>
    period * match.halfLengthSec

const endMs = (match: Match): number => periodEndSec(match, match.period) * 1000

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
    if (clockMs(match, now) >= endMs(match) || match.status === 'halftime') {
        return match.period === 1 ? 'halftime' : 'fulltime'
    }
    if (lastMark(match).running) {
        return 'running'
    }
    return match.status === 'setup' ? 'ready' : 'paused'
}

export const readClock = (match: Match, now: number): ClockReading => ({
    sec: Math.floor(clockMs(match, now) / 1000),
    phase: phaseOf(match, now),
})

export const msToNextSecond = (match: Match, now: number): number =>
    1000 - (clockMs(match, now) % 1000)

/** Puts the clock at a time within `period`. At the half's end it stands. */
function withClockMark(match: Match, wanted: ClockMark): Match {
    const { period } = wanted
    const end = periodEndSec(match, period) * 1000
    const start = periodStartSec(match, period) * 1000
    const ms = Math.min(Math.max(wanted.clockMs, start), end)
    const running = wanted.running && ms < end
    const stopped = period === 1 && ms === end ? 'halftime' : 'paused'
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

const withClockAt = (
    match: Match,
    now: number,
    to: Partial<ClockMark>,
): Match =>
    withClockMark(match, {
        ...lastMark(match),
        at: now,
        clockMs: clockMs(match, now),
        ...to,
    })

/**
 * Records what happened to a running clock since it was seen at `seenAt`: the
 * half ended, or the device's time was set back, which must not turn it back.
 * Every other step here expects a match that has been caught up.
 */
export function caughtUp(match: Match, seenAt: number, now: number): Match {
    const mark = lastMark(match)
    if (!mark.running) {
        return match
    }
    const endsAt = mark.at + endMs(match) - mark.clockMs
    if (Math.max(now, seenAt) >= endsAt) {
        return withClockAt(match, endsAt, { running: false })
    }
    return now < seenAt
        ? withClockAt(match, now, { clockMs: clockMs(match, seenAt) })
        : match
}

export const startClock = (match: Match, now: number): Match =>
    withClockAt(match, now, { running: true })

export const pauseClock = (match: Match, now: number): Match =>
    withClockAt(match, now, { running: false })

export const setClock = (match: Match, now: number, sec: number): Match =>
    withClockAt(match, now, { clockMs: sec * 1000 })

export const nudgeClock = (match: Match, now: number, bySec: number): Match =>
    withClockAt(match, now, { clockMs: clockMs(match, now) + bySec * 1000 })

const withClockStopped = (match: Match, now: number): Match =>
    lastMark(match).running ? pauseClock(match, now) : match

const leftAtMs = (match: Match, period: Period): number | undefined =>
    match.clockLog?.filter(mark => mark.period === period).at(-1)?.clockMs

/** With `resume`, a second half that was taken back goes on where it was left. */
export function startSecondHalf(
    match: Match,
    now: number,
    resume = false,
): Match {
    // Taking this back needs a mark of the first half, even if it never ran.
    const left = match.clockLog
        ? withClockStopped(match, now)
        : pauseClock(match, now)
    const fromMs = resume ? leftAtMs(match, 2) : undefined
    return withClockAt(left, now, {
        period: 2,
        clockMs: fromMs ?? 0,
        running: true,
    })
}

/** Returns to where the first half was left, with the clock stopped. */
export function backToFirstHalf(match: Match, now: number): Match {
    return withClockAt(withClockStopped(match, now), now, {
        period: 1,
        clockMs: leftAtMs(match, 1) ?? match.halfLengthSec * 1000,
        running: false,
    })
}

export const finishMatch = (match: Match, now: number): Match => ({
    ...withClockStopped(match, now),
    status: 'finished',
    finishedAt: new Date(now).toISOString(),
})

export const reopenMatch = (match: Match, now: number): Match => ({
    ...pauseClock(match, now),
    finishedAt: undefined,
})
