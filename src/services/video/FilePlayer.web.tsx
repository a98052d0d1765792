import { PlayerProps, positionOf } from './video-source'
import { ReactElement, useImperativeHandle, useRef } from 'react'

const MEDIA_ERR_NETWORK = 2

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
        seek: currentTime => change({ currentTime }),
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
                report('ready', undefined)
                reportTime()
            }}
            onTimeUpdate={reportTime}
            onDurationChange={reportTime}
            onPlay={() => report('playing', true)}
            onPause={() => report('playing', false)}
            onEnded={() => report('ended', undefined)}
            onError={() =>
                report(
                    'error',
                    video.current?.error?.code === MEDIA_ERR_NETWORK
                        ? 'unreachable'
                        : 'unplayable',
                )
            }
        />
    )
}
