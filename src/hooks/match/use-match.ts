import { MatchLog } from '@handball/types/match/match-log'
import { TeamPaint } from '@handball/theme/team-paint'
import { usePaints } from './use-paints'
import { useStoreValue } from '@handball/hooks/use-store'
import { BySide, LineUps } from '@handball/types/match/match'
import { createContext, useContext } from 'react'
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
    const { home, away } = useLineUps()
    return usePaints(home.team.color, away.team.color)
}
