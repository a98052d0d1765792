import { Operation } from '@handball/store/types'
import { announcePunishment } from './announce-sanctions'
import { briefText } from '@handball/wording/match/match-wording'
import { bySide } from '@handball/rules/match/sides'
import { changeMatch } from '@handball/store/match/change-match'
import { errorShown } from '@handball/store/notice-state'
import { v4 as uuid } from 'uuid'
import { vibrate } from '@handball/services/device/haptics'
import { Actor, isShot, shooterOfSave } from '@handball/rules/match/actions'
import {
    Draft,
    actionLimitProblem,
    sanctionedPlayerIn,
} from '@handball/rules/match/drafts'
import { IDLE, TagProgress, shotPressed, tagProgressed } from './live-state'
import {
    TappedAction,
    mayBeOwnSave,
    missIfBlocked,
    ownSave,
    tappedDraft,
    withTag,
} from '@handball/rules/tagging/tagging'
import { selectInGoal, selectSuspensions } from './live-selectors'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

/** Returns the new action's id, unless the match is full. */
export const storeDraft =
    (matchId: string, draft: Draft): Operation<string | undefined> =>
    (dispatch, getState) => {
        const state = getState()
        const problem = actionLimitProblem(selectMatchLog(state, matchId))
        if (problem) {
            dispatch(tagProgressed(IDLE))
            dispatch(errorShown(problem))
            return undefined
        }
        const id = uuid()
        const subject = briefText(
            selectLineUps(state, matchId),
            draft.type,
            draft,
        )
        void dispatch(
            changeMatch(matchId, subject, (matchLog, now) =>
                withTag(matchLog, { draft, id, now }),
            ),
        )
        vibrate('success')
        return id
    }

const logDraft =
    (matchId: string, draft: Draft): Operation =>
    (dispatch, getState, { now }) => {
        const inGoal = selectInGoal(getState(), matchId, draft.side, draft)
        const actionId = dispatch(
            storeDraft(matchId, missIfBlocked(draft, inGoal)),
        )
        if (actionId && isShot(draft.type)) {
            dispatch(shotPressed({ actionId, button: draft.type, at: now() }))
            if (!draft.origin && getState().live.clock.phase !== 'shootOut') {
                dispatch(tagProgressed({ awaits: 'origin', actionId }))
            }
        } else if (actionId) {
            dispatch(announcePunishment(matchId, actionId))
        }
    }

const ask =
    (question: TagProgress): Operation =>
    dispatch => {
        dispatch(tagProgressed(question))
        vibrate('warning')
    }

const logUnlessSanctioned =
    (matchId: string, draft: Draft): Operation =>
    (dispatch, getState) => {
        const sanctioned = sanctionedPlayerIn(
            draft,
            selectSuspensions(getState(), matchId),
        )
        dispatch(
            sanctioned
                ? ask({ awaits: 'override', draft, sanctioned })
                : logDraft(matchId, draft),
        )
    }

/** Logs a tag that has its player and its action, or asks what is in doubt. */
export const logTag =
    (matchId: string, actor: Actor, tapped: TappedAction): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const matchLog = selectMatchLog(state, matchId)
        const inGoal = bySide(side =>
            selectInGoal(state, matchId, side, tapped),
        )
        const draft = tappedDraft(matchLog.match, inGoal, actor, tapped)
        dispatch(
            mayBeOwnSave(matchLog, inGoal, draft)
                ? ask({ awaits: 'saveMeaning', draft })
                : logUnlessSanctioned(matchId, draft),
        )
    }

/** With `isOwnSave`, the tapped player is the keeper. Otherwise their shot was saved. */
export const answerSaveMeaning =
    (matchId: string, isOwnSave: boolean): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        if (tag.awaits === 'saveMeaning') {
            const { draft } = tag
            dispatch(
                logUnlessSanctioned(
                    matchId,
                    isOwnSave
                        ? { ...draft, ...ownSave(shooterOfSave(draft)) }
                        : draft,
                ),
            )
        }
    }

/** An action logged anyway keeps the clock time of its tap. */
export const answerOverride =
    (matchId: string, logAnyway: boolean): Operation =>
    (dispatch, getState) => {
        const { tag } = getState().live
        if (tag.awaits === 'override') {
            dispatch(
                logAnyway ? logDraft(matchId, tag.draft) : tagProgressed(IDLE),
            )
        }
    }
