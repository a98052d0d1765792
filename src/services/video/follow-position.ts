import { Position, START_POSITION } from './video-source'

/** How long a player may play elsewhere before its seek counts as failed. */
export const SEEK_PATIENCE_MS = 10_000
const LANDED_WITHIN_SEC = 1.5

export interface PositionFollower {
    /** The seek's target until the player is there, else where the player is. */
    position(): Position
    isSeeking(): boolean
    /** Returns the target, kept within the video. */
    startSeek(sec: number): number
    giveUpSeek(): void
    /** Takes a player's report. Returns whether its seek is overdue. */
    hear(reported: Position): boolean
}

/** For a while after a seek, players still report where they were. */
export function followPosition(): PositionFollower {
    let last = START_POSITION
    let target: { sec: number; since: number } | undefined
    return {
        position: () => ({ ...last, sec: target?.sec ?? last.sec }),
        isSeeking: () => target !== undefined,
        startSeek(wanted) {
            const sec = Math.min(Math.max(wanted, 0), last.durationSec)
            // A player that is there already may report nothing.
            const isThere = !target && sec === last.sec
            target = isThere ? undefined : { sec, since: Date.now() }
            return sec
        },
        giveUpSeek: () => (target = undefined),
        hear(reported) {
            // One that stands still is loading, and is waited for.
            const moved = reported.sec !== last.sec
            last = reported
            if (!target) {
                return false
            }
            const waitedMs = moved ? Date.now() - target.since : 0
            const pastSec = reported.sec - target.sec
            const mayHavePlayedSec = Math.min(waitedMs, SEEK_PATIENCE_MS) / 1000
            if (
                pastSec >= -LANDED_WITHIN_SEC &&
                pastSec <= LANDED_WITHIN_SEC + mayHavePlayedSec
            ) {
                target = undefined
                return false
            }
            return waitedMs > SEEK_PATIENCE_MS
        },
    }
}
