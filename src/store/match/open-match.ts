import { Operation } from '@handball/store/types'
import { causeText } from '@handball/utils/text'
import { dataChanged, matchUnreadable } from '@handball/store/data-state'

/** Brings a match into memory, or notes why it cannot be read. */
export const openMatch =
    (matchId: string): Operation<Promise<void>> =>
    async (dispatch, getState, { repository }) => {
        const listing = getState().data.listings[matchId]
        if (!listing || getState().data.matchLogs[matchId]) {
            return
        }
        try {
            const matchLog = await repository.loadMatch(matchId)
            const { listings, matchLogs } = getState().data
            // It may have been opened, deleted or replaced while it was read.
            if (listings[matchId] === listing && !matchLogs[matchId]) {
                dispatch(dataChanged({ matchLogs: { [matchId]: matchLog } }))
            }
        } catch (error) {
            dispatch(matchUnreadable({ matchId, cause: causeText(error) }))
        }
    }
