import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { Parsed } from '@handball/utils/parsed'
import { inMatchOrder } from '@handball/rules/match/moments'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { TaggedMoment, playedSec, realSecondsIn } from './real-time'
import {
    VIDEO_LIMITS,
    VideoLink,
    VideoPlace,
} from '@handball/types/video/video-link'

export interface SyncedAction {
    action: MatchAction
    /** Unknown until the kick-off of the action's half is marked. */
    videoSec: number | undefined
}

export type KickOffs = Partial<Record<number, number>>

export const kickOffsOf = (link: VideoLink): KickOffs => ({
    1: link.awaitsKickOff ? undefined : link.offsetSec,
    2: link.period2OffsetSec,
})

/** With `synced`, the new video is the same recording as that one. */
export const linkTo = (
    matchId: string,
    { kind, uri, youtubeId, fileName }: VideoPlace,
    synced?: VideoLink,
): VideoLink => ({
    ...(synced ?? { matchId, offsetSec: 0, awaitsKickOff: true }),
    kind,
    uri,
    youtubeId,
    fileName,
})

export const hasSync = (link: VideoLink): boolean =>
    Object.values(kickOffsOf(link)).some(sec => sec !== undefined) ||
    Boolean(link.syncPoints?.length)

export function withKickOffs(
    link: VideoLink,
    { 1: first, 2: second }: KickOffs,
): Parsed<VideoLink> {
    if (first !== undefined && second !== undefined && second <= first) {
        return {
            problem: `The second half must start after the first, which starts at ${videoTimeText(first)}.`,
        }
    }
    return {
        value: {
            ...link,
            offsetSec: first ?? 0,
            awaitsKickOff: first === undefined || undefined,
            period2OffsetSec: second,
        },
    }
}

/** "Sync here". It holds from that action to the next such point of its half. */
export function withSyncPoint(
    link: VideoLink,
    { period, clockSec, createdAt }: TaggedMoment,
    videoSec: number,
): Parsed<VideoLink> {
    const others = (link.syncPoints ?? []).filter(
        point => point.period !== period || point.createdAt !== createdAt,
    )
    if (others.length >= VIDEO_LIMITS.syncPoints) {
        return {
            problem: `A video holds at most ${VIDEO_LIMITS.syncPoints} corrections.`,
        }
    }
    const syncPoints = [...others, { period, clockSec, createdAt, videoSec }]
    return { value: { ...link, syncPoints } }
}

/** The actions that count, in match order, each with its time in the video. */
export function syncedActionsOf(
    match: Match,
    actions: MatchAction[],
    link: VideoLink,
): SyncedAction[] {
    const secondsIn = link.runsThroughStoppages
        ? realSecondsIn(match)
        : (moment: TaggedMoment) => playedSec(match, moment)
    const placed = (moment: TaggedMoment): { sec: number; tap: number } => ({
        sec: secondsIn(moment),
        tap: Date.parse(moment.createdAt),
    })
    const latestFirst = (link.syncPoints ?? [])
        .map(point => ({ ...point, ...placed(point) }))
        .sort((one, other) => other.sec - one.sec || other.tap - one.tap)
    const kickOffs = kickOffsOf(link)

    return inMatchOrder(actions).map(action => {
        const { sec, tap } = placed(action)
        const point = latestFirst.find(
            one =>
                one.period === action.period &&
                (one.sec - sec || one.tap - tap) <= 0,
        )
        if (point) {
            return { action, videoSec: point.videoSec + (sec - point.sec) }
        }
        const kickOff = kickOffs[action.period]
        return {
            action,
            videoSec: kickOff === undefined ? undefined : kickOff + sec,
        }
    })
}
