import { VideoLink } from '@handball/types/video/video-link'
import { createVideoSource } from '@handball/services/video/create-video-source'
import { errorShown } from '@handball/store/notice-state'
import { useStoreDispatch } from '@handball/hooks/use-store'
import {
    Position,
    START_POSITION,
    VideoEvents,
    VideoFault,
    VideoSource,
} from '@handball/services/video/video-source'
import {
    RefObject,
    useCallback,
    useEffect,
    useEffectEvent,
    useMemo,
    useRef,
    useState,
} from 'react'

const CANNOT_SEEK =
    'This video cannot jump to that moment: its server does not allow it, or the live stream does not hold it. Link the recording as a file.'

export function useVideoEvent<Name extends keyof VideoEvents>(
    source: VideoSource,
    name: Name,
    listener: (value: VideoEvents[Name]) => void,
): void {
    const onEvent = useEffectEvent(listener)
    useEffect(() => {
        const handler = (value: VideoEvents[Name]): void => onEvent(value)
        source.on(name, handler)
        return () => source.off(name, handler)
    }, [source, name])
}

export interface Playback {
    source: VideoSource
    status: 'loading' | 'ready' | VideoFault
    /** Not state: it changes four times a second. */
    position: RefObject<Position>
    reload: () => void
}

/** Loads the linked video. A change of the sync leaves it playing. */
export function usePlayback({ kind, uri, youtubeId }: VideoLink): Playback {
    const [source] = useState(() => createVideoSource())
    const [status, setStatus] = useState<Playback['status']>('loading')
    const position = useRef(START_POSITION)
    const dispatch = useStoreDispatch()
    useVideoEvent(source, 'ready', () => setStatus('ready'))
    useVideoEvent(source, 'error', setStatus)
    useVideoEvent(source, 'time', now => (position.current = now))
    useVideoEvent(source, 'seekFailed', () => dispatch(errorShown(CANNOT_SEEK)))
    const reload = useCallback(() => {
        setStatus('loading')
        source.load({ kind, uri, youtubeId })
    }, [source, kind, uri, youtubeId])
    useEffect(reload, [reload])
    return useMemo(
        () => ({ source, status, position, reload }),
        [source, status, reload],
    )
}

/** Infinite while unknown. */
export function useDurationSec({ source, position }: Playback): number {
    const [durationSec, setDurationSec] = useState(position.current.durationSec)
    useVideoEvent(source, 'time', now => setDurationSec(now.durationSec))
    return durationSec
}
