import { discardUnlinkedVideos } from '@handball/store/operations/link-video'
import { useEffect } from 'react'
import { useStoreDispatch, useStoreValue } from './use-store'

/**
 * Frees the videos of matches that are gone: at once, and whenever the list of
 * matches changes. It must not run before the stored data has been read.
 */
export function useVideoTidying(): void {
    const dispatch = useStoreDispatch()
    const cards = useStoreValue(state => state.data.cards)
    useEffect(() => {
        void dispatch(discardUnlinkedVideos())
    }, [dispatch, cards])
}
