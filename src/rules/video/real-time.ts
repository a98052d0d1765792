// How long after its period's kick-off an action happened, stoppages included.
import { LoggedAt } from '@handball/types/match/moment'
import { periodsOf } from '@handball/rules/match/periods'
import { ClockMark, Match } from '@handball/types/match/match'

/**
 * A start or a setting of the clock counts only if the clock then runs this
 * long, over time that is not played again. Anything less was a slip.
 */
const SHORTEST_RUN_MS = 10_000
/** A clock that is put forward by up to this much was started late. */
const LATEST_START_MS = 60_000
/** A throw can follow the horn. A later tap is catching up, not play. */
const AFTER_THE_HORN_MS = 120_000

/** From one mark of the clock's log to the next. */
interface Stretch extends ClockMark {
    /** Like `at`, but on a timeline that never leaps. */
    realMs: number
    lengthMs: number
    endClockMs: number
}

interface PeriodLog {
    startClockMs: number
    stretches: Stretch[]
    /** The stretches that count. */
    runs: Stretch[]
    lastRunning: Stretch
}

function lengthOf(mark: ClockMark, next?: ClockMark): number {
    if (!next) {
        return Infinity
    }
    const byDevice = next.at - mark.at
    const byClock = next.clockMs - mark.clockMs
    // A user moves the clock to a whole second or by whole seconds. Any other
    // difference was logged because the device's time had leapt.
    const byHand =
        !next.afterTimeLeap &&
        byDevice >= 0 &&
        (next.clockMs % 1000 === 0 || (byClock - byDevice) % 1000 === 0)
    const leapt = mark.running && next.period === mark.period && !byHand
    return Math.max(leapt ? byClock : byDevice, 0)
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

function runsIn(stretches: Stretch[], shortestMs: number): Stretch[] {
    const latestFirst: Stretch[] = []
    for (const stretch of [...stretches].reverse()) {
        const playedAgainFrom = latestFirst.at(-1)?.clockMs ?? Infinity
        const endMs = Math.min(stretch.endClockMs, playedAgainFrom)
        if (endMs - stretch.clockMs >= shortestMs) {
            latestFirst.push(stretch)
        }
    }
    return latestFirst.reverse()
}

/** By period, for those in which the clock ran. */
function periodLogsOf(
    match: Match,
    shortestRunMs: number,
): Map<number, PeriodLog> {
    const all = stretchesOf(match.clockLog ?? [])
    const logs = new Map<number, PeriodLog>()
    for (const { number, startSec } of periodsOf(match)) {
        const stretches = all.filter(({ period }) => period === number)
        const runs = runsIn(stretches, shortestRunMs)
        const lastRunning = stretches.filter(({ running }) => running).at(-1)
        if (lastRunning && runs.length > 0) {
            const startClockMs = startSec * 1000
            logs.set(number, { startClockMs, stretches, runs, lastRunning })
        }
    }
    return logs
}

/** When the kick-off was, had the clock never stood before this stretch. */
const zeroOf = ({ startClockMs }: PeriodLog, stretch: Stretch): number =>
    stretch.realMs - (stretch.clockMs - startClockMs)

/** The clock cannot show more than the time since the kick-off. */
const kickOffSeenBy = (log: PeriodLog, clockMs: number): number =>
    log.runs.reduce(
        (earliest, run, at) =>
            at === 0 || run.clockMs < clockMs
                ? Math.min(earliest, zeroOf(log, run))
                : earliest,
        Infinity,
    )

/** But for a late start, nothing done to the clock later moves an action. */
function kickOffFor(log: PeriodLog, clockSec: number): number {
    const soFar = kickOffSeenBy(log, (clockSec + 1) * 1000)
    const inTheEnd = kickOffSeenBy(log, Infinity)
    return soFar - inTheEnd <= LATEST_START_MS ? inTheEnd : soFar
}

/** The tap's own time, if the clock then showed the action's second. */
function tappedMs(
    match: Match,
    { stretches, lastRunning }: PeriodLog,
    { clockSec, createdAt }: LoggedAt,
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
    const afterFinish =
        match.status === 'finished' && tap > Date.parse(match.finishedAt ?? '')
    if (!stretch || afterFinish) {
        return undefined
    }
    const realMs = stretch.realMs + tap - stretch.at
    const hornMs = lastRunning.realMs + lastRunning.lengthMs
    return realMs > hornMs + AFTER_THE_HORN_MS ? undefined : realMs
}

/** When the clock last ran up to a second; else, counted from the nearest mark. */
function reachedMs(
    { stretches, runs, lastRunning }: PeriodLog,
    clockSec: number,
): number {
    const wanted = clockSec * 1000
    const reaches = ({ clockMs, endClockMs }: Stretch): boolean =>
        clockMs < wanted && wanted <= endClockMs
    const played = stretches.slice(stretches.findIndex(one => one === runs[0]))
    const stretch =
        played.filter(reaches).at(-1) ??
        played.find(({ clockMs }) => clockMs >= wanted) ??
        lastRunning
    return stretch.realMs + wanted - stretch.clockMs
}

export interface RealTime {
    /** Since the period's kick-off. */
    sec: number
    /** It was logged during play, and its time was not changed since. */
    tappedLive: boolean
}

/** The function gives nothing for a period in which the clock did not run. */
export function realTimesIn(
    match: Match,
): (moment: LoggedAt) => RealTime | undefined {
    const logs = periodLogsOf(match, SHORTEST_RUN_MS)
    return moment => {
        const log = logs.get(moment.period)
        if (!log) {
            return undefined
        }
        const tapped = tappedMs(match, log, moment)
        const realMs = tapped ?? reachedMs(log, moment.clockSec)
        // A tap on a clock that was then put back had not been played up to.
        const playedMs =
            Math.min(
                moment.clockSec * 1000,
                log.runs.find(run => run.realMs >= realMs)?.clockMs ?? Infinity,
            ) - log.startClockMs
        const sinceMs = realMs - kickOffFor(log, moment.clockSec)
        return {
            sec: Math.max(sinceMs, playedMs) / 1000,
            tappedLive: tapped !== undefined,
        }
    }
}

/** How long the clock stood still within the periods, in whole seconds. */
export function stoppedSec(match: Match): number {
    let ms = 0
    for (const log of periodLogsOf(match, 1).values()) {
        const lateMs =
            zeroOf(log, log.lastRunning) - kickOffSeenBy(log, Infinity)
        ms += Math.max(lateMs, 0)
    }
    return Math.floor(ms / 1000)
}
