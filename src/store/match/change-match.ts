import { Match } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { announceReturns } from '@handball/store/tagging/announce-sanctions'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { selectMatchLog } from '@handball/store/selectors'
import {
    IDLE,
    clockSeen,
    tagProgressed,
} from '@handball/store/tagging/live-state'
import { Operation, StoreState } from '@handball/store/types'
import { caughtUp, readClock } from '@handball/rules/match/clock'

/** The last device time at which the match's clock was read. */
export const lastSeenAt = (state: StoreState, matchId: string): number =>
    state.live.matchId === matchId
        ? state.live.seenAt
        : (selectMatchLog(state, matchId).seenAt ?? 0)

export const matchAt = (
    state: StoreState,
    matchId: string,
    now: number,
): Match =>
    caughtUp(
        selectMatchLog(state, matchId).match,
        lastSeenAt(state, matchId),
        now,
    )

/** Brings the tagging screen's clock up to date. */
export const showClock =
    (match: Match, now: number): Operation =>
    (dispatch, getState) => {
        const shown = getState().live.clock
        const clock = readClock(match, now)
        dispatch(clockSeen({ clock, seenAt: now }))
        if (clock.sec > shown.sec) {
            dispatch(announceReturns(match.id, shown.sec, clock.sec))
        }
    }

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
        const next = { ...change({ ...matchLog, match }, now), seenAt: now }
        const stored = dispatch(
            commit({ matchLogs: { [matchId]: next } }, subject),
        )
        if (state.live.matchId === matchId) {
            dispatch(showClock(next.match, now))
            // The origin being asked is of an action that may have just gone.
            if (next.undo !== matchLog.undo) {
                dispatch(tagProgressed(IDLE))
            }
        }
        return stored
    }
