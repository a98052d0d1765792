import { selectMatchLog } from '@handball/store/selectors'
import { taggingLeft } from '@handball/store/tagging/live-state'
import { tickClock } from '@handball/store/tagging/run-clock'
import { useLayoutEffect } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Keeps the store's clock reading current. The time itself comes from timestamps. */
export function useRunningClock(matchId: string): void {
    const dispatch = useStoreDispatch()
    const clockLog = useStoreValue(
        state => selectMatchLog(state, matchId).match.clockLog,
    )

    useLayoutEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined
        const tick = (): void => {
            const wait = dispatch(tickClock(matchId))
            timer = wait === undefined ? undefined : setTimeout(tick, wait)
        }
        tick()
        return () => clearTimeout(timer)
    }, [dispatch, matchId, clockLog])

    useLayoutEffect(
        () => () => {
            dispatch(taggingLeft())
        },
        [dispatch, matchId],
    )
}
