import { useMemo } from 'react'
import { MatchReport, reportOf } from '@handball/rules/reports/report'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

export function useMatchReport(): MatchReport {
    const { match, actions } = useMatchLog()
    const lineUps = useLineUps()
    return useMemo(
        () => reportOf(match, lineUps, actions),
        [match, lineUps, actions],
    )
}
