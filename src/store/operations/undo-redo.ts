import { changeMatch } from './change-match'
import { stepText } from '@handball/rules/wording'
import { vibrate } from '@handball/services/device/haptics'
import { Operation, StoreState } from '@handball/store/types'
import { redone, undone } from '@handball/rules/undo'
import { selectRecord, selectSquads } from '@handball/store/selectors'

export type Direction = 'undo' | 'redo'

/** What Undo or Redo would change, or nothing if it has no step. */
export function selectStepText(
    state: StoreState,
    matchId: string,
    direction: Direction,
): string | undefined {
    const record = selectRecord(state, matchId)
    const entry = record[direction].at(-1)
    return entry && stepText(record.match, selectSquads(state, matchId), entry)
}

export const takeStep =
    (matchId: string, direction: Direction): Operation =>
    (dispatch, getState) => {
        const text = selectStepText(getState(), matchId, direction)
        if (text) {
            const step = direction === 'undo' ? undone : redone
            void dispatch(changeMatch(matchId, `${direction} of ${text}`, step))
            vibrate('success')
        }
    }
