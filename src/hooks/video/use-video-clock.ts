import { VideoLink } from '@handball/types/video/video-link'
import { followVideo } from '@handball/store/video/tag-from-video'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { Playback, useVideoEvent } from './use-playback'
import { useEffect, useEffectEvent, useRef } from 'react'

/** Resumes the video where it was left, and keeps the match clock at its position. */
export function useVideoClock(
    { source, status, position }: Playback,
    link: VideoLink,
): void {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const isPlaying = useRef(false)
    const follow = (): void => {
        // A player that is loading reports 0:00.
        if (status === 'ready') {
            dispatch(
                followVideo(
                    link.matchId,
                    position.current.sec,
                    !isPlaying.current,
                ),
            )
        }
    }
    useVideoEvent(source, 'ready', () =>
        source.seek(link.tagging?.positionSec ?? 0),
    )
    useVideoEvent(source, 'time', follow)
    useVideoEvent(source, 'playing', playing => {
        isPlaying.current = playing
        follow()
    })

    const leave = useEffectEvent(() => {
        source.pause()
        isPlaying.current = false
        follow()
    })
    useEffect(() => navigator.addListener('blur', () => leave()), [navigator])
    useEffect(
        () => navigator.addListener('beforeRemove', () => leave()),
        [navigator],
    )
}
