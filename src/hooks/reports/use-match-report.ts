import { selectMatchLog } from '@handball/store/selectors'
import { useMemo } from 'react'
import { useStoreValue } from '@handball/hooks/use-store'
import { MatchReport, reportOf } from '@handball/rules/reports/report'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'

export function useMatchReport(): MatchReport {
    const matchId = useMatchId()
    // Not the whole log: the summary lies beneath Video, where each tick changes it.
    const match = useStoreValue(state => selectMatchLog(state, matchId).match)
    const actions = useStoreValue(
        state => selectMatchLog(state, matchId).actions,
    )
    const lineUps = useLineUps()
    return useMemo(
        () => reportOf(match, lineUps, actions),
        [match, lineUps, actions],
    )
}
