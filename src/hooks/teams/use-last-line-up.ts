import { PastLineUp } from '@handball/rules/teams/planned-line-up'
import { openLastMatch } from '@handball/store/teams/open-last-match'
import { selectLastLineUp } from '@handball/store/teams/team-selectors'
import { useEffect } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Who played the team's last match, once that is read. */
export function useLastLineUp(teamId?: string): PastLineUp | undefined {
    const dispatch = useStoreDispatch()
    const lineUp = useStoreValue(state =>
        teamId === undefined ? undefined : selectLastLineUp(state, teamId),
    )
    useEffect(() => {
        if (teamId !== undefined && !lineUp) {
            void dispatch(openLastMatch(teamId))
        }
    }, [dispatch, teamId, lineUp])
    return lineUp
}
