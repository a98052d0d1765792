import { AppState } from 'react-native'
import {
    PlayerProps,
    REPORT_EVERY_MS,
    Rate,
    VideoFault,
    positionOf,
} from './video-source'
import {
    ReactElement,
    useEffect,
    useImperativeHandle,
    useRef,
    useState,
} from 'react'
import YoutubeIframe, { YoutubeIframeRef } from 'react-native-youtube-iframe'

/** YouTube refuses a player with no referrer. Nothing is fetched from this one. */
const REFERRER = 'https://app.handballstats'

// The library's own page ignores rate messages, and listens on `window`, while
// Android posts to `document`.
const PAGE_REPAIRS = `
if (!window.repaired) {
    window.repaired = true;
    document.addEventListener('message', function (event) {
        window.dispatchEvent(new MessageEvent('message', { data: event.data }));
    });
    window.addEventListener('message', function (event) {
        if (String(event.data).indexOf('{"eventName":"setPlaybackRate"') === 0) {
            player.setPlaybackRate(JSON.parse(event.data).meta.playbackRate);
        }
    });
}
true;`

const WEB_VIEW_PROPS = {
    // On Android the early script may not run, and the late one may be too late.
    injectedJavaScriptBeforeContentLoaded: PAGE_REPAIRS,
    injectedJavaScript: PAGE_REPAIRS,
    scrollEnabled: false,
}

const FAULTS: Record<string, VideoFault> = {
    video_not_found: 'removed',
    embed_not_allowed: 'notEmbeddable',
}

export function YoutubePlayer({
    address,
    report,
    width,
    height,
    ref,
}: PlayerProps): ReactElement {
    const page = useRef<YoutubeIframeRef | null>(null)
    const [ready, setReady] = useState(false)
    const [play, setPlay] = useState(false)
    const [rate, setRate] = useState<Rate>(1)
    useImperativeHandle(ref, () => ({
        setRate,
        seek: sec => page.current?.seekTo(sec, true),
        play: () => setPlay(AppState.currentState !== 'background'),
        pause: () => setPlay(false),
    }))

    // YouTube has no event for the time.
    useEffect(() => {
        if (!ready) {
            return undefined
        }
        const timer = setInterval(async () => {
            const [sec = 0, durationSec = 0] = await Promise.all([
                page.current?.getCurrentTime(),
                page.current?.getDuration(),
            ])
            report('time', positionOf(sec, durationSec))
        }, REPORT_EVERY_MS)
        return () => clearInterval(timer)
    }, [ready, report])

    // Android's web view would play on, which YouTube's terms forbid.
    useEffect(() => {
        const listening = AppState.addEventListener('change', state => {
            if (state === 'background') {
                setPlay(false)
            }
        })
        return () => listening.remove()
    }, [])

    const follow = (state: string): void => {
        if (['playing', 'paused', 'ended'].includes(state)) {
            setPlay(state === 'playing')
            report('playing', state === 'playing')
        }
        if (state === 'ended') {
            report('ended', undefined)
        }
    }
    return (
        <YoutubeIframe
            ref={page}
            // By default the library loads its page from a third party's site.
            useLocalHTML
            baseUrlOverride={REFERRER}
            videoId={address}
            width={width}
            height={height}
            play={play}
            playbackRate={rate}
            webViewProps={WEB_VIEW_PROPS}
            onReady={() => {
                setReady(true)
                report('ready', undefined)
            }}
            onChangeState={follow}
            onError={(name: string) =>
                report('error', FAULTS[name] ?? 'unplayable')
            }
        />
    )
}
