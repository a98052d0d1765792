import { Operation } from '@handball/store/types'
import { announceBans } from './announce-bans'
import { errorShown } from '@handball/store/notice-state'
import { isShot } from '@handball/rules/actions'
import { selectSuspensions } from '@handball/store/live-selectors'
import { v4 as uuid } from 'uuid'
import { vibrate } from '@handball/services/device/haptics'
import { ActionKind, Zone } from '@handball/types/action'
import { Actor, Draft, objectionTo, roomProblem } from '@handball/rules/drafts'
import { IDLE, tagProgressed } from '@handball/store/live-state'
import { KIND_NAMES, actorText, numberText } from '@handball/rules/wording'
import { changeMatch, matchAt } from './change-match'
import { selectRecord, selectSquads } from '@handball/store/selectors'
import {
    tappedDraft,
    withOriginOfLastTag,
    withTag,
} from '@handball/rules/tagging'

/** Choosing the next player also leaves an asked origin unknown. */
export const chooseActor =
    (actor: Actor): Operation =>
    dispatch => {
        dispatch(tagProgressed({ step: 'action', actor }))
        vibrate('tick')
    }

const logDraft =
    (matchId: string, draft: Draft): Operation =>
    (dispatch, getState) => {
        const before = getState()
        const problem = roomProblem(selectRecord(before, matchId))
        if (problem) {
            dispatch(tagProgressed(IDLE))
            dispatch(errorShown(problem))
            return
        }
        const squads = selectSquads(before, matchId)
        const subject = `${KIND_NAMES[draft.kind]} ${actorText(squads, draft, numberText)}`
        void dispatch(
            changeMatch(matchId, subject, (record, now) =>
                withTag(record, squads, { draft, id: uuid(), now }),
            ),
        )
        dispatch(tagProgressed(isShot(draft.kind) ? { step: 'origin' } : IDLE))
        vibrate('success')
        if (draft.kind === 'suspension') {
            dispatch(announceBans(matchId, draft))
        }
    }

/** Logs for the chosen player. Returns whether the origin is now asked. */
export const tagAction =
    (matchId: string, kind: ActionKind): Operation<boolean> =>
    (dispatch, getState, tools) => {
        const state = getState()
        const { tag } = state.live
        if (tag.step !== 'action') {
            // The second half of a double tap comes here too, so no notice.
            if (tag.step === 'idle') {
                vibrate('warning')
            }
            return false
        }
        const now = tools.now()
        const draft = tappedDraft(
            matchAt(state, matchId, now),
            selectSquads(state, matchId),
            { actor: tag.actor, kind, now },
        )
        const suspensions = selectSuspensions(state, matchId)
        const objection = objectionTo(draft, tag.actor, suspensions)
        if (objection) {
            dispatch(tagProgressed({ step: 'override', draft, objection }))
            vibrate('warning')
            return false
        }
        dispatch(logDraft(matchId, draft))
        return isShot(kind)
    }

/** An action logged anyway keeps the clock time of its tap. */
export const answerOverride =
    (matchId: string, logAnyway: boolean): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        if (tag.step === 'override') {
            dispatch(
                logAnyway ? logDraft(matchId, tag.draft) : tagProgressed(IDLE),
            )
        }
    }

/** Lights the zone under a finger that slides from a shot button. */
export const lightZone =
    (litZone?: Zone): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        if (tag.step === 'origin' && tag.litZone !== litZone) {
            dispatch(tagProgressed({ step: 'origin', litZone }))
            vibrate('tick')
        }
    }

export const answerOrigin =
    (matchId: string, zone: Zone): Operation =>
    (dispatch, getState) => {
        if (getState().live.tag.step === 'origin') {
            void dispatch(
                changeMatch(matchId, `origin ${zone}`, record =>
                    withOriginOfLastTag(record, zone),
                ),
            )
            vibrate('tick')
        }
    }

/** Drops a half-made tag: the chosen player, or the question for the origin. */
export const dropTag = (): Operation => dispatch => {
    dispatch(tagProgressed(IDLE))
}
