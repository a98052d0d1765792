import { buzzerWaitSet } from '@handball/store/tagging/live-state'
import { useEffect } from 'react'
import {
    WAIT_FOR_PLAYER_MS,
    dropWaitingAction,
} from '@handball/store/tagging/tag-action'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/** Ends what only lasts a moment: an action's wait for its player, and the clock button's after the buzzer. */
export function useTaggingTimers(): void {
    const dispatch = useStoreDispatch()
    const waitingSince = useStoreValue(({ live: { tag } }) =>
        tag.awaits === 'player' ? tag.since : undefined,
    )
    const buzzerWaitMs = useStoreValue(state => state.live.buzzerWaitMs)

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
