import { Clip } from '@handball/rules/highlights'
import { VideoSource } from '@handball/services/video/video-source'
import { useVideoEvent } from './use-playback'
import { useCallback, useRef, useState } from 'react'

export interface ReelPlace {
    clips: Clip[]
    at: number
}

export interface Reel {
    /** Undefined unless highlights are playing. */
    place: ReelPlace | undefined
    /** Plays from the clip `at`. Past the last one, it stops. */
    playFrom: (place: ReelPlace) => void
    stop: () => void
    /** Ends the reel and lets the video run on. */
    leave: () => void
}

/** Plays clips one after another. */
export function useReel(source: VideoSource): Reel {
    const [place, setPlace] = useState<ReelPlace>()
    // The player may report twice before the screen is drawn again.
    const latest = useRef<ReelPlace>(undefined)
    const moveTo = useCallback((next?: ReelPlace) => {
        latest.current = next
        setPlace(next)
    }, [])
    const leave = useCallback(() => moveTo(undefined), [moveTo])
    const stop = (): void => {
        leave()
        source.pause()
    }
    const playFrom = (next: ReelPlace): void => {
        const clip = next.clips[next.at]
        if (clip) {
            moveTo(next)
            source.seek(clip.startSec)
            source.play()
        } else {
            stop()
        }
    }
    useVideoEvent(source, 'time', ({ sec }) => {
        const now = latest.current
        if (now && sec >= (now.clips[now.at]?.endSec ?? 0)) {
            playFrom({ ...now, at: now.at + 1 })
        }
    })
    useVideoEvent(source, 'ended', leave)
    useVideoEvent(source, 'error', leave)
    useVideoEvent(source, 'ready', leave)
    return { place, playFrom, stop, leave }
}
