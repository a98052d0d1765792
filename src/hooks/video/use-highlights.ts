import { VideoSource } from '@handball/services/video/video-source'
import { useVideoEvent } from './use-playback'
import { Clip, actionShownAt } from '@handball/rules/video/highlights'
import { useCallback, useRef, useState } from 'react'

export interface HighlightsPlace {
    clips: Clip[]
    at: number
}

export interface Highlights {
    /** Undefined unless highlights are playing. */
    place: HighlightsPlace | undefined
    /** Plays from the clip `at`. Past the last one, it stops. */
    playFrom: (place: HighlightsPlace) => void
    stop: () => void
    /** Ends the highlights and lets the video run on. */
    leave: () => void
}

/** Plays clips one after another, and tells `onShow` the id of the action on screen. */
export function useHighlights(
    source: VideoSource,
    onShow: (actionId?: string) => void,
): Highlights {
    const [place, setPlace] = useState<HighlightsPlace>()
    // The player may report twice before the screen is drawn again.
    const latest = useRef<HighlightsPlace>(undefined)
    const moveTo = useCallback((next?: HighlightsPlace) => {
        latest.current = next
        setPlace(next)
    }, [])
    const leave = useCallback(() => moveTo(undefined), [moveTo])
    const stop = (): void => {
        leave()
        source.pause()
    }
    const playFrom = (next: HighlightsPlace): void => {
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
        const clip = now?.clips[now.at]
        if (clip && sec < clip.endSec) {
            onShow(actionShownAt(clip, sec)?.id)
        } else if (now) {
            playFrom({ ...now, at: now.at + 1 })
        }
    })
    useVideoEvent(source, 'ended', leave)
    useVideoEvent(source, 'error', leave)
    useVideoEvent(source, 'seekFailed', leave)
    useVideoEvent(source, 'ready', leave)
    return { place, playFrom, stop, leave }
}
