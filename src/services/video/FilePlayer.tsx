import { Platform } from 'react-native'
import { SeekBar } from './SeekBar'
import {
    PlayerProps,
    Position,
    REPORT_EVERY_MS,
    Rate,
    START_POSITION,
    positionOf,
} from './video-source'
import {
    ReactElement,
    useImperativeHandle,
    useMemo,
    useRef,
    useState,
} from 'react'
import Video, { OnVideoErrorData, VideoRef } from 'react-native-video'

// On Android the library puts a 2 before ExoPlayer's code.
const BEHIND_LIVE_WINDOW = '21002'
const EXOPLAYER_FORMAT_ERROR = /^2[34]\d{3}$/
/** AVError: decoding failed, format unknown, parsing failed, no decoder. */
const AV_FORMAT_ERRORS = [-11821, -11828, -11829, -11833]

const isOfFormat = ({ error }: OnVideoErrorData): boolean =>
    EXOPLAYER_FORMAT_ERROR.test(error.errorCode ?? '') ||
    AV_FORMAT_ERRORS.includes(error.code ?? 0)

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
    const [position, setPosition] = useState(START_POSITION)
    // With them, iOS takes a seek for the user's pause, and stretches the
    // picture over the screen when the phone is turned.
    const hasSystemControls = Platform.OS !== 'ios'
    // Commands, not the `paused` prop, which the system's controls bypass.
    useImperativeHandle(ref, () => ({
        setRate,
        seek: sec => video.current?.seek(sec),
        play: () => video.current?.resume(),
        pause: () => video.current?.pause(),
    }))
    const reportTime = (now: Position): void => {
        setPosition(now)
        report('time', now)
    }
    const reportError = (failure: OnVideoErrorData): void => {
        if (failure.error.errorCode === BEHIND_LIVE_WINDOW) {
            // The player goes on at the live edge by itself.
            report('seekFailed', undefined)
        } else {
            report('error', isOfFormat(failure) ? 'unplayable' : 'unreachable')
        }
    }
    return (
        <>
            <Video
                ref={video}
                source={source}
                style={{ width, height }}
                controls={hasSystemControls}
                paused
                rate={rate}
                resizeMode="contain"
                ignoreSilentSwitch="ignore"
                progressUpdateInterval={REPORT_EVERY_MS}
                onLoad={({ currentTime, duration }) => {
                    reportTime(positionOf(currentTime, duration))
                    report('ready', undefined)
                }}
                onProgress={({ currentTime, seekableDuration }) =>
                    // A live stream on iOS counts past its seekable length.
                    reportTime(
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
                onError={reportError}
            />
            {!hasSystemControls && (
                <SeekBar
                    position={position}
                    onSeek={sec => {
                        setPosition({ ...position, sec })
                        video.current?.seek(sec)
                    }}
                    onFullScreen={() => video.current?.setFullScreen(true)}
                />
            )}
        </>
    )
}
