import { endMatch } from '@handball/store/operations/run-clock'
import { useAsk } from './use-ask'
import { useMatchId } from './use-match'
import { useNavigator } from './use-navigator'
import { useStoreDispatch } from './use-store'

/** Asks, finishes the match and shows its summary. */
export function useFinishMatch(): () => Promise<void> {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const matchId = useMatchId()
    return async () => {
        const sure = await ask({
            title: 'Finish the match?',
            message:
                'The clock stops and the summary opens. You can reopen the match from there.',
            yes: 'Finish',
        })
        if (sure && (await dispatch(endMatch(matchId)))) {
            navigator.replace('Summary', { matchId })
        }
    }
}
