import { discardUnlinkedVideos } from '@handball/store/video/link-video'
import { useEffect } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

/**
 * Frees the videos of matches that are gone: at once, and whenever the list of
 * matches changes. It must not run before the stored data has been read.
 */
export function useVideoTidying(): void {
    const dispatch = useStoreDispatch()
    const listings = useStoreValue(state => state.data.listings)
    useEffect(() => {
        void dispatch(discardUnlinkedVideos())
    }, [dispatch, listings])
}
