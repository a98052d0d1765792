import { LineUpPlayer } from '@handball/types/match/line-up'
import { Sanction } from '@handball/rules/match/suspensions'
import { Side } from '@handball/types/match/match'
import { StoreState } from '@handball/store/types'
import { isKeeper } from '@handball/rules/match/keepers'
import { selectMatchLog } from '@handball/store/selectors'
import { selectCount, selectInGoal, selectSanction } from './live-selectors'

/** A player, and what their tile shows beside the number. */
export interface Tile {
    player: LineUpPlayer
    sanction?: Sanction
    keepsGoal: boolean
    yellowCard: boolean
    suspensions: number
}

/** A team's tiles, in the order in which its players were added. */
export function selectTiles(
    state: StoreState,
    matchId: string,
    side: Side,
): Tile[] {
    const { match } = selectMatchLog(state, matchId)
    const inGoal = selectInGoal(state, matchId, side)
    return match.lineUps[side]
        .filter(player => player.active)
        .map(player => ({
            player,
            sanction: selectSanction(state, matchId, player.id),
            keepsGoal: isKeeper(match, { side, playerId: player.id }, inGoal),
            yellowCard:
                selectCount(state, matchId, player.id, 'yellowCards') > 0,
            suspensions: selectCount(state, matchId, player.id, 'suspensions'),
        }))
}
