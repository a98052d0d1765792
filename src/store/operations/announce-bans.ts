import { Actor } from '@handball/rules/drafts'
import { Operation } from '@handball/store/types'
import { keeperInGoal } from '@handball/rules/keepers'
import { newsShown } from '@handball/store/notice-state'
import { runningSuspensions } from '@handball/rules/suspensions'
import { sideOf } from '@handball/rules/sides'
import { vibrate } from '@handball/services/device/haptics'
import { actorText, numberText } from '@handball/rules/wording'
import {
    selectBan,
    selectCover,
    selectSuspensions,
} from '@handball/store/live-selectors'
import { selectRecord, selectSquads } from '@handball/store/selectors'

/** After a suspension: says if it disqualifies, or leaves the goal without its keeper. */
export const announceBans =
    (matchId: string, actor: Actor): Operation =>
    (dispatch, getState) => {
        const state = getState()
        const { side, playerId } = actor
        const ban = selectBan(state, matchId, playerId)
        const who = actorText(selectSquads(state, matchId), actor, numberText)
        const inGoal =
            state.live.matchId === matchId &&
            keeperInGoal(selectCover(state, matchId, side)) === playerId
        const sentences = [
            ban === 'disqualified' &&
                `${who} is disqualified: third suspension.`,
            ban && inGoal && `${who} was in goal. Choose a new keeper.`,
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
        const { match } = selectRecord(state, matchId)
        const over = runningSuspensions(
            selectSuspensions(state, matchId),
            fromSec,
        )
            .filter(({ endClockSec }) => endClockSec <= toSec)
            .map(({ teamId, playerId, disqualifies }) => {
                const who = actorText(
                    selectSquads(state, matchId),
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
