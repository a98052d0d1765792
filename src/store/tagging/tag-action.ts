import { Operation } from '@handball/store/types'
import { announceSanction } from './announce-sanctions'
import { isShot } from '@handball/rules/match/actions'
import { selectSuspensions } from './live-selectors'
import { v4 as uuid } from 'uuid'
import { vibrate } from '@handball/services/device/haptics'
import {
    Actor,
    Draft,
    actionLimitProblem,
    sanctionedPlayerIn,
} from '@handball/rules/match/drafts'
import { IDLE, tagProgressed } from './live-state'
import {
    TYPE_NAMES,
    actorText,
    numberText,
} from '@handball/wording/match/match-wording'
import { TappedType, Zone } from '@handball/types/match/action'
import { changeMatch, matchAt } from '@handball/store/match/change-match'
import { errorShown, infoCleared } from '@handball/store/notice-state'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'
import {
    tappedDraft,
    withOriginOfLastTag,
    withTag,
} from '@handball/rules/tagging/tagging'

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
        const problem = actionLimitProblem(selectMatchLog(before, matchId))
        if (problem) {
            dispatch(tagProgressed(IDLE))
            dispatch(errorShown(problem))
            return
        }
        const lineUps = selectLineUps(before, matchId)
        const subject = `${TYPE_NAMES[draft.type]} ${actorText(lineUps, draft, numberText)}`
        void dispatch(
            changeMatch(matchId, subject, (matchLog, now) =>
                withTag(matchLog, lineUps, { draft, id: uuid(), now }),
            ),
        )
        dispatch(tagProgressed(isShot(draft.type) ? { step: 'origin' } : IDLE))
        vibrate('success')
        if (draft.type === 'suspension') {
            dispatch(announceSanction(matchId, draft))
        }
    }

export const tagAction =
    (matchId: string, type: TappedType): Operation =>
    (dispatch, getState, tools) => {
        const state = getState()
        const { tag } = state.live
        const now = tools.now()
        if (tag.step !== 'action') {
            // The second half of a double tap must not look as if the first had failed.
            const sinceLastChange =
                now - (selectMatchLog(state, matchId).seenAt ?? 0)
            if (tag.step !== 'override' && sinceLastChange > DOUBLE_TAP_MS) {
                dispatch(tagProgressed({ step: 'playerMissing' }))
                dispatch(infoCleared())
                vibrate('warning')
            }
            return
        }
        const draft = tappedDraft(
            matchAt(state, matchId, now),
            selectLineUps(state, matchId),
            { actor: tag.actor, type, now },
        )
        const suspensions = selectSuspensions(state, matchId)
        const sanctioned = sanctionedPlayerIn(draft, suspensions)
        if (sanctioned) {
            dispatch(tagProgressed({ step: 'override', draft, sanctioned }))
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
                changeMatch(matchId, `origin ${zone}`, matchLog =>
                    withOriginOfLastTag(matchLog, zone),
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
