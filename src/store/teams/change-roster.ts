import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { Roster } from '@handball/types/teams/team'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { spreadFirstNames } from './name-in-matches'

/**
 * The one way to change a team. `matchLog` is stored in the same step. A "#7"
 * takes its first name in all its matches.
 */
export const changeRoster =
    (
        teamId: string,
        subject: string,
        change: (roster: Roster) => Roster,
        matchLog?: MatchLog,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const roster = getState().data.rosters[teamId]
        if (!roster) {
            dispatch(
                errorShown(`Not saved: ${subject} (the team cannot be read)`),
            )
            return false
        }
        const next = change(roster)
        const stored = await dispatch(
            commit(
                {
                    rosters: { [teamId]: next },
                    matchLogs: matchLog && { [matchLog.match.id]: matchLog },
                },
                subject,
            ),
        )
        if (stored) {
            void dispatch(spreadFirstNames(roster, next))
        }
        return stored
    }
