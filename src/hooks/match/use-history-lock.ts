import { selectIsLocked } from '@handball/store/selectors'
import { useStoreValue } from '@handball/hooks/use-store'
import { useEffect, useState } from 'react'

/** One entry for each screen that shows a match. */
const shownMatchIds: string[] = []

/**
 * Whether a screen is kept from a match. One that becomes locked while it is
 * shown stays open until the last of its screens is left.
 */
export function useHistoryLock(matchId: string): boolean {
    const needsPro = useStoreValue(state => selectIsLocked(state, matchId))
    const [isLetIn] = useState(
        () => !needsPro || shownMatchIds.includes(matchId),
    )
    useEffect(() => {
        if (!isLetIn) {
            return undefined
        }
        shownMatchIds.push(matchId)
        return () => {
            shownMatchIds.splice(shownMatchIds.indexOf(matchId), 1)
        }
    }, [isLetIn, matchId])
    return needsPro && !isLetIn
}
