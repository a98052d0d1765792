import { endMatch } from '@handball/store/tagging/run-clock'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchId } from './use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import {
    FREE_MATCH_COUNT,
    isLockedByFinishing,
} from '@handball/rules/match/match-list'
import { selectIsPro, selectListings } from '@handball/store/selectors'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Asks, finishes the match and shows its summary. */
export function useFinishMatch(): () => Promise<void> {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const matchId = useMatchId()
    const isPro = useStoreValue(selectIsPro)
    const listings = useStoreValue(selectListings)
    return async () => {
        const locks =
            !isPro && isLockedByFinishing(listings, matchId, Date.now())
        const sure = await ask({
            title: 'Finish the match?',
            message: locks
                ? `The clock stops and the summary opens. The match is older than your ${FREE_MATCH_COUNT} most recent: once you leave it, it is locked without Pro.`
                : 'The clock stops and the summary opens. You can reopen the match from there.',
            yes: 'Finish',
        })
        if (sure && (await dispatch(endMatch(matchId)))) {
            navigator.replace('Summary', { matchId })
        }
    }
}
