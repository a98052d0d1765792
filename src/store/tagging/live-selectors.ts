import { StoreState } from '@handball/store/types'
import { inGoalOf } from '@handball/rules/match/keepers'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { saveCredit } from '@handball/rules/tagging/tagging'
import { scoreOf } from '@handball/rules/match/actions'
import { BySide, InGoal, Side } from '@handball/types/match/match'
import {
    Sanction,
    Suspension,
    sanctionOn,
    suspensionsOf,
} from '@handball/rules/match/suspensions'
import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

// Every tile asks on every tap and tick, so each is worked out once.
const latestSuspensions = lruMemoize(suspensionsOf)
const latestScore = lruMemoize(scoreOf)

export const selectSuspensions = (
    state: StoreState,
    matchId: string,
): Suspension[] => latestSuspensions(selectMatchLog(state, matchId).actions)

export function selectScore(
    state: StoreState,
    matchId: string,
): BySide<number> {
    const { match, actions } = selectMatchLog(state, matchId)
    return latestScore(match, actions)
}

export const selectSanction = (
    state: StoreState,
    matchId: string,
    playerId?: string,
): Sanction | undefined =>
    sanctionOn(
        selectSuspensions(state, matchId),
        playerId,
        state.live.clock.sec,
    )

export const selectInGoal: (
    state: StoreState,
    matchId: string,
    side: Side,
) => InGoal = createSelector(
    (state: StoreState, matchId: string) =>
        selectMatchLog(state, matchId).match,
    (_: StoreState, __: string, side: Side) => side,
    (state: StoreState, matchId: string, side: Side) =>
        selectLineUps(state, matchId)[side],
    inGoalOf,
)

/** Set while Save would mean that the chosen player's own shot was saved. */
export function selectSavedByText(
    state: StoreState,
    matchId: string,
): string | undefined {
    const { tag } = state.live
    if (tag.step !== 'action') {
        return undefined
    }
    const lineUps = selectLineUps(state, matchId)
    const credit = saveCredit(
        selectMatchLog(state, matchId).match,
        lineUps,
        tag.actor,
    )
    const lineUp = lineUps[credit.side]
    const keeper = playerOf(lineUp, credit.playerId)
    return (
        credit.shooterId &&
        `Saved by ${keeper ? numberText(keeper) : lineUp.team.shortName}`
    )
}
