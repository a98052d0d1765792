import { PlayerProps, VideoFault, positionOf } from './video-source'
import { ReactElement, useImperativeHandle, useRef } from 'react'

const [MEDIA_ERR_NETWORK, MEDIA_ERR_DECODE] = [2, 3]
/** A live stream's seekable range ends a few segments before its newest picture. */
const LIVE_EDGE_SEC = 30

// A browser gives one code for an HTTP error and an unknown format, so only a
// chosen file is sure to have been read.
function faultOf(address: string, code?: number): VideoFault {
    const isOfFormat = address.startsWith('blob:')
        ? code !== MEDIA_ERR_NETWORK
        : code === MEDIA_ERR_DECODE
    return isOfFormat ? 'unplayable' : 'unreachable'
}

/** From a server that sends no byte ranges, the range is from 0 to 0. */
function canSeek({ seekable }: HTMLVideoElement, sec: number): boolean {
    const endSec = seekable.length && seekable.end(seekable.length - 1)
    return endSec > 0
        ? sec >= Math.floor(seekable.start(0)) && sec <= endSec + LIVE_EDGE_SEC
        : sec === 0
}

// Not react-native-video's browser player, which leaves every interrupted
// play() as an unhandled rejection.
export function FilePlayer({
    address,
    report,
    width,
    height,
    ref,
}: PlayerProps): ReactElement {
    const video = useRef<HTMLVideoElement>(null)
    const change = (values: Partial<HTMLVideoElement>): void => {
        Object.assign(video.current ?? {}, values)
    }
    const reportTime = (): void => {
        if (video.current) {
            const { currentTime, duration } = video.current
            report('time', positionOf(currentTime, duration))
        }
    }
    useImperativeHandle(ref, () => ({
        seek(currentTime) {
            if (video.current && canSeek(video.current, currentTime)) {
                change({ currentTime })
            } else {
                // After the `play` that follows a jump, as a player's event comes.
                queueMicrotask(() => report('seekFailed', undefined))
            }
        },
        setRate: playbackRate => change({ playbackRate }),
        // It rejects after a pause or a failure, and both have their own event.
        play: () => video.current?.play().catch(() => undefined),
        pause: () => video.current?.pause(),
    }))
    return (
        <video
            ref={video}
            src={address}
            width={width}
            height={height}
            aria-label="Match video"
            controls
            controlsList="noplaybackrate"
            playsInline
            preload="metadata"
            onLoadedMetadata={() => {
                reportTime()
                report('ready', undefined)
            }}
            onTimeUpdate={reportTime}
            onDurationChange={reportTime}
            onPlay={() => report('playing', true)}
            onPause={() => report('playing', false)}
            onEnded={() => report('ended', undefined)}
            onError={() =>
                report('error', faultOf(address, video.current?.error?.code))
            }
        />
    )
}
