import { Actor } from '@handball/rules/match/actions'
import { BaseType } from '@handball/types/match/action-types'
import { ClockReading } from '@handball/rules/match/clock'
import { Direction } from '@handball/rules/match/undo'
import { TappedAction } from '@handball/rules/tagging/tagging'
import { Zone } from '@handball/types/match/action'
import { Draft, SanctionedPlayer } from '@handball/rules/match/drafts'
import { PayloadAction, createSlice } from '@reduxjs/toolkit'

/** The tag being made. It lives here so that turning the device keeps it. */
export type TagProgress =
    | { awaits: 'nothing'; after?: Direction; dropped?: TappedAction }
    | { awaits: 'action'; actor: Actor; dropped?: TappedAction }
    | {
          awaits: 'player'
          tapped: TappedAction
          /** The device's time of that tap. */
          since: number
          /** Its button is pressed again: lifting drops it, unless over a zone. */
          pressedAgain?: boolean
          litZone?: Zone
          dropped?: TappedAction
      }
    | { awaits: 'saveMeaning'; draft: Draft }
    | { awaits: 'override'; draft: Draft; sanctioned: SanctionedPlayer }
    | { awaits: 'origin'; actionId: string; litZone?: Zone }

/** A tile or an action's button, and the device's time when it was touched. */
export interface Touch {
    control: string
    at: number
}

export interface LiveState {
    /** The match on the tagging screen. */
    matchId?: string
    clock: ClockReading
    /** The device's time when `clock` was read. */
    seenAt: number
    /** Set while the clock's button waits after a period has run out. */
    buzzerWaitMs?: number
    /** The player's position, while the match is tagged from its video. */
    videoSec?: number
    tag: TagProgress
    lastTouch?: Touch
    /** Its button, pressed again soon, goes on with it. */
    lastShot?: { actionId: string; button: BaseType; at: number }
}

export const IDLE: TagProgress = { awaits: 'nothing' }

const NO_MATCH: LiveState = {
    clock: { period: 1, clockSec: 0, phase: 'ready' },
    seenAt: 0,
    tag: IDLE,
}

const liveSlice = createSlice({
    name: 'live',
    initialState: NO_MATCH,
    reducers: {
        taggingEntered: (
            _,
            {
                payload,
            }: PayloadAction<Pick<LiveState, 'matchId' | 'clock' | 'seenAt'>>,
        ) => ({ ...payload, tag: IDLE }),
        taggingLeft: () => NO_MATCH,
        clockSeen(
            live,
            { payload }: PayloadAction<Pick<LiveState, 'clock' | 'seenAt'>>,
        ) {
            Object.assign(live, payload)
        },
        buzzerWaitSet(live, { payload }: PayloadAction<number | undefined>) {
            live.buzzerWaitMs = payload
        },
        videoMoved(live, { payload }: PayloadAction<number>) {
            live.videoSec = payload
        },
        tagProgressed(live, { payload }: PayloadAction<TagProgress>) {
            live.tag = payload
        },
        controlTouched(live, { payload }: PayloadAction<Touch>) {
            live.lastTouch = payload
        },
        shotPressed(live, { payload }: PayloadAction<LiveState['lastShot']>) {
            live.lastShot = payload
        },
    },
})

export const {
    taggingEntered,
    taggingLeft,
    clockSeen,
    buzzerWaitSet,
    videoMoved,
    tagProgressed,
    controlTouched,
    shotPressed,
} = liveSlice.actions
export const liveReducer = liveSlice.reducer
