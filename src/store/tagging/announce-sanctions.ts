import { Actor } from '@handball/rules/match/drafts'
import { Operation } from '@handball/store/types'
import { keeperInGoal } from '@handball/rules/match/keepers'
import { newsShown } from '@handball/store/notice-state'
import { runningSuspensions } from '@handball/rules/match/suspensions'
import { sideOf } from '@handball/rules/match/sides'
import { vibrate } from '@handball/services/device/haptics'
import { actorText, numberText } from '@handball/wording/match/match-wording'
import {
    selectInGoal,
    selectSanction,
    selectSuspensions,
} from './live-selectors'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

/** After a suspension: says if it disqualifies, or leaves the goal without its keeper. */
export const announceSanction =
    (matchId: string, actor: Actor): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const { side, playerId } = actor
        const sanction = selectSanction(state, matchId, playerId)
        const who = actorText(selectLineUps(state, matchId), actor, numberText)
        const inGoal =
            state.live.matchId === matchId &&
            keeperInGoal(selectInGoal(state, matchId, side)) === playerId
        const sentences = [
            sanction === 'disqualified' &&
                `${who} is disqualified: third suspension.`,
            sanction && inGoal && `${who} was in goal. Choose a new keeper.`,
        ].filter(Boolean)
        if (sentences.length > 0) {
            dispatch(newsShown(sentences.join(' ')))
        }
    }

/** Says whose suspension ran out while the clock went from `fromSec` to `toSec`. */
export const announceReturns =
    (matchId: string, fromSec: number, toSec: number): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const { match } = selectMatchLog(state, matchId)
        const over = runningSuspensions(
            selectSuspensions(state, matchId),
            fromSec,
        )
            .filter(({ endClockSec }) => endClockSec <= toSec)
            .map(({ teamId, playerId, disqualifies }) => {
                const who = actorText(
                    selectLineUps(state, matchId),
                    { side: sideOf(match, teamId), playerId },
                    numberText,
                )
                return disqualifies ? `${who} (another player comes on)` : who
            })
        if (over.length > 0) {
            dispatch(newsShown(`Suspension over: ${over.join(', ')}`))
            vibrate('warning')
        }
    }
