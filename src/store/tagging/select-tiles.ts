import { LineUpPlayer } from '@handball/types/match/line-up'
import { Side } from '@handball/types/match/match'
import { StoreState } from '@handball/store/types'
import { createSelector } from '@reduxjs/toolkit'
import { isKeeper } from '@handball/rules/match/keepers'
import { selectMatchLog } from '@handball/store/selectors'
import { Sanction, sanctionOn } from '@handball/rules/match/suspensions'
import { selectCounts, selectInGoal, selectSuspensions } from './live-selectors'

/** A player, and what their tile shows beside the number. */
export interface Tile {
    player: LineUpPlayer
    sanction?: Sanction
    keepsGoal: boolean
    yellowCard: boolean
    suspensions: number
}

/** A team's tiles, in the order in which its players were added. */
export const selectTiles: (
    state: StoreState,
    matchId: string,
    side: Side,
) => Tile[] = createSelector(
    (state: StoreState, matchId: string) =>
        selectMatchLog(state, matchId).match,
    (_: StoreState, __: string, side: Side) => side,
    (state: StoreState, matchId: string, side: Side) =>
        selectInGoal(state, matchId, side),
    (state: StoreState) => state.live.clock,
    selectSuspensions,
    selectCounts,
    (match, side, inGoal, clock, suspensions, counts) =>
        match.lineUps[side]
            .filter(player => player.active)
            .map(player => ({
                player,
                sanction: sanctionOn(suspensions, player.id, clock),
                keepsGoal: isKeeper(
                    match,
                    { side, playerId: player.id },
                    inGoal,
                ),
                yellowCard: Boolean(counts.get(player.id)?.yellowCards),
                suspensions: counts.get(player.id)?.suspensions ?? 0,
            })),
)
