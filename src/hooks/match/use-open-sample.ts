import { provideSample } from '@handball/store/match/provide-sample'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'

export function useOpenSample(): () => Promise<void> {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    return async () => {
        const matchId = await dispatch(provideSample())
        if (matchId) {
            navigator.navigate('Summary', { matchId })
        }
    }
}
