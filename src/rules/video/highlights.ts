import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { SyncedAction } from './video-sync'
import { kickOffName } from './kick-offs'
import { periodOf } from '@handball/rules/match/periods'

/** A tap comes a moment after the action, and the build-up matters. */
export const LEAD_IN_SEC = 6
export const FOLLOW_SEC = 3

export type PlacedAction = SyncedAction & { videoSec: number }

export interface Clip {
    startSec: number
    endSec: number
    actions: PlacedAction[]
}

export const leadInTo = (videoSec: number): number =>
    Math.max(0, videoSec - LEAD_IN_SEC)

/** One from before the video's start has a link too, which leads to that start. */
export const linkableActions = (
    syncedActions: SyncedAction[],
    durationSec: number,
): PlacedAction[] =>
    syncedActions.filter(
        (one): one is PlacedAction =>
            one.videoSec !== undefined && one.videoSec <= durationSec,
    )

/** Why an action cannot be shown in a video of this length, if it cannot. */
export function playProblem(
    match: Match,
    { action, videoSec }: SyncedAction,
    durationSec: number,
): string | undefined {
    if (videoSec === undefined) {
        return `Mark ${kickOffName(periodOf(match, action.period))} first.`
    }
    if (videoSec < 0) {
        return 'That happened before the video starts.'
    }
    return videoSec > durationSec
        ? 'That happened after the video ends. Check the kick-off marks.'
        : undefined
}

/** In the video's order. Clips that overlap are joined, so nothing shows twice. */
export function clipsOf(
    syncedActions: SyncedAction[],
    durationSec: number,
): Clip[] {
    const clips: Clip[] = []
    const playable = linkableActions(syncedActions, durationSec)
        .filter(({ videoSec }) => videoSec >= 0)
        .sort((one, other) => one.videoSec - other.videoSec)
    for (const placed of playable) {
        const startSec = leadInTo(placed.videoSec)
        const endSec = Math.min(placed.videoSec + FOLLOW_SEC, durationSec)
        const last = clips.at(-1)
        if (last && startSec <= last.endSec) {
            last.endSec = endSec
            last.actions.push(placed)
        } else {
            clips.push({ startSec, endSec, actions: [placed] })
        }
    }
    return clips
}

/** The action that a clip is leading up to, or else its last. */
export const actionShownAt = (
    { actions }: Clip,
    sec: number,
): MatchAction | undefined =>
    (actions.find(({ videoSec }) => videoSec >= sec) ?? actions.at(-1))?.action
