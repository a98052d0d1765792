// What the clock's controls need to know when the video is before play that is already tagged.
import { Operation } from '@handball/store/types'
import { clockText } from '@handball/utils/clock-text'
import { compareMoments } from '@handball/rules/match/moments'
import { countInStoppage } from '@handball/rules/video/video-clock-changes'
import { countText } from '@handball/utils/text'
import { periodOf } from '@handball/rules/match/periods'
import { selectMatchLog } from '@handball/store/selectors'
import { errorShown, newsShown } from '@handball/store/notice-state'
import {
    selectIsWoundBack,
    selectVideoTagging,
} from '@handball/store/tagging/live-selectors'

type PeriodChange = Operation<Promise<boolean>>

/** The menu changes the furthest period, so the video must be in it. */
export const inFurthestPeriod =
    (matchId: string, change: PeriodChange): PeriodChange =>
    async (dispatch, getState) => {
        const state = getState()
        const { match } = selectMatchLog(state, matchId)
        if (selectIsWoundBack(state, matchId)) {
            const name = periodOf(match, match.period).name.toLowerCase()
            dispatch(errorShown(`Wind the video on to the ${name} first.`))
            return false
        }
        return dispatch(change)
    }

/** A period that began before them would take the later actions in. */
export const afterLastAction =
    (matchId: string, change: PeriodChange): PeriodChange =>
    async (dispatch, getState) => {
        const state = getState()
        if (
            selectVideoTagging(state, matchId) &&
            selectMatchLog(state, matchId).actions.some(
                action =>
                    !action.deleted &&
                    compareMoments(action, state.live.clock) > 0,
            )
        ) {
            dispatch(
                errorShown('Wind the video on past the last action first.'),
            )
            return false
        }
        return dispatch(inFurthestPeriod(matchId, change))
    }

/** For a clock that has just been stopped. */
export const announceHeldActions =
    (matchId: string): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const tagging = selectVideoTagging(state, matchId)
        const held =
            tagging &&
            countInStoppage(
                selectMatchLog(state, matchId).actions,
                tagging.clockChanges,
                tagging.positionSec,
            )
        if (held) {
            dispatch(
                newsShown(
                    `${countText(held, 'later action')} now at ${clockText(state.live.clock.clockSec)}. Tap Start where play goes on.`,
                ),
            )
        }
    }
