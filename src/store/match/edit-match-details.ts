import { Operation } from '@handball/store/types'
import { changeMatch } from './change-match'
import { selectMatchLog } from '@handball/store/selectors'
import {
    HomeTeam,
    MatchDetails,
    withHomeTeam,
} from '@handball/rules/match/match-details'
import { IDLE, tagProgressed } from '@handball/store/tagging/live-state'
import { errorShown, infoCleared } from '@handball/store/notice-state'
import {
    strandedAction,
    withRegularPeriods,
} from '@handball/rules/match/period-change'

export const editMatchDetails =
    (
        matchId: string,
        details: MatchDetails & HomeTeam,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const stranded = strandedAction(
            selectMatchLog(getState(), matchId),
            details,
        )
        if (stranded) {
            dispatch(errorShown(stranded.problem))
            return false
        }
        // A chosen player is held by their side, and a waiting action by its time.
        dispatch(tagProgressed(IDLE))
        const stored = dispatch(
            changeMatch(matchId, 'the match’s details', before => {
                const matchLog = withRegularPeriods(before, details)
                const match = {
                    ...matchLog.match,
                    date: details.date,
                    competition: details.competition || undefined,
                }
                return { ...matchLog, match: withHomeTeam(match, details) }
            }),
        )
        // A clock that has moved with its period has ended no suspension.
        dispatch(infoCleared())
        return stored
    }
