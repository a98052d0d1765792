import { BaseType } from '@handball/types/match/action-types'
import { SyncedAction } from './video-sync'
import { baseTypeOf, keeperOf } from '@handball/rules/match/actions'

/** A tap comes a moment after the action, and the build-up matters. */
export const LEAD_IN_SEC = 6
export const FOLLOW_SEC = 3

export interface VideoFilter {
    teamId?: string
    playerId?: string
    /** None means all. */
    types: BaseType[]
}

/** A player's actions include their saved shots, and a keeper's the shots faced. */
export function filteredActions(
    syncedActions: SyncedAction[],
    { teamId, playerId, types }: VideoFilter,
): SyncedAction[] {
    return syncedActions.filter(({ action }) => {
        const actorId =
            action.type === 'save' ? action.shooterId : action.playerId
        const byThem = playerId
            ? playerId === actorId || playerId === keeperOf(action)
            : !teamId || teamId === action.teamId
        return (
            byThem && (types.length === 0 || types.includes(baseTypeOf(action)))
        )
    })
}

export interface Clip {
    startSec: number
    endSec: number
    actionIds: string[]
}

export const leadInTo = (videoSec: number): number =>
    Math.max(0, videoSec - LEAD_IN_SEC)

/** Why an action cannot be shown in a video of this length, if it cannot. */
export function playProblem(
    { action, videoSec }: SyncedAction,
    durationSec: number,
): string | undefined {
    if (videoSec === undefined) {
        return `Mark the ${action.period === 1 ? 'first' : 'second'} half's kick-off first.`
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
    const moments = syncedActions
        .filter(
            syncedAction =>
                playProblem(syncedAction, durationSec) === undefined,
        )
        .map(({ action, videoSec = 0 }) => ({ id: action.id, videoSec }))
        .sort((one, other) => one.videoSec - other.videoSec)
    for (const { id, videoSec } of moments) {
        const startSec = leadInTo(videoSec)
        const endSec = Math.min(videoSec + FOLLOW_SEC, durationSec)
        const last = clips.at(-1)
        if (last && startSec <= last.endSec) {
            last.endSec = endSec
            last.actionIds.push(id)
        } else {
            clips.push({ startSec, endSec, actionIds: [id] })
        }
    }
    return clips
}
