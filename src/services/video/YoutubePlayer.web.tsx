import { ApiPlayer, loadYoutubeApi } from './youtube-api.web'
import {
    PlayerProps,
    REPORT_EVERY_MS,
    VideoFault,
    positionOf,
} from './video-source'
import { ReactElement, useEffect, useImperativeHandle, useRef } from 'react'

const [ENDED, PLAYING, PAUSED] = [0, 1, 2]
const FAULTS: Record<number, VideoFault> = {
    100: 'removed',
    101: 'notEmbeddable',
    150: 'notEmbeddable',
}

export function YoutubePlayer({
    address,
    report,
    width,
    height,
    ref,
}: PlayerProps): ReactElement {
    const frame = useRef<HTMLDivElement>(null)
    const player = useRef<ApiPlayer>(undefined)
    useImperativeHandle(ref, () => ({
        seek: sec => player.current?.seekTo(sec, true),
        setRate: rate => player.current?.setPlaybackRate(rate),
        play: () => player.current?.playVideo(),
        pause: () => player.current?.pauseVideo(),
    }))

    useEffect(() => {
        let timer: ReturnType<typeof setInterval> | undefined
        const reportTime = (): void => {
            const sec = player.current?.getCurrentTime() ?? 0
            report('time', positionOf(sec, player.current?.getDuration() ?? 0))
        }
        const events = {
            onReady() {
                // YouTube has no event for the time.
                timer = setInterval(reportTime, REPORT_EVERY_MS)
                report('ready', undefined)
            },
            onStateChange({ data }: { data: number }) {
                if ([ENDED, PLAYING, PAUSED].includes(data)) {
                    report('playing', data === PLAYING)
                }
                if (data === ENDED) {
                    report('ended', undefined)
                }
            },
            onError: ({ data }: { data: number }) =>
                report('error', FAULTS[data] ?? 'unplayable'),
        }
        loadYoutubeApi().then(
            api => {
                if (frame.current) {
                    // The API replaces this element, so React must not own it.
                    const place = document.createElement('div')
                    frame.current.append(place)
                    player.current = new api.Player(place, {
                        videoId: address,
                        width: '100%',
                        height: '100%',
                        playerVars: { playsinline: 1, rel: 0 },
                        events,
                    })
                }
            },
            () => report('error', 'unreachable'),
        )
        return () => {
            clearInterval(timer)
            player.current?.destroy()
        }
    }, [address, report])

    return <div ref={frame} style={{ width, height }} />
}
