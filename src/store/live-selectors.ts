import { StoreState } from './types'
import { goalCover } from '@handball/rules/keepers'
import { numberText } from '@handball/rules/wording'
import { playerOf } from '@handball/rules/roster'
import { saveCredit } from '@handball/rules/tagging'
import { scoreOf } from '@handball/rules/actions'
import {
    Ban,
    Suspension,
    banOf,
    suspensionsOf,
} from '@handball/rules/suspensions'
import { BySide, GoalCover, Side } from '@handball/types/match'
import { createSelector, lruMemoize } from '@reduxjs/toolkit'
import { selectRecord, selectSquads } from './selectors'

// Every tile asks on every tap and tick, so each is worked out once.
const latestSuspensions = lruMemoize(suspensionsOf)
const latestScore = lruMemoize(scoreOf)

export const selectSuspensions = (
    state: StoreState,
    matchId: string,
): Suspension[] => latestSuspensions(selectRecord(state, matchId).actions)

export function selectScore(
    state: StoreState,
    matchId: string,
): BySide<number> {
    const { match, actions } = selectRecord(state, matchId)
    return latestScore(match, actions)
}

export const selectBan = (
    state: StoreState,
    matchId: string,
    playerId?: string,
): Ban | undefined =>
    banOf(selectSuspensions(state, matchId), playerId, state.live.clock.sec)

export const selectCover: (
    state: StoreState,
    matchId: string,
    side: Side,
) => GoalCover = createSelector(
    (state: StoreState, matchId: string) => selectRecord(state, matchId).match,
    (_: StoreState, __: string, side: Side) => side,
    (state: StoreState, matchId: string, side: Side) =>
        selectSquads(state, matchId)[side],
    goalCover,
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
    const squads = selectSquads(state, matchId)
    const credit = saveCredit(
        selectRecord(state, matchId).match,
        squads,
        tag.actor,
    )
    const squad = squads[credit.side]
    const keeper = playerOf(squad, credit.playerId)
    return (
        credit.shooterId &&
        `Saved by ${keeper ? numberText(keeper) : squad.team.shortName}`
    )
}
