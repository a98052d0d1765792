import { BySide } from '@handball/types/match/match'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useMemo } from 'react'
import { TeamPaint, teamPaints } from '@handball/theme/team-paint'

/** For two teams of these colours that meet. */
export function usePaints(home: string, away: string): BySide<TeamPaint> {
    const theme = useAppTheme()
    return useMemo(() => teamPaints({ home, away }, theme), [home, away, theme])
}
