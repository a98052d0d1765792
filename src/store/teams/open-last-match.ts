import { Operation } from '@handball/store/types'
import { openMatch } from '@handball/store/match/open-match'
import { selectLastListing } from './team-selectors'

/** Brings into memory the match that a new one takes after: a team's last, or the last of all. */
export const openLastMatch =
    (teamId?: string): Operation<Promise<void>> =>
    async (dispatch, getState) => {
        const last = selectLastListing(getState(), teamId)
        if (last) {
            await dispatch(openMatch(last.id))
        }
    }
