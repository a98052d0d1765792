import { AppState } from 'react-native'
import { selectMatchLog } from '@handball/store/selectors'
import { taggingLeft } from '@handball/store/tagging/live-state'
import { useLayoutEffect } from 'react'
import { meetTimeLeap, tickClock } from '@handball/store/tagging/tick-clock'
import {
    selectFollowsVideo,
    selectLastTimeout,
} from '@handball/store/tagging/live-selectors'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** How far the device's time is ahead of a timer that nobody can set. */
const deviceTimeLead = (): number => Date.now() - performance.now()

/** Keeps the store's clock reading current. The time itself comes from timestamps. */
export function useRunningClock(matchId: string): void {
    const dispatch = useStoreDispatch()
    const clockLog = useStoreValue(
        state => selectMatchLog(state, matchId).match.clockLog,
    )
    const timeout = useStoreValue(state => selectLastTimeout(state, matchId))

    const followsVideo = useStoreValue(state =>
        selectFollowsVideo(state, matchId),
    )

    useLayoutEffect(() => {
        let timer: ReturnType<typeof setTimeout> | undefined
        let lead: number | undefined
        const tick = (): void => {
            if (lead !== undefined) {
                dispatch(meetTimeLeap(matchId, deviceTimeLead() - lead))
            }
            lead =
                AppState.currentState === 'active'
                    ? deviceTimeLead()
                    : undefined
            const wait = dispatch(tickClock(matchId))
            timer = wait === undefined ? undefined : setTimeout(tick, wait)
        }
        tick()
        // That timer stands still while a device sleeps, which looks like a leap too.
        const listener = AppState.addEventListener(
            'change',
            () => (lead = undefined),
        )
        return () => {
            clearTimeout(timer)
            listener.remove()
        }
    }, [dispatch, matchId, clockLog, timeout, followsVideo])

    useLayoutEffect(
        () => () => {
            dispatch(taggingLeft())
        },
        [dispatch, matchId],
    )
}
