import { Operation } from '@handball/store/types'
import { Side } from '@handball/types/match/match'
import { infoCleared } from '@handball/store/notice-state'
import { vibrate } from '@handball/services/device/haptics'
import { withKeeperChange } from '@handball/rules/match/keepers'
import { changeMatch, momentAt } from '@handball/store/match/change-match'
import { momentOf, nextCreatedAt } from '@handball/rules/match/moments'

/** With no `playerId`, the goal is empty for the next shot. */
export const chooseKeeper =
    (matchId: string, side: Side, playerId?: string): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const { tag } = state.live
        void dispatch(
            changeMatch(matchId, 'the change of keeper', (matchLog, now) => ({
                ...matchLog,
                match: withKeeperChange(matchLog.match, side, {
                    // A shot that still waits for its player faces the new keeper.
                    ...(tag.awaits === 'player'
                        ? momentOf(tag.tapped)
                        : momentAt(state, matchId, now)),
                    createdAt: nextCreatedAt(matchLog, now),
                    ...(playerId ? { playerId } : { emptyGoal: true }),
                }),
            })),
        )
        dispatch(infoCleared())
        vibrate('tick')
    }
