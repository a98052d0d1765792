import { Operation } from '@handball/store/types'
import { Side } from '@handball/types/match/match'
import { changeMatch } from '@handball/store/match/change-match'
import { infoCleared } from '@handball/store/notice-state'
import { selectInGoal } from './live-selectors'
import { vibrate } from '@handball/services/device/haptics'
import { withInGoal } from '@handball/rules/match/keepers'

/** With no `playerId`, the goal is empty for the next shot. */
export const chooseKeeper =
    (matchId: string, side: Side, playerId?: string): Operation =>
    (dispatch, getState) => {
        const cover = playerId
            ? { playerId, empty: false }
            : { ...selectInGoal(getState(), matchId, side), empty: true }
        void dispatch(
            changeMatch(matchId, 'the change of keeper', matchLog => ({
                ...matchLog,
                match: withInGoal(matchLog.match, side, cover),
            })),
        )
        dispatch(infoCleared())
        vibrate('tick')
    }
