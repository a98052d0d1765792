import { StoreState } from '@handball/store/types'
import { endMatch } from '@handball/store/tagging/run-clock'
import { finishQuestion } from '@handball/wording/match/finish-question'
import { isLockedByFinishing } from '@handball/rules/match/match-list'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchId } from './use-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStore } from 'react-redux'
import {
    selectIsPro,
    selectListings,
    selectMatchLog,
} from '@handball/store/selectors'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Asks, finishes the match and shows its summary. */
export function useFinishMatch(): () => Promise<void> {
    const store = useStore<StoreState>()
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const matchId = useMatchId()
    const isPro = useStoreValue(selectIsPro)
    const listings = useStoreValue(selectListings)
    return async () => {
        const locks =
            !isPro && isLockedByFinishing(listings, matchId, Date.now())
        const matchLog = selectMatchLog(store.getState(), matchId)
        const sure = await ask(finishQuestion(matchLog, locks))
        if (sure && (await dispatch(endMatch(matchId)))) {
            navigator.replace('Summary', { matchId })
        }
    }
}
