// The match clock of a match that is tagged from its video: a function of the player's position.
import { MatchLog } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { compareMoments } from '@handball/rules/match/moments'
import { isInShootOut } from '@handball/rules/match/drafts'
import { readClock } from '@handball/rules/match/clock'
import { withEveryVersion } from '@handball/rules/match/undo'
import { ClockMark, Match } from '@handball/types/match/match'
import { Period, periodOf, periodsOf } from '@handball/rules/match/periods'
import {
    VideoClockChange,
    VideoTagging,
} from '@handball/types/video/video-tagging'

interface VideoClock {
    period: Period
    playedSec: number
    running: boolean
}

function clockAt(
    match: Match,
    changes: VideoClockChange[],
    videoSec: number,
): VideoClock {
    const periods = periodsOf(match)
    const clock = { period: periodOf(match, 1), playedSec: 0, running: false }
    let sinceSec = 0
    const runTo = (sec: number): void => {
        const lengthSec = clock.period.endSec - clock.period.startSec
        clock.playedSec = Math.min(
            clock.playedSec + (clock.running ? sec - sinceSec : 0),
            lengthSec,
        )
        clock.running &&= clock.playedSec < lengthSec
        sinceSec = sec
    }
    for (const change of changes.filter(one => one.videoSec <= videoSec)) {
        runTo(change.videoSec)
        clock.running = change.running
        if (change.setTo) {
            clock.period = periods[change.setTo.period - 1] ?? clock.period
            clock.playedSec = change.setTo.playedSec
        }
    }
    runTo(videoSec)
    return clock
}

const clockMsOf = ({ period, playedSec }: VideoClock): number =>
    Math.round((period.startSec + playedSec) * 1000)

const momentOn = (clock: VideoClock): Moment => ({
    period: clock.period.number,
    clockSec: Math.floor(clockMsOf(clock) / 1000),
})

/** The clock starts out where it stands. */
export function firstClockChange(match: Match, now: number): VideoClockChange {
    const { period, clockSec } = readClock(match, now)
    const playedSec = clockSec - periodOf(match, period).startSec
    return { videoSec: 0, running: false, setTo: { period, playedSec } }
}

/** The match as if the video's position were `now`, so that the ordinary clock rules apply to it. */
export function matchInVideo(
    match: Match,
    { clockChanges, positionSec }: VideoTagging,
    now: number,
): Match {
    const clock = clockAt(match, clockChanges, positionSec)
    const { running } = clock
    const clockMs = clockMsOf(clock)
    const stopped = clockMs === 0 ? 'setup' : 'paused'
    return {
        ...match,
        ...momentOn(clock),
        status: running ? 'live' : stopped,
        clockLog: [{ at: now, period: clock.period.number, clockMs, running }],
    }
}

/** What a clock rule did between the marks `from` and `to`, entered at the video's position. */
function withClockChange(
    match: Match,
    { clockChanges, positionSec }: VideoTagging,
    from: ClockMark,
    to: ClockMark,
): VideoClockChange[] {
    const { period, running, clockMs } = to
    const startOf = (number: number): number =>
        clockChanges.findIndex(({ setTo }) => setTo?.period === number)
    if (period < from.period) {
        const kept = clockChanges.slice(0, startOf(from.period))
        return kept.length > 0
            ? kept
            : [{ videoSec: 0, running: false, setTo: { period, playedSec: 0 } }]
    }
    const isSet = period !== from.period || clockMs !== from.clockMs
    const playedSec = clockMs / 1000 - periodOf(match, period).startSec
    const earlier = clockChanges.filter(
        change => change.videoSec <= positionSec,
    )
    // A period that is started again, earlier in the video, loses its old start.
    const laterFrom = Math.max(
        earlier.length,
        period > from.period ? startOf(period) + 1 : 0,
    )
    return [
        ...earlier,
        {
            videoSec: positionSec,
            running,
            setTo: isSet ? { period, playedSec } : undefined,
        },
        ...clockChanges.slice(laterFrom),
    ]
}

/** What was tagged from the video follows a clock that is changed before it, unless its time was corrected by hand. */
function retimed(
    matchLog: MatchLog,
    before: Match,
    [oldChanges, newChanges]: [VideoClockChange[], VideoClockChange[]],
    now: number,
): MatchLog {
    const { match } = matchLog
    const newMoment = (
        logged: Moment & { videoSec?: number },
    ): Moment | undefined => {
        if (logged.videoSec === undefined) {
            return undefined
        }
        const old = momentOn(clockAt(before, oldChanges, logged.videoSec))
        const next = momentOn(clockAt(match, newChanges, logged.videoSec))
        const follows =
            compareMoments(logged, old) === 0 && compareMoments(old, next) !== 0
        return follows &&
            !isInShootOut(before, old) &&
            !isInShootOut(match, next)
            ? next
            : undefined
    }
    const keeperChanges = match.keeperChanges.map(change => ({
        ...change,
        ...newMoment(change),
    }))
    const next = { ...matchLog, match: { ...match, keeperChanges } }
    const changedAt = new Date(now).toISOString()
    return matchLog.actions.some(newMoment)
        ? withEveryVersion(next, action => {
              const moment = newMoment(action)
              return moment ? { ...action, ...moment, changedAt } : action
          })
        : next
}

interface Before {
    stored: Match
    /** From `matchInVideo`. */
    inVideo: Match
    tagging: VideoTagging
}

/** Turns a change of the match in the video into one of the stored match, whose clock stands at the furthest point reached. */
export function settledInVideo(
    { stored, inVideo, tagging }: Before,
    changed: MatchLog,
    now: number,
): MatchLog {
    const [from, to] = [
        inVideo.clockLog?.at(-1),
        changed.match.clockLog?.at(-1),
    ]
    const isFinished = changed.match.status === 'finished'
    const clockChanges =
        from && to && to !== from && !isFinished
            ? withClockChange(changed.match, tagging, from, to)
            : tagging.clockChanges
    const matchLog =
        clockChanges === tagging.clockChanges
            ? changed
            : retimed(
                  changed,
                  stored,
                  [tagging.clockChanges, clockChanges],
                  now,
              )
    const { match, actions, videoLink } = matchLog

    const furthestSec = Math.max(
        tagging.positionSec,
        clockChanges.at(-1)?.videoSec ?? 0,
    )
    const { period, clockSec } = actions
        .filter(action => !action.deleted)
        .reduce<Moment>(
            (latest, action) =>
                compareMoments(action, latest) > 0 ? action : latest,
            momentOn(clockAt(match, clockChanges, furthestSec)),
        )
    // What was logged live keeps its starts and stops, which give it its times in the video.
    const liveMarks = stored.clockLog?.slice(
        0,
        stored.clockLog.findLastIndex(mark => mark.running) + 2,
    )
    const stopped = clockSec === 0 ? 'setup' : 'paused'
    return {
        ...matchLog,
        match: {
            ...match,
            period,
            clockSec,
            status: isFinished ? 'finished' : stopped,
            clockLog: liveMarks && [
                ...liveMarks.filter(
                    mark => mark.period <= periodsOf(match).length,
                ),
                { at: now, period, clockMs: clockSec * 1000, running: false },
            ],
        },
        videoLink: videoLink && {
            ...videoLink,
            tagging: videoLink.tagging && { ...tagging, clockChanges },
        },
    }
}
