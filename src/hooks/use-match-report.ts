import { useMemo } from 'react'
import { MatchReport, reportOf } from '@handball/rules/report'
import { useMatchRecord, useMatchSquads } from './use-match'

export function useMatchReport(): MatchReport {
    const { match, actions } = useMatchRecord()
    const squads = useMatchSquads()
    return useMemo(
        () => reportOf(match, squads, actions),
        [match, squads, actions],
    )
}
