import { MatchLog } from '@handball/types/match/match-log'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { BySide, LineUps } from '@handball/types/match/match'
import { TeamPaint, teamPaints } from '@handball/theme/team-paint'
import { createContext, useContext, useMemo } from 'react'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

/** Set by `MatchGate`. The hooks below work anywhere inside it. */
export const MatchIdContext = createContext('')

export const useMatchId = (): string => useContext(MatchIdContext)

/** Redraws on every change to the match. */
export function useMatchLog(): MatchLog {
    const matchId = useMatchId()
    return useStoreValue(state => selectMatchLog(state, matchId))
}

export function useLineUps(): LineUps {
    const matchId = useMatchId()
    return useStoreValue(state => selectLineUps(state, matchId))
}

export function useTeamPaints(): BySide<TeamPaint> {
    const theme = useAppTheme()
    const lineUps = useLineUps()
    const [home, away] = [lineUps.home.team.color, lineUps.away.team.color]
    return useMemo(() => teamPaints({ home, away }, theme), [home, away, theme])
}
