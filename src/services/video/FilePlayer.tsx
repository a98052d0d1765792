import { PlayerProps, REPORT_EVERY_MS, Rate, positionOf } from './video-source'
import {
    ReactElement,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from 'react'
import Video, { OnVideoErrorData, VideoRef } from 'react-native-video'

// On Android the library puts a 2 before ExoPlayer's code, and that code is
// from 2000 to 2999 when the file or the network cannot be read.
const isUnreachable = ({ error }: OnVideoErrorData): boolean =>
    /^22\d{3}$/.test(error.errorCode ?? '') ||
    error.domain === 'NSURLErrorDomain'

/** Local files and streams. */
export function FilePlayer({
    address,
    report,
    width,
    height,
    ref,
}: PlayerProps): ReactElement {
    const video = useRef<VideoRef>(null)
    const source = useMemo(() => ({ uri: address }), [address])
    const [rate, setRate] = useState<Rate>(1)
    // Commands, not the `paused` prop, which the player's own controls bypass.
    useImperativeHandle(ref, () => ({
        setRate,
        seek: sec => video.current?.seek(sec),
        play: () => video.current?.resume(),
        pause: () => video.current?.pause(),
    }))
    return (
        <Video
            ref={video}
            source={source}
            style={{ width, height }}
            controls
            paused
            rate={rate}
            resizeMode="contain"
            ignoreSilentSwitch="ignore"
            progressUpdateInterval={REPORT_EVERY_MS}
            onLoad={({ currentTime, duration }) => {
                report('ready', undefined)
                report('time', positionOf(currentTime, duration))
            }}
            onProgress={({ currentTime, seekableDuration }) =>
                // A live stream on iOS counts past its seekable length.
                report(
                    'time',
                    positionOf(
                        currentTime,
                        currentTime > seekableDuration + 1
                            ? Infinity
                            : seekableDuration,
                    ),
                )
            }
            onPlaybackStateChanged={({ isPlaying }) =>
                report('playing', isPlaying)
            }
            onEnd={() => report('ended', undefined)}
            onError={failure =>
                report(
                    'error',
                    isUnreachable(failure) ? 'unreachable' : 'unplayable',
                )
            }
        />
    )
}
