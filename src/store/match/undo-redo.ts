import { changeMatch } from './change-match'
import { undoEntryText } from '@handball/wording/match/match-wording'
import { vibrate } from '@handball/services/device/haptics'
import { Operation, StoreState } from '@handball/store/types'
import { redone, undone } from '@handball/rules/match/undo'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

export type Direction = 'undo' | 'redo'

/** What Undo or Redo would change, or nothing if it has no step. */
export function selectUndoRedoText(
    state: StoreState,
    matchId: string,
    direction: Direction,
): string | undefined {
    const matchLog = selectMatchLog(state, matchId)
    const entry = matchLog[direction].at(-1)
    return (
        entry &&
        undoEntryText(matchLog.match, selectLineUps(state, matchId), entry)
    )
}

export const undoOrRedo =
    (matchId: string, direction: Direction): Operation =>
    (dispatch, getState) => {
        const text = selectUndoRedoText(getState(), matchId, direction)
        if (text) {
            const step = direction === 'undo' ? undone : redone
            void dispatch(changeMatch(matchId, `${direction} of ${text}`, step))
            vibrate('success')
        }
    }
