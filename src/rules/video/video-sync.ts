import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { inMatchOrder } from '@handball/rules/match/moments'
import { isShootOutThrow } from '@handball/rules/match/actions'
import { kickOffsOf } from './kick-offs'
import { LoggedAt, Moment } from '@handball/types/match/moment'
import { Period, periodsOf } from '@handball/rules/match/periods'
import { RealTime, realTimesIn } from './real-time'
import { SyncPoint, VideoSync } from '@handball/types/video/video-link'

/** A throw that was logged this long after the first was added afterwards. */
const LONGEST_SHOOT_OUT_SEC = 1800

/** The `createdAt` of a moment that nobody tapped. */
export const END_OF_TIME = '9999-01-01T00:00:00Z'

export interface VideoTime {
    /** Unknown until the kick-off of the action's period is marked. */
    videoSec: number | undefined
    /** It comes from tagging the recording, and needs no marks. */
    fromRecording?: boolean
    /** The "Sync here" that was made on this very action. */
    syncPoint?: SyncPoint
}

export interface SyncedAction extends VideoTime {
    action: MatchAction
}

/** An action, or a time at which there may be none. */
type Timed = LoggedAt & Partial<Pick<MatchAction, 'id' | 'videoSec'>>

/** Makes a function for the video's seconds between a moment and its period's kick-off. */
function elapsedIn(
    match: Match,
    ordered: MatchAction[],
    { runsThroughStoppages }: VideoSync,
): (moment: LoggedAt) => RealTime & { tapMs: number } {
    const periods = periodsOf(match)
    const realTimeOf = realTimesIn(match)
    const throwsMs = ordered
        .filter(isShootOutThrow)
        .map(({ createdAt }) => Date.parse(createdAt))
    const [firstThrowMs = 0] = throwsMs
    const lastThrowMs =
        throwsMs
            .filter(ms => ms - firstThrowMs <= LONGEST_SHOOT_OUT_SEC * 1000)
            .at(-1) ?? 0
    return moment => {
        const tapMs = Date.parse(moment.createdAt)
        const { stage, startSec = 0 } = periods[moment.period - 1] ?? {}
        if (stage === 'shootOut') {
            // It has no clock, so only the taps tell its throws apart.
            const sec = (Math.min(tapMs, lastThrowMs) - firstThrowMs) / 1000
            return { sec, tapMs, tappedLive: false }
        }
        const real = realTimeOf(moment)
        const sec =
            real && runsThroughStoppages ? real.sec : moment.clockSec - startSec
        return { sec, tapMs, tappedLive: real?.tappedLive ?? false }
    }
}

/** An older point has no `actionId`, and imported actions may share a `createdAt`. */
function actionOf(
    point: SyncPoint,
    actions: MatchAction[],
): MatchAction | undefined {
    const candidates = actions.filter(({ id, createdAt }) =>
        point.actionId ? id === point.actionId : createdAt === point.createdAt,
    )
    return candidates.length === 1
        ? candidates[0]
        : candidates.find(({ clockSec }) => clockSec === point.clockSec)
}

const clockGap = (one: Moment, other: Moment): number =>
    Math.abs(one.clockSec - other.clockSec)

const nearestTo = (
    moment: Moment,
    actions: MatchAction[],
): MatchAction | undefined =>
    actions.reduce<MatchAction | undefined>(
        (nearest, action) =>
            action.period === moment.period &&
            (!nearest || clockGap(action, moment) <= clockGap(nearest, moment))
                ? action
                : nearest,
        undefined,
    )

/**
 * An action that was synced, or tagged from the recording, is at that moment.
 * Any other is counted from the last sync point or kick-off before it, unless
 * an action tagged from the recording is nearer.
 */
export function videoTimesIn(
    { match, actions }: MatchPlay,
    sync: VideoSync,
): (moment: Timed) => VideoTime {
    const ordered = inMatchOrder(actions)
    const elapsedAt = elapsedIn(match, ordered, sync)
    const tagged = ordered.filter(({ videoSec }) => videoSec !== undefined)
    const points = (sync.syncPoints ?? []).map(point => ({
        point,
        action: actionOf(point, actions),
    }))
    const pointByAction = new Map<Timed | undefined, SyncPoint>(
        points.map(({ action, point }) => [action, point]),
    )
    const exactSecOf = (moment: Timed): number | undefined =>
        pointByAction.get(moment)?.videoSec ?? moment.videoSec

    const kickOffs = kickOffsOf(sync)
    const marksLatestFirst = points
        .filter(({ action }) => action?.videoSec === undefined)
        .map(({ point }) => ({ ...point, ...elapsedAt(point) }))
        .sort((one, other) => other.sec - one.sec || other.tapMs - one.tapMs)
    const kickOffMarks = periodsOf(match).map(({ number, startSec }) => ({
        period: number,
        clockSec: startSec,
        sec: 0,
        videoSec: kickOffs[number],
    }))

    return moment => {
        if (exactSecOf(moment) !== undefined) {
            return {
                videoSec: exactSecOf(moment),
                fromRecording: moment.videoSec !== undefined,
                syncPoint: pointByAction.get(moment),
            }
        }
        const { sec, tapMs, tappedLive } = elapsedAt(moment)
        const mark =
            marksLatestFirst.find(
                one =>
                    one.period === moment.period &&
                    (one.sec - sec || one.tapMs - tapMs) <= 0,
            ) ?? kickOffMarks[moment.period - 1]
        const markGap =
            mark?.videoSec === undefined ? Infinity : clockGap(mark, moment)
        const nearest = tappedLive ? undefined : nearestTo(moment, tagged)
        if (nearest && clockGap(nearest, moment) <= markGap) {
            const playedSec = moment.clockSec - nearest.clockSec
            return {
                videoSec: (exactSecOf(nearest) ?? 0) + playedSec,
                fromRecording: true,
            }
        }
        return {
            videoSec:
                mark?.videoSec === undefined
                    ? undefined
                    : mark.videoSec + (sec - mark.sec),
        }
    }
}

/** The actions that count, in match order, each with its time in the video. */
export function syncedActionsOf(
    match: Match,
    actions: MatchAction[],
    sync: VideoSync,
): SyncedAction[] {
    const videoTimeOf = videoTimesIn({ match, actions }, sync)
    return inMatchOrder(actions).map(action => ({
        action,
        ...videoTimeOf(action),
    }))
}

/** The first period with an action that falls after a later period's kick-off. */
export function overrunningPeriod(
    { match, actions }: MatchPlay,
    sync: VideoSync,
): Period | undefined {
    const kickOffs = kickOffsOf(sync)
    const periods = periodsOf(match)
    const late = syncedActionsOf(match, actions, sync).find(
        ({ action, videoSec = -Infinity }) =>
            periods
                .slice(action.period)
                .some(
                    ({ number }) => videoSec > (kickOffs[number] ?? Infinity),
                ),
    )
    return late && periods[late.action.period - 1]
}
