import { provideSample } from '@handball/store/operations/provide-sample'
import { useNavigator } from './use-navigator'
import { useStoreDispatch } from './use-store'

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
