import { removeMatch } from '@handball/store/operations/remove-match'
import { useAsk } from './use-ask'
import { useNavigator } from './use-navigator'
import { useStoreDispatch } from './use-store'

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
