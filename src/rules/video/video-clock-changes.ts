// How a match that is tagged from its video takes a change of its clock.
import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { compareMoments } from '@handball/rules/match/moments'
import { isInShootOut } from '@handball/rules/match/drafts'
import { traitsOf } from '@handball/rules/match/actions'
import { withEveryVersion } from '@handball/rules/match/undo'
import { ClockMark, Match } from '@handball/types/match/match'
import {
    VideoClockChange,
    VideoTagging,
} from '@handball/types/video/video-tagging'
import { clockAt, momentOn } from './video-clock'
import { periodOf, periodsOf } from '@handball/rules/match/periods'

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

/** How many of the actions lie in the stoppage that begins at `fromSec` of the video. */
export function countInStoppage(
    actions: MatchAction[],
    changes: VideoClockChange[],
    fromSec: number,
): number {
    const toSec =
        changes.find(({ videoSec }) => videoSec > fromSec)?.videoSec ?? Infinity
    return actions.filter(
        ({ deleted, videoSec = 0 }) =>
            !deleted && videoSec > fromSec && videoSec < toSec,
    ).length
}

/** A time-out that is taken back takes its stop along, if that held up play that was already tagged. */
function withoutUndoneStop(
    actions: MatchAction[],
    changes: VideoClockChange[],
    now: number,
): VideoClockChange[] {
    const changedAt = new Date(now).toISOString()
    const timeout = actions.find(
        action =>
            action.deleted &&
            action.changedAt === changedAt &&
            traitsOf(action).stopsClock,
    )
    return timeout?.videoSec !== undefined &&
        countInStoppage(
            actions.slice(0, actions.indexOf(timeout)),
            changes,
            timeout.videoSec,
        ) > 0
        ? changes.filter(
              ({ videoSec, running, setTo }) =>
                  videoSec !== timeout.videoSec || running || setTo,
          )
        : changes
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
            : withoutUndoneStop(changed.actions, tagging.clockChanges, now)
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
    // A change of the clock may put the furthest point at another time.
    const reached = clockChanges === tagging.clockChanges ? [stored] : []
    const { period, clockSec } = [
        ...reached,
        ...actions.filter(action => !action.deleted),
    ].reduce<Moment>(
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
