import { ClockReading } from '@handball/rules/clock'
import { Zone } from '@handball/types/action'
import { Actor, Draft, Objection } from '@handball/rules/drafts'
import { PayloadAction, createSlice } from '@reduxjs/toolkit'

/** The tag being made. It lives here so that turning the device keeps it. */
export type TagProgress =
    | { step: 'idle' | 'playerMissing' }
    | { step: 'action'; actor: Actor }
    | { step: 'override'; draft: Draft; objection: Objection }
    | { step: 'origin'; litZone?: Zone }

export interface LiveState {
    /** The match on the tagging screen. */
    matchId?: string
    clock: ClockReading
    /** The device's time when `clock` was read. */
    seenAt: number
    tag: TagProgress
}

export const IDLE: TagProgress = { step: 'idle' }

const NO_MATCH: LiveState = {
    clock: { sec: 0, phase: 'ready' },
    seenAt: 0,
    tag: IDLE,
}

const liveSlice = createSlice({
    name: 'live',
    initialState: NO_MATCH,
    reducers: {
        taggingEntered: (
            _,
            { payload }: PayloadAction<Omit<LiveState, 'tag'>>,
        ) => ({
            ...payload,
            tag: IDLE,
        }),
        taggingLeft: () => NO_MATCH,
        clockSeen: (
            state,
            { payload }: PayloadAction<{ clock: ClockReading; seenAt: number }>,
        ) => ({ ...state, ...payload }),
        tagProgressed: (state, { payload }: PayloadAction<TagProgress>) => ({
            ...state,
            tag: payload,
        }),
    },
})

export const { taggingEntered, taggingLeft, clockSeen, tagProgressed } =
    liveSlice.actions
export const liveReducer = liveSlice.reducer
