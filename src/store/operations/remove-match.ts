import { Operation } from '@handball/store/types'
import { commit } from '@handball/store/commit'

/** The sample's teams go with it. */
export const removeMatch =
    (matchId: string): Operation<Promise<boolean>> =>
    (dispatch, getState) => {
        const card = getState().data.cards[matchId]
        const squads = card?.isSample
            ? { [card.homeTeamId]: null, [card.awayTeamId]: null }
            : undefined
        return dispatch(
            commit(
                { records: { [matchId]: null }, squads },
                'deleting the match',
            ),
        )
    }
