import { Operation } from '@handball/store/types'
import { commit } from '@handball/store/commit'

/** The sample's teams go with it. */
export const removeMatch =
    (matchId: string): Operation<Promise<boolean>> =>
    (dispatch, getState) => {
        const listing = getState().data.listings[matchId]
        const rosters = listing?.isSample
            ? { [listing.homeTeamId]: null, [listing.awayTeamId]: null }
            : undefined
        return dispatch(
            commit(
                { matchLogs: { [matchId]: null }, rosters },
                'deleting the match',
            ),
        )
    }
