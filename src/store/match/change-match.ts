import { Match } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { TappedMoment } from '@handball/rules/match/drafts'
import { commit } from '@handball/store/commit'
import { matchInVideo } from '@handball/rules/video/video-clock'
import { momentOf } from '@handball/rules/match/moments'
import { selectMatchLog } from '@handball/store/selectors'
import { selectVideoTagging } from '@handball/store/tagging/live-selectors'
import { settledInVideo } from '@handball/rules/video/video-clock-changes'
import { showClock } from '@handball/store/tagging/show-clock'
import { IDLE, tagProgressed } from '@handball/store/tagging/live-state'
import { Operation, StoreState } from '@handball/store/types'
import { caughtUp, readClock } from '@handball/rules/match/clock'
import { errorShown, infoCleared } from '@handball/store/notice-state'

/** The last device time at which the match's clock was read. */
export const lastSeenAt = (state: StoreState, matchId: string): number =>
    state.live.matchId === matchId
        ? state.live.seenAt
        : (selectMatchLog(state, matchId).seenAt ?? 0)

/** The match with its clock as it is at `now`, or at the position of the video that it is tagged from. */
export function matchAt(
    state: StoreState,
    matchId: string,
    now: number,
): Match {
    const { match } = selectMatchLog(state, matchId)
    const tagging = selectVideoTagging(state, matchId)
    return tagging
        ? matchInVideo(match, tagging, now)
        : caughtUp(match, lastSeenAt(state, matchId), now)
}

/** The time that an action tapped at `now` gets. */
export const momentAt = (
    state: StoreState,
    matchId: string,
    now: number,
): TappedMoment => ({
    ...momentOf(readClock(matchAt(state, matchId, now), now)),
    videoSec: selectVideoTagging(state, matchId)?.positionSec,
})

/**
 * The one way to change an open match's actions or clock. `change` gets the
 * match with its clock caught up to `now`.
 */
export const changeMatch =
    (
        matchId: string,
        subject: string,
        change: (matchLog: MatchLog, now: number) => MatchLog,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState, tools) => {
        const now = tools.now()
        const state = getState()
        const matchLog = selectMatchLog(state, matchId)
        if (matchLog.match.isSample) {
            dispatch(errorShown('The sample match cannot be changed.'))
            return false
        }
        const match = matchAt(state, matchId, now)
        const tagging = selectVideoTagging(state, matchId)
        const changed = { ...change({ ...matchLog, match }, now), seenAt: now }
        const next = tagging
            ? settledInVideo(
                  { stored: matchLog.match, inVideo: match, tagging },
                  changed,
                  now,
              )
            : changed
        const stored = dispatch(
            commit({ matchLogs: { [matchId]: next } }, subject),
        )
        if (state.live.matchId === matchId) {
            // What was asked or announced may be of an action that has just gone.
            if (next.actions !== matchLog.actions) {
                dispatch(tagProgressed(IDLE))
                dispatch(infoCleared())
            }
            dispatch(
                showClock(
                    tagging
                        ? matchAt(getState(), matchId, now)
                        : selectMatchLog(getState(), matchId).match,
                    now,
                    changed.match.clockLog !== match.clockLog,
                ),
            )
        }
        return stored
    }
