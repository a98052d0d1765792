import { Operation } from '@handball/store/types'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { selectHasMatches } from './team-selectors'

export const removeTeam =
    (teamId: string): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        if (selectHasMatches(getState(), teamId)) {
            dispatch(
                errorShown('A team that has matches can only be archived.'),
            )
            return false
        }
        return dispatch(
            commit({ rosters: { [teamId]: null } }, 'deleting the team'),
        )
    }
