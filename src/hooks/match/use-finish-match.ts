import { endMatch } from '@handball/store/tagging/run-clock'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchId } from './use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'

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
