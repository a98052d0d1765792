import { Operation } from '@handball/store/types'
import { causeText } from '@handball/utils/text'
import { dataChanged, matchUnreadable } from '@handball/store/data-state'

/** Brings a match into memory, or notes why it cannot be read. */
export const openMatch =
    (matchId: string): Operation<Promise<void>> =>
    async (dispatch, getState, { repository }) => {
        const card = getState().data.cards[matchId]
        if (!card || getState().data.records[matchId]) {
            return
        }
        try {
            const record = await repository.loadMatch(matchId)
            const { cards, records } = getState().data
            // It may have been opened, deleted or replaced while it was read.
            if (cards[matchId] === card && !records[matchId]) {
                dispatch(dataChanged({ records: { [matchId]: record } }))
            }
        } catch (error) {
            dispatch(matchUnreadable({ matchId, cause: causeText(error) }))
        }
    }
