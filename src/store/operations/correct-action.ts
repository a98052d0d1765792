import { MatchAction } from '@handball/types/action'
import { MatchRecord } from '@handball/types/record'
import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/types/parsed'
import { announceBans } from './announce-bans'
import { errorShown } from '@handball/store/notice-state'
import { selectRecord } from '@handball/store/selectors'
import { v4 as uuid } from 'uuid'
import { Draft, roomProblem } from '@handball/rules/drafts'
import { changeMatch, matchAt } from './change-match'
import {
    parseMoment,
    withDeleted,
    withEdited,
    withInserted,
} from '@handball/rules/corrections'

const current = (record: MatchRecord, id: string): MatchAction | undefined =>
    record.actions.find(action => action.id === id && !action.deleted)

/** Checks a typed time against the match's clock as it is now. */
export const checkTypedTime =
    (
        matchId: string,
        typed: string,
        original?: MatchAction,
    ): Operation<Parsed<Pick<Draft, 'period' | 'clockSec'>>> =>
    (_, getState, tools) => {
        const now = tools.now()
        const match = matchAt(getState(), matchId, now)
        return parseMoment(typed, match, { original, now })
    }

/** Edits the action `actionId`, or with none inserts a missed one. */
export const saveCorrection =
    (
        matchId: string,
        draft: Draft,
        actionId?: string,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const record = selectRecord(getState(), matchId)
        const before = actionId ? current(record, actionId) : undefined
        const gone = before
            ? undefined
            : 'That action is no longer in the match.'
        const problem = actionId ? gone : roomProblem(record)
        if (problem) {
            dispatch(errorShown(problem))
            return false
        }
        const stored = dispatch(
            changeMatch(matchId, 'the correction', (latest, now) =>
                before
                    ? withEdited(latest, before, draft)
                    : withInserted(latest, { draft, id: uuid(), now }),
            ),
        )
        if (draft.kind === 'suspension') {
            dispatch(announceBans(matchId, draft))
        }
        return stored
    }

export const removeAction =
    (matchId: string, actionId: string): Operation =>
    (dispatch, getState) => {
        const before = current(selectRecord(getState(), matchId), actionId)
        if (before) {
            void dispatch(
                changeMatch(matchId, 'the deletion', record =>
                    withDeleted(record, before),
                ),
            )
        }
    }
