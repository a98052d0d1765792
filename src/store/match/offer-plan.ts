import { Operation } from '@handball/store/types'
import { USUAL_HALF_SEC } from '@handball/rules/match/match-details'
import { bySide } from '@handball/rules/match/sides'
import { isoDateOf } from '@handball/utils/date-text'
import { openLastMatch } from '@handball/store/teams/open-last-match'
import {
    TypedMatchPlan,
    typedDetailsOf,
    typedSideOf,
} from '@handball/forms/match/match-form'
import {
    selectLastMatch,
    selectRememberedTeam,
} from '@handball/store/teams/team-selectors'

/** A new match takes after the last one. */
export const offerPlan =
    (): Operation<Promise<TypedMatchPlan>> => async (dispatch, getState) => {
        await dispatch(openLastMatch())
        const remembered = selectRememberedTeam(getState())
        return {
            ...bySide(side => typedSideOf(remembered[side])),
            ...typedDetailsOf({
                halfLengthSec: USUAL_HALF_SEC,
                ...selectLastMatch(getState()),
                date: isoDateOf(Date.now()),
            }),
        }
    }
