import { InGoal, Match, Side } from '@handball/types/match/match'
import { Player, Roster } from '@handball/types/teams/team'
import { activePlayers, playerOf } from '@handball/rules/teams/roster'

/** Until somebody is chosen, the roster's first GK is in goal. */
export function inGoalOf(match: Match, side: Side, lineUp: Roster): InGoal {
    const chosen = match.keepers?.[side]
    const keeper = playerOf(lineUp, chosen?.playerId)
    return {
        playerId: keeper?.active
            ? keeper.id
            : activePlayers(lineUp).find(player => player.position === 'GK')
                  ?.id,
        empty: chosen?.empty ?? false,
    }
}

export const keeperInGoal = (cover: InGoal): string | undefined =>
    cover.empty ? undefined : cover.playerId

export const isKeeper = (player: Player, cover: InGoal): boolean =>
    player.position === 'GK' || player.id === cover.playerId

export const sameInGoal = (one?: InGoal, other?: InGoal): boolean =>
    one?.playerId === other?.playerId && one?.empty === other?.empty

export const withInGoal = (match: Match, side: Side, cover: InGoal): Match =>
    sameInGoal(match.keepers?.[side], cover)
        ? match
        : { ...match, keepers: { ...match.keepers, [side]: cover } }
