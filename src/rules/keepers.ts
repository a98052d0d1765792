import { GoalCover, Match, Side } from '@handball/types/match'
import { Player, Squad } from '@handball/types/team'
import { playerOf, rosterOf } from './roster'

/** Until somebody is chosen, the roster's first GK is in goal. */
export function goalCover(match: Match, side: Side, squad: Squad): GoalCover {
    const chosen = match.keepers?.[side]
    const keeper = playerOf(squad, chosen?.playerId)
    return {
        playerId: keeper?.active
            ? keeper.id
            : rosterOf(squad).find(player => player.position === 'GK')?.id,
        empty: chosen?.empty ?? false,
    }
}

export const keeperInGoal = (cover: GoalCover): string | undefined =>
    cover.empty ? undefined : cover.playerId

export const isKeeper = (player: Player, cover: GoalCover): boolean =>
    player.position === 'GK' || player.id === cover.playerId

export const sameCover = (one?: GoalCover, other?: GoalCover): boolean =>
    one?.playerId === other?.playerId && one?.empty === other?.empty

export const withCover = (match: Match, side: Side, cover: GoalCover): Match =>
    sameCover(match.keepers?.[side], cover)
        ? match
        : { ...match, keepers: { ...match.keepers, [side]: cover } }
