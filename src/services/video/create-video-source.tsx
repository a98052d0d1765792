import { FilePlayer } from './FilePlayer'
import { VideoPlace } from '@handball/types/video/video-link'
import { YoutubePlayer } from './YoutubePlayer'
import { followPosition } from './follow-position'
import { isOffline } from './is-offline'
import { localVideos } from './local-videos'
import mitt from 'mitt'
import {
    ComponentType,
    ReactNode,
    createRef,
    useEffect,
    useSyncExternalStore,
} from 'react'
import {
    PictureSize,
    PlayerControls,
    PlayerProps,
    Position,
    Rate,
    Report,
    VideoEvents,
    VideoFault,
    VideoSource,
} from './video-source'

/** A stream or YouTube's page can stay silent for ever. */
export const LOAD_PATIENCE_MS = 30_000

type Players = Record<'file' | 'youtube', ComponentType<PlayerProps>>

interface Shown {
    key: number
    Player: ComponentType<PlayerProps>
    address: string
    report: Report
}

async function addressOf(link: VideoPlace): Promise<string | undefined> {
    if (link.kind === 'local') {
        return localVideos.addressOf(link.uri)
    }
    if (link.kind === 'youtube') {
        return (await isOffline()) ? undefined : link.youtubeId
    }
    // A stream is tried even offline: the camera may be on the same network.
    return link.uri
}

async function causeOf(
    link: VideoPlace,
    fault: VideoFault,
): Promise<VideoFault> {
    if (link.kind === 'local') {
        return fault === 'unreachable' ? 'missing' : fault
    }
    return (await isOffline()) ? 'offline' : fault
}

/** Plays any link, with the player that fits it. */
export function createVideoSource(
    players: Players = { file: FilePlayer, youtube: YoutubePlayer },
): VideoSource {
    const events = mitt<VideoEvents>()
    const player = createRef<PlayerControls>()
    let loads = 0
    let ready = false
    let shown: Shown | undefined
    let redraw: (() => void) | undefined
    let rate: Rate = 1
    let wantsPlay = false
    let follower = followPosition()

    const controls = (): PlayerControls | null =>
        ready ? player.current : null

    function show(next: Shown | undefined): void {
        ready = false
        shown = next
        redraw?.()
    }

    function seek(wanted: number): void {
        const sec = follower.startSeek(wanted)
        controls()?.seek(sec)
        events.emit('time', follower.position())
    }

    function pause(): void {
        wantsPlay = false
        controls()?.pause()
    }

    function onReady(): void {
        if (!ready) {
            ready = true
            controls()?.setRate(rate)
            if (follower.isSeeking()) {
                seek(follower.position().sec)
            }
            if (wantsPlay) {
                controls()?.play()
            }
            events.emit('ready')
        }
    }

    function onSeekFailed(): void {
        if (follower.isSeeking()) {
            follower.giveUpSeek()
            pause()
            events.emit('seekFailed')
            events.emit('time', follower.position())
        }
    }

    function onTime(reported: Position): void {
        if (follower.hear(reported)) {
            onSeekFailed()
        } else {
            events.emit('time', follower.position())
        }
    }

    async function load(link: VideoPlace): Promise<void> {
        const key = ++loads
        wantsPlay = false
        follower = followPosition()
        events.emit('time', follower.position())
        show(undefined)

        const reports = mitt<VideoEvents>()
        reports.on('ready', onReady)
        reports.on('time', onTime)
        reports.on('seekFailed', onSeekFailed)
        reports.on('playing', playing => events.emit('playing', playing))
        reports.on('ended', () => events.emit('ended'))
        reports.on('error', async fault => {
            const cause = await causeOf(link, fault)
            if (key === loads) {
                loads += 1
                show(undefined)
                events.emit('error', cause)
            }
        })
        const report: Report = (name, value) => {
            if (key === loads) {
                reports.emit(name, value)
            }
        }

        const address = await addressOf(link)
        if (address === undefined) {
            report('error', 'unreachable')
        } else if (key === loads) {
            const Player = players[link.kind === 'youtube' ? 'youtube' : 'file']
            show({ key, Player, address, report })
        }
    }

    function subscribe(listener: () => void): () => void {
        redraw = listener
        return () => (redraw = undefined)
    }

    function Picture(size: PictureSize): ReactNode {
        const now = useSyncExternalStore(subscribe, () => shown)
        useEffect(() => {
            if (!now) {
                return undefined
            }
            const timer = setTimeout(
                () => ready || now.report('error', 'unreachable'),
                LOAD_PATIENCE_MS,
            )
            return () => clearTimeout(timer)
        }, [now])
        return (
            now && (
                <now.Player
                    key={now.key}
                    {...size}
                    ref={player}
                    address={now.address}
                    report={now.report}
                />
            )
        )
    }

    return {
        Picture,
        on: events.on,
        off: events.off,
        load,
        seek,
        setRate(wanted) {
            rate = wanted
            controls()?.setRate(rate)
        },
        play() {
            wantsPlay = true
            controls()?.play()
        },
        pause,
    }
}
