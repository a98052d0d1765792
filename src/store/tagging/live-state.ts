import { ClockReading } from '@handball/rules/match/clock'
import { Zone } from '@handball/types/match/action'
import { Actor, Draft, SanctionedPlayer } from '@handball/rules/match/drafts'
import { UnknownAction, createAction } from '@reduxjs/toolkit'

/** The tag being made. It lives here so that turning the device keeps it. */
export type TagProgress =
    | { step: 'idle' | 'playerMissing' }
    | { step: 'action'; actor: Actor }
    | { step: 'override'; draft: Draft; sanctioned: SanctionedPlayer }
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

export const taggingEntered = createAction<Omit<LiveState, 'tag'>>(
    'live/taggingEntered',
)
export const taggingLeft = createAction('live/taggingLeft')
export const clockSeen =
    createAction<Pick<LiveState, 'clock' | 'seenAt'>>('live/clockSeen')
export const tagProgressed = createAction<TagProgress>('live/tagProgressed')

// Not a slice: on every tap Immer would cost more than the change itself.
export function liveReducer(
    state: LiveState = NO_MATCH,
    action: UnknownAction,
): LiveState {
    if (tagProgressed.match(action)) {
        return { ...state, tag: action.payload }
    }
    if (clockSeen.match(action)) {
        return { ...state, ...action.payload }
    }
    if (taggingEntered.match(action)) {
        return { ...action.payload, tag: IDLE }
    }
    return taggingLeft.match(action) ? NO_MATCH : state
}
