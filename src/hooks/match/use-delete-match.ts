import { removeMatch } from '@handball/store/match/remove-match'
import { useAsk } from '@handball/hooks/use-ask'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'

/** Asks, deletes the match and returns to Home. */
export function useDeleteMatch(matchId: string): () => Promise<void> {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    return async () => {
        const sure = await ask({
            title: 'Delete this match?',
            message: 'All its actions go with it. Undo cannot bring it back.',
            yes: 'Delete',
            danger: true,
        })
        if (sure) {
            navigator.popToTop()
            await dispatch(removeMatch(matchId))
        }
    }
}
