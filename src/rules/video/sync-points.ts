// "Sync here". The periods keep their order in the video, whatever is synced.
import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { VideoTagging } from '@handball/types/video/video-tagging'
import { clockAt } from './video-clock'
import { END_OF_TIME, videoTimesIn } from './video-sync'
import { Period, periodOf, periodsOf } from '@handball/rules/match/periods'
import {
    SyncPoint,
    VIDEO_LIMITS,
    VideoLink,
    VideoSync,
} from '@handball/types/video/video-link'
import { kickOffName, kickOffsOf } from './kick-offs'

/** The marked period whose kick-off is on the wrong side of a point. */
function contradictedPeriod(
    match: Match,
    sync: VideoSync,
    point: SyncPoint,
): Period | undefined {
    const kickOffs = kickOffsOf(sync)
    return periodsOf(match)
        .reverse()
        .find(({ number }) =>
            number <= point.period
                ? point.videoSec < (kickOffs[number] ?? -Infinity)
                : point.videoSec > (kickOffs[number] ?? Infinity),
        )
}

/** The points that the kick-off marks put in another period than their own. */
export const straySyncPoints = (match: Match, sync: VideoSync): SyncPoint[] =>
    (sync.syncPoints ?? []).filter(point =>
        contradictedPeriod(match, sync, point),
    )

/** The earlier period that is still being played at a point's time. */
function unfinishedPeriod(
    play: MatchPlay,
    sync: VideoSync,
    point: SyncPoint,
): Period | undefined {
    const videoTimeOf = videoTimesIn(play, sync)
    return periodsOf(play.match)
        .slice(0, point.period - 1)
        .find(({ number, endSec }) => {
            const leftAtMs = play.match.clockLog
                ?.filter(mark => mark.period === number)
                .at(-1)?.clockMs
            const { videoSec = -Infinity } = videoTimeOf({
                period: number,
                clockSec:
                    leftAtMs === undefined
                        ? endSec
                        : Math.floor(leftAtMs / 1000),
                createdAt: END_OF_TIME,
            })
            return point.videoSec < videoSec
        })
}

function placeProblem(
    play: MatchPlay,
    sync: VideoSync,
    point: SyncPoint,
): string | undefined {
    const own = periodOf(play.match, point.period)
    const contradicted = contradictedPeriod(play.match, sync, point)
    if (contradicted) {
        const side = contradicted.number > own.number ? 'past' : 'before'
        return `Not synced: the video is ${side} ${kickOffName(contradicted)}. Find the action in the video, or change that mark.`
    }
    const unfinished =
        kickOffsOf(sync)[own.number] === undefined &&
        unfinishedPeriod(play, sync, point)
    return unfinished
        ? `Not synced: the video is still in the ${unfinished.name.toLowerCase()}. Mark ${kickOffName(own)} first.`
        : undefined
}

/** What was tagged from the recording has no marks: the clock in the video tells the period. */
function taggedPlaceProblem(
    match: Match,
    { clockChanges }: VideoTagging,
    point: SyncPoint,
): string | undefined {
    const { number, name } = clockAt(match, clockChanges, point.videoSec).period
    return number === point.period
        ? undefined
        : `Not synced: the video is in the ${name.toLowerCase()}.`
}

export const withoutSyncPoints = (
    link: VideoLink,
    unwanted: (SyncPoint | undefined)[],
): VideoLink => ({
    ...link,
    syncPoints: link.syncPoints?.filter(point => !unwanted.includes(point)),
})

/** It holds from that action to the next such point of its period. */
export function withSyncPoint(
    play: MatchPlay,
    link: VideoLink,
    action: MatchAction,
    videoSec: number,
): Parsed<VideoLink> {
    const { id: actionId, period, clockSec, createdAt } = action
    const point = { actionId, period, clockSec, createdAt, videoSec }
    const replaced = videoTimesIn(play, link)(action).syncPoint
    const { syncPoints: others = [] } = withoutSyncPoints(link, [replaced])
    const misplaced =
        link.tagging && action.videoSec !== undefined
            ? taggedPlaceProblem(play.match, link.tagging, point)
            : placeProblem(play, link, point)
    const problem =
        others.length < VIDEO_LIMITS.syncPoints
            ? misplaced
            : `A video holds at most ${VIDEO_LIMITS.syncPoints} corrections.`
    return problem === undefined
        ? { value: { ...link, syncPoints: [...others, point] } }
        : { problem }
}
