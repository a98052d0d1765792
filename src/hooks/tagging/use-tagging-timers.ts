import { buzzerWaitSet } from '@handball/store/tagging/live-state'
import { renewWait } from '@handball/store/tagging/renew-wait'
import { useEffect } from 'react'
import { useIsFocused } from '@react-navigation/native'
import {
    WAIT_FOR_PLAYER_MS,
    dropWaitingAction,
} from '@handball/store/tagging/tag-action'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Ends what only lasts a moment: an action's wait for its player, and the clock button's after the buzzer. */
export function useTaggingTimers(): void {
    const dispatch = useStoreDispatch()
    const inFront = useIsFocused()
    const waitingSince = useStoreValue(({ live: { tag } }) =>
        inFront && tag.awaits === 'player' ? tag.since : undefined,
    )
    const buzzerWaitMs = useStoreValue(state => state.live.buzzerWaitMs)

    // Time spent on a screen above, such as the glance, does not count.
    useEffect(() => {
        if (inFront) {
            dispatch(renewWait())
        }
    }, [dispatch, inFront])

    useEffect(() => {
        const timer =
            waitingSince === undefined
                ? undefined
                : setTimeout(
                      () => dispatch(dropWaitingAction()),
                      WAIT_FOR_PLAYER_MS,
                  )
        return () => clearTimeout(timer)
    }, [dispatch, waitingSince])

    useEffect(() => {
        const timer =
            buzzerWaitMs === undefined
                ? undefined
                : setTimeout(
                      () => dispatch(buzzerWaitSet(undefined)),
                      buzzerWaitMs,
                  )
        return () => clearTimeout(timer)
    }, [dispatch, buzzerWaitMs])
}
