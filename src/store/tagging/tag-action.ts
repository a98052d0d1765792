// What each touch of the board does to the tag being made.
import { BaseType } from '@handball/types/match/action-types'
import { Operation } from '@handball/store/types'
import { Side } from '@handball/types/match/match'
import { TappedMoment } from '@handball/rules/match/drafts'
import { Zone } from '@handball/types/match/action'
import { announceHeldActions } from '@handball/store/video/wound-back'
import { selectAsksOrigin } from './live-selectors'
import { selectMatchLog } from '@handball/store/selectors'
import { vibrate } from '@handball/services/device/haptics'
import { withOrigin } from '@handball/rules/tagging/tagging'
import { Actor, isShot, traitsOf } from '@handball/rules/match/actions'
import { IDLE, controlTouched, tagProgressed } from './live-state'
import { changeMatch, momentAt } from '@handball/store/match/change-match'
import { infoCleared, newsShown } from '@handball/store/notice-state'
import { logTag, storeDraft } from './log-tag'

export const WAIT_FOR_PLAYER_MS = 10_000
const SAME_SHOT_MS = 3000
/** From one landing to the next. */
const DOUBLE_TAP_MS = 400

/** Notes a touch. Returns whether it is the second of a double tap. */
const repeatsLastTouch =
    (control: string): Operation<boolean> =>
    (dispatch, getState, { now }) => {
        const [last, at] = [getState().live.lastTouch, now()]
        dispatch(controlTouched({ control, at }))
        return (
            last?.control === control && Math.abs(at - last.at) < DOUBLE_TAP_MS
        )
    }

/** Drops an action that has waited in vain for its player, with a warning. */
export const dropWaitingAction = (): Operation => (dispatch, getState) => {
    const { tag } = getState().live
    if (tag.awaits === 'player') {
        dispatch(tagProgressed({ awaits: 'nothing', dropped: tag.tapped }))
        vibrate('warning')
    }
}

/** Choosing the next player also leaves an asked origin unknown. */
export const chooseActor =
    (actor: Actor): Operation =>
    (dispatch, getState, { now }) => {
        if (dispatch(repeatsLastTouch(actor.playerId ?? actor.side))) {
            return
        }
        const { matchId, tag } = getState().live
        dispatch(infoCleared())
        // A locked phone runs no timer, so the time is checked here too.
        if (
            matchId &&
            tag.awaits === 'player' &&
            now() - tag.since <= WAIT_FOR_PLAYER_MS
        ) {
            dispatch(logTag(matchId, actor, tag.tapped))
            return
        }
        const isChosen =
            tag.awaits === 'action' &&
            tag.actor.side === actor.side &&
            tag.actor.playerId === actor.playerId
        const warnedOf = tag.awaits === 'nothing' ? tag.dropped : undefined
        const dropped = tag.awaits === 'player' ? tag.tapped : warnedOf
        dispatch(
            tagProgressed(
                isChosen ? IDLE : { awaits: 'action', actor, dropped },
            ),
        )
        vibrate('tick')
    }

/** Goes on with the shot that this button has just logged, if it has. */
const continuesShot =
    (matchId: string, type: BaseType): Operation<boolean> =>
    (dispatch, getState, { now }) => {
        const state = getState()
        const { lastShot, clock } = state.live
        const shot = selectMatchLog(state, matchId).actions.at(-1)
        if (
            !shot ||
            shot.id !== lastShot?.actionId ||
            shot.deleted ||
            lastShot.button !== type ||
            Math.abs(now() - lastShot.at) > SAME_SHOT_MS
        ) {
            return false
        }
        if (clock.phase !== 'shootOut') {
            dispatch(tagProgressed({ awaits: 'origin', actionId: shot.id }))
        }
        return true
    }

export const presentMoment =
    (matchId: string): Operation<TappedMoment> =>
    (_, getState, { now }) =>
        momentAt(getState(), matchId, now())

/** With a player chosen, logs the action. Otherwise the action waits for one. */
export const tagAction =
    (matchId: string, type: BaseType, moment?: TappedMoment): Operation =>
    (dispatch, getState, { now }) => {
        if (dispatch(repeatsLastTouch(type))) {
            return
        }
        const { tag, clock } = getState().live
        const tapped = { ...(moment ?? dispatch(presentMoment(matchId))), type }
        if (clock.phase === 'shootOut' && traitsOf(tapped).ofOpenPlay) {
            dispatch(
                newsShown(
                    'In the shoot-out, a throw is a goal, a miss or a save.',
                ),
            )
            vibrate('warning')
        } else if (tag.awaits === 'action') {
            dispatch(logTag(matchId, tag.actor, tapped))
        } else if (tag.awaits === 'player' && tag.tapped.type === type) {
            dispatch(
                tagProgressed(
                    isShot(type) ? { ...tag, pressedAgain: true } : IDLE,
                ),
            )
        } else if (
            tag.awaits === 'player' ||
            (!('draft' in tag) && !dispatch(continuesShot(matchId, type)))
        ) {
            const dropped = tag.awaits === 'player' ? tag.tapped : undefined
            dispatch(infoCleared())
            dispatch(
                tagProgressed({
                    awaits: 'player',
                    tapped,
                    since: now(),
                    dropped,
                }),
            )
            vibrate('tick')
        }
    }

/** One touch. It stops the clock, and leaves a half-made tag as it is. */
export const tagTimeout =
    (matchId: string, side: Side): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        dispatch(
            storeDraft(matchId, {
                ...dispatch(presentMoment(matchId)),
                side,
                type: 'timeout',
            }),
        )
        dispatch(tagProgressed(tag.awaits === 'nothing' ? IDLE : tag))
        dispatch(announceHeldActions(matchId))
    }

/** Lights the zone under a finger that slides from a shot button. */
export const lightZone =
    (litZone?: Zone): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        if (
            (tag.awaits === 'origin' || tag.awaits === 'player') &&
            tag.litZone !== litZone
        ) {
            dispatch(tagProgressed({ ...tag, litZone }))
            vibrate('tick')
        }
    }

export const answerOrigin =
    (matchId: string, origin: Zone): Operation =>
    (dispatch, getState, { now }) => {
        dispatch(controlTouched({ control: origin, at: now() }))
        const { tag } = getState().live
        if (tag.awaits === 'origin') {
            void dispatch(
                changeMatch(matchId, `origin ${origin}`, matchLog =>
                    withOrigin(matchLog, tag.actionId, origin),
                ),
            )
            vibrate('tick')
        } else if (tag.awaits === 'player' && selectAsksOrigin(getState())) {
            dispatch(
                tagProgressed({
                    ...tag,
                    tapped: { ...tag.tapped, origin },
                    litZone: undefined,
                    pressedAgain: false,
                }),
            )
            vibrate('tick')
        }
    }

/** A finger leaves a shot button, over `zone` or over none. */
export const liftFromShot =
    (matchId: string, zone?: Zone): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        if (zone) {
            dispatch(answerOrigin(matchId, zone))
        } else {
            dispatch(
                tag.awaits === 'player' && tag.pressedAgain
                    ? tagProgressed(IDLE)
                    : lightZone(undefined),
            )
        }
    }

/** Drops a half-made tag. Returns whether there was one. */
export const dropTag = (): Operation<boolean> => (dispatch, getState) => {
    const { awaits } = getState().live.tag
    dispatch(tagProgressed(IDLE))
    return awaits !== 'nothing'
}
