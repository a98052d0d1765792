import { MatchRecord } from '@handball/types/record'
import { useAppTheme } from './use-app-theme'
import { useStoreValue } from './use-store'
import { BySide, MatchSquads } from '@handball/types/match'
import { TeamPaint, teamPaints } from '@handball/theme/team-paint'
import { createContext, useContext, useMemo } from 'react'
import { selectRecord, selectSquads } from '@handball/store/selectors'

/** Set by `MatchGate`. The hooks below work anywhere inside it. */
export const MatchIdContext = createContext('')

export const useMatchId = (): string => useContext(MatchIdContext)

/** Redraws on every change to the match. */
export function useMatchRecord(): MatchRecord {
    const matchId = useMatchId()
    return useStoreValue(state => selectRecord(state, matchId))
}

export function useMatchSquads(): MatchSquads {
    const matchId = useMatchId()
    return useStoreValue(state => selectSquads(state, matchId))
}

export function useTeamPaints(): BySide<TeamPaint> {
    const theme = useAppTheme()
    const squads = useMatchSquads()
    const [home, away] = [squads.home.team.color, squads.away.team.color]
    return useMemo(() => teamPaints({ home, away }, theme), [home, away, theme])
}
