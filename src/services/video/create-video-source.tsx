import { FilePlayer } from './FilePlayer'
import { VideoPlace } from '@handball/types/video/video-link'
import { YoutubePlayer } from './YoutubePlayer'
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
const SEEK_PATIENCE_MS = 3000
const LANDED_WITHIN_SEC = 1.5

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
    let durationSec = Infinity
    let seeking: { sec: number; since: number } | undefined

    const controls = (): PlayerControls | null =>
        ready ? player.current : null

    function show(next: Shown | undefined): void {
        ready = false
        shown = next
        redraw?.()
    }

    function seek(wanted: number): void {
        const sec = Math.min(Math.max(wanted, 0), durationSec)
        seeking = { sec, since: Date.now() }
        controls()?.seek(sec)
        events.emit('time', { sec, durationSec })
    }

    function onReady(): void {
        if (!ready) {
            ready = true
            controls()?.setRate(rate)
            if (seeking) {
                seek(seeking.sec)
            }
            if (wantsPlay) {
                controls()?.play()
            }
            events.emit('ready')
        }
    }

    // For a moment after a jump, players still report where they were.
    function onTime(position: Position): void {
        durationSec = position.durationSec
        const stale =
            seeking &&
            Math.abs(position.sec - seeking.sec) > LANDED_WITHIN_SEC &&
            Date.now() - seeking.since < SEEK_PATIENCE_MS
        if (ready && !stale) {
            seeking = undefined
            events.emit('time', position)
        }
    }

    async function load(link: VideoPlace): Promise<void> {
        const key = ++loads
        wantsPlay = false
        seeking = undefined
        durationSec = Infinity
        show(undefined)

        const reports = mitt<VideoEvents>()
        reports.on('ready', onReady)
        reports.on('time', onTime)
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
        pause() {
            wantsPlay = false
            controls()?.pause()
        },
    }
}
