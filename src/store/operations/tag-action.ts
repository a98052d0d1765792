import { Operation } from '@handball/store/types'
import { announceBans } from './announce-bans'
import { isShot } from '@handball/rules/actions'
import { selectSuspensions } from '@handball/store/live-selectors'
import { v4 as uuid } from 'uuid'
import { vibrate } from '@handball/services/device/haptics'
import { ActionKind, Zone } from '@handball/types/action'
import { Actor, Draft, objectionTo, roomProblem } from '@handball/rules/drafts'
import { IDLE, tagProgressed } from '@handball/store/live-state'
import { KIND_NAMES, actorText, numberText } from '@handball/rules/wording'
import { changeMatch, matchAt } from './change-match'
import { errorShown, infoCleared } from '@handball/store/notice-state'
import { selectRecord, selectSquads } from '@handball/store/selectors'
import {
    tappedDraft,
    withOriginOfLastTag,
    withTag,
} from '@handball/rules/tagging'

const DOUBLE_TAP_MS = 800

/** Choosing the next player also leaves an asked origin unknown. */
export const chooseActor =
    (actor: Actor): Operation =>
    dispatch => {
        dispatch(tagProgressed({ step: 'action', actor }))
        dispatch(infoCleared())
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

export const tagAction =
    (matchId: string, kind: ActionKind): Operation =>
    (dispatch, getState, tools) => {
        const state = getState()
        const { tag } = state.live
        const now = tools.now()
        if (tag.step !== 'action') {
            // The second half of a double tap must not look as if the first had failed.
            const sinceLastChange =
                now - (selectRecord(state, matchId).seenAt ?? 0)
            if (tag.step !== 'override' && sinceLastChange > DOUBLE_TAP_MS) {
                dispatch(tagProgressed({ step: 'playerMissing' }))
                dispatch(infoCleared())
                vibrate('warning')
            }
            return
        }
        const draft = tappedDraft(
            matchAt(state, matchId, now),
            selectSquads(state, matchId),
            { actor: tag.actor, kind, now },
        )
        const suspensions = selectSuspensions(state, matchId)
        const objection = objectionTo(draft, suspensions)
        if (objection) {
            dispatch(tagProgressed({ step: 'override', draft, objection }))
            vibrate('warning')
        } else {
            dispatch(logDraft(matchId, draft))
        }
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

/** Drops the chosen player or the question for the origin. Returns whether there was one. */
export const dropTag = (): Operation<boolean> => (dispatch, getState) => {
    const { step } = getState().live.tag
    dispatch(tagProgressed(IDLE))
    return step === 'action' || step === 'origin'
}
