import { Emitter } from 'mitt'
import { VideoPlace } from '@handball/types/video/video-link'
import { ComponentType, Ref } from 'react'

export const RATES = [0.25, 0.5, 1] as const
export type Rate = (typeof RATES)[number]

/** How often a player reports its time. */
export const REPORT_EVERY_MS = 250

export interface Position {
    sec: number
    /** Infinite while unknown. A live stream's grows. */
    durationSec: number
}

export const START_POSITION: Position = { sec: 0, durationSec: Infinity }

export type VideoFault =
    | 'missing'
    | 'offline'
    | 'unreachable'
    | 'unplayable'
    | 'removed'
    | 'notEmbeddable'

export type VideoEvents = {
    ready: undefined
    error: VideoFault
    time: Position
    /** Also when the user works the player's own controls. */
    playing: boolean
    ended: undefined
    /** The video cannot go to the time that was asked for, and has paused. */
    seekFailed: undefined
}

export interface PlayerControls {
    seek(sec: number): void
    setRate(rate: Rate): void
    play(): void
    pause(): void
}

export interface PictureSize {
    width: number
    height: number
}

/** A loaded video stands paused. What is asked before `ready` is done then. */
export interface VideoSource
    extends PlayerControls, Pick<Emitter<VideoEvents>, 'on' | 'off'> {
    load(link: VideoPlace): void
    /** Shows the video. Nothing is fetched or played unless it is on screen. */
    Picture: ComponentType<PictureSize>
}

/** What a library's player tells the `VideoSource` around it. */
export type Report = <Name extends keyof VideoEvents>(
    name: Name,
    value: VideoEvents[Name],
) => void

export interface PlayerProps extends PictureSize {
    /** A file's or stream's address, or a YouTube id. It never changes. */
    address: string
    report: Report
    ref: Ref<PlayerControls>
}

/** Players give 0, a negative number or NaN for a length that they do not know. */
export const positionOf = (sec: number, durationSec: number): Position => ({
    sec,
    durationSec: durationSec > 0 ? durationSec : Infinity,
})
