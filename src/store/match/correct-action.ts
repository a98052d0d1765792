import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/utils/parsed'
import { announcePunishment } from '@handball/store/tagging/announce-sanctions'
import { errorShown } from '@handball/store/notice-state'
import { parseMoment } from '@handball/forms/match/parse-moment'
import { selectMatchLog } from '@handball/store/selectors'
import { selectTaggedVideo } from '@handball/store/tagging/live-selectors'
import { v4 as uuid } from 'uuid'
import { Draft, actionLimitProblem } from '@handball/rules/match/drafts'
import { changeMatch, matchAt } from './change-match'
import {
    withDeleted,
    withEdited,
    withInserted,
} from '@handball/rules/match/corrections'

const current = (matchLog: MatchLog, id: string): MatchAction | undefined =>
    matchLog.actions.find(action => action.id === id && !action.deleted)

/** Checks a typed time against the match's clock as it is now. */
export const checkTypedTime =
    (
        matchId: string,
        typed: string,
        original?: MatchAction,
        period?: number,
    ): Operation<Parsed<Moment>> =>
    (_, getState, tools) => {
        const now = tools.now()
        // A video may have been wound back: the furthest point reached counts.
        const match = selectTaggedVideo(getState(), matchId)
            ? selectMatchLog(getState(), matchId).match
            : matchAt(getState(), matchId, now)
        return parseMoment(typed, match, { original, period, now })
    }

/** Edits the action `actionId`, or with none inserts a missed one. */
export const saveCorrection =
    (
        matchId: string,
        draft: Draft,
        actionId?: string,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const matchLog = selectMatchLog(getState(), matchId)
        const before = actionId ? current(matchLog, actionId) : undefined
        const gone = before
            ? undefined
            : 'That action is no longer in the match.'
        const problem = actionId ? gone : actionLimitProblem(matchLog)
        if (problem) {
            dispatch(errorShown(problem))
            return false
        }
        const id = actionId ?? uuid()
        const stored = dispatch(
            changeMatch(matchId, 'the correction', (latest, now) =>
                before
                    ? withEdited(latest, before, draft, now)
                    : withInserted(latest, { draft, id, now }),
            ),
        )
        dispatch(announcePunishment(matchId, id))
        return stored
    }

export const removeAction =
    (matchId: string, actionId: string): Operation =>
    (dispatch, getState) => {
        const before = current(selectMatchLog(getState(), matchId), actionId)
        if (before) {
            void dispatch(
                changeMatch(matchId, 'the deletion', (matchLog, now) =>
                    withDeleted(matchLog, before, now),
                ),
            )
        }
    }
