import { Operation } from '@handball/store/types'
import { changeRoster } from './change-roster'
import { selectHasMatches } from './team-selectors'
import { withRetired } from '@handball/rules/teams/roster'

/** In a team with matches the player stays, inactive, and can be brought back. */
export const retirePlayer =
    (teamId: string, playerId: string): Operation<Promise<boolean>> =>
    (dispatch, getState) =>
        dispatch(
            changeRoster(teamId, 'deleting the player', roster =>
                selectHasMatches(getState(), teamId)
                    ? withRetired(roster, playerId)
                    : {
                          ...roster,
                          players: roster.players.filter(
                              ({ id }) => id !== playerId,
                          ),
                      },
            ),
        )
