import { Moment } from '@handball/types/match/moment'
import { Operation } from '@handball/store/types'
import { momentOf } from '@handball/rules/match/moments'
import { newsShown } from '@handball/store/notice-state'
import { playerOf } from '@handball/rules/teams/roster'
import { vibrate } from '@handball/services/device/haptics'
import { actorOf, traitsOf } from '@handball/rules/match/actions'
import { actorText, numberText } from '@handball/wording/match/match-wording'
import {
    runningSuspensions,
    sanctionOn,
} from '@handball/rules/match/suspensions'
import { selectInGoal, selectSuspensions } from './live-selectors'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

/** Says if an action disqualifies its player, or takes the keeper out of the goal. */
export const announcePunishment =
    (matchId: string, actionId: string): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const suspension = selectSuspensions(state, matchId).find(
            one => one.action.id === actionId,
        )
        if (!suspension?.action.playerId) {
            return
        }
        const { action, disqualifies } = suspension
        const lineUps = selectLineUps(state, matchId)
        const actor = actorOf(selectMatchLog(state, matchId).match, action)
        const inGoal = (at: Moment): string | undefined =>
            selectInGoal(state, matchId, actor.side, at).playerId
        const who = actorText(lineUps, actor, numberText)
        const next = playerOf(lineUps[actor.side], inGoal(momentOf(action)))
        const cause =
            traitsOf(action).punishment === 'suspension'
                ? 'third suspension'
                : traitsOf(action).name.toLowerCase()
        const isNews =
            sanctionOn(
                selectSuspensions(state, matchId),
                action.playerId,
                action,
            ) !== 'disqualified'
        const sentences = [
            disqualifies && isNews && `${who} is disqualified: ${cause}.`,
            inGoal(action) === action.playerId &&
                `${who} was in goal. ${next ? `${numberText(next)} goes in.` : 'Choose a new keeper.'}`,
        ].filter(Boolean)
        if (sentences.length > 0) {
            dispatch(newsShown(sentences.join(' ')))
        }
    }

/** Says whose suspension ran out while the clock went on from `from` to `toSec`. */
export const announceReturns =
    (matchId: string, from: Moment, toSec: number): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const { match } = selectMatchLog(state, matchId)
        const over = runningSuspensions(selectSuspensions(state, matchId), from)
            .filter(({ endClockSec }) => endClockSec <= toSec)
            .map(({ action, disqualifies }) => {
                const who = actorText(
                    selectLineUps(state, matchId),
                    actorOf(match, action),
                    numberText,
                )
                return disqualifies && action.playerId
                    ? `${who} (another player comes on)`
                    : who
            })
        if (over.length > 0) {
            dispatch(newsShown(`Suspension over: ${over.join(', ')}`))
            vibrate('warning')
        }
    }
