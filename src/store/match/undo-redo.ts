import { ACTION_TRAITS } from '@handball/types/match/action-types'
import { changeMatch } from './change-match'
import { selectWaitingType } from '@handball/store/tagging/live-selectors'
import { undoEntryText } from '@handball/wording/match/match-wording'
import { vibrate } from '@handball/services/device/haptics'
import { Direction, undoneOrRedone } from '@handball/rules/match/undo'
import {
    IDLE,
    controlTouched,
    tagProgressed,
} from '@handball/store/tagging/live-state'
import { Operation, StoreState } from '@handball/store/types'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

/** What Undo or Redo would change, or nothing if it has nothing to do. */
export function selectUndoRedoText(
    state: StoreState,
    matchId: string,
    direction: Direction,
): string | undefined {
    const waiting = direction === 'undo' && selectWaitingType(state)
    if (waiting) {
        return `Waiting ${ACTION_TRAITS[waiting].name.toLowerCase()}`
    }
    const matchLog = selectMatchLog(state, matchId)
    const entry = matchLog[direction].at(-1)
    return (
        entry && undoEntryText(matchLog, selectLineUps(state, matchId), entry)
    )
}

/** Undo first drops an action that waits for its player. */
export const undoOrRedo =
    (matchId: string, direction: Direction): Operation =>
    (dispatch, getState, tools) => {
        dispatch(controlTouched({ control: direction, at: tools.now() }))
        const text = selectUndoRedoText(getState(), matchId, direction)
        if (direction === 'undo' && selectWaitingType(getState())) {
            dispatch(tagProgressed(IDLE))
            vibrate('tick')
        } else if (text) {
            void dispatch(
                changeMatch(
                    matchId,
                    `${direction} of ${text}`,
                    (matchLog, now) => undoneOrRedone(matchLog, direction, now),
                ),
            )
            dispatch(tagProgressed({ awaits: 'nothing', after: direction }))
            vibrate('success')
        }
    }
