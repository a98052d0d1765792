import { Operation } from '@handball/store/types'
import { Side } from '@handball/types/match'
import { changeMatch } from './change-match'
import { infoCleared } from '@handball/store/notice-state'
import { selectCover } from '@handball/store/live-selectors'
import { vibrate } from '@handball/services/device/haptics'
import { withCover } from '@handball/rules/keepers'

/** With no `playerId`, the goal is empty for the next shot. */
export const chooseKeeper =
    (matchId: string, side: Side, playerId?: string): Operation =>
    (dispatch, getState) => {
        const cover = playerId
            ? { playerId, empty: false }
            : { ...selectCover(getState(), matchId, side), empty: true }
        void dispatch(
            changeMatch(matchId, 'the change of keeper', record => ({
                ...record,
                match: withCover(record.match, side, cover),
            })),
        )
        dispatch(infoCleared())
        vibrate('tick')
    }
