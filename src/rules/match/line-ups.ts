import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { readClock } from './clock'
import { teamIdOf } from './sides'
import {
    BEFORE_THROW_OFF,
    goalkeepersOf,
    inGoalAt,
    keeperSpellsOf,
    withKeeperChange,
} from './keepers'
import { LineUp, LineUpPlayer } from '@handball/types/match/line-up'
import { Match, Side } from '@handball/types/match/match'
import { activePlayers, byNumber } from '@handball/rules/teams/roster'
import { isShotAt, playersNamedIn } from './actions'
import { momentOf, nextCreatedAt } from './moments'

export const lineUpPlayerOf = ({
    id,
    number,
    name,
    position,
    active,
}: LineUpPlayer): LineUpPlayer => ({ id, number, name, position, active })

/** Everybody on the roster, by shirt number. */
export const wholeLineUp = (roster: Roster): LineUpPlayer[] =>
    activePlayers(roster).map(lineUpPlayerOf)

/** Active players and all who took part, by number. Taking part wins a number. */
export function listedPlayers(
    { players }: Pick<LineUp, 'players'>,
    actions: MatchAction[],
): LineUpPlayer[] {
    const named = playersNamedIn(actions)
    const taken = new Set(
        players.filter(one => named.has(one.id)).map(one => one.number),
    )
    return players
        .filter(
            one => named.has(one.id) || (one.active && !taken.has(one.number)),
        )
        .sort(byNumber)
}

/**
 * Changes players of a line-up, or adds them at its end, so that tiles keep
 * their places. Whoever is in goal stays there, unless they are taken out.
 */
export function withLineUpPlayers(
    play: MatchPlay,
    side: Side,
    changed: LineUpPlayer[],
    now: number,
): Match {
    const { actions } = play
    const players = [
        ...new Map(
            [...play.match.lineUps[side], ...changed].map(player => [
                player.id,
                player,
            ]),
        ).values(),
    ]
    let match = {
        ...play.match,
        lineUps: { ...play.match.lineUps, [side]: players },
    }
    const [first] = keeperSpellsOf(play, side)
    const hasFacedShots = actions.some(
        action => !action.deleted && isShotAt(match, side, action),
    )
    const isFirstStored = match.keeperChanges.some(
        ({ teamId, createdAt }) =>
            teamId === teamIdOf(match, side) &&
            createdAt === BEFORE_THROW_OFF.createdAt,
    )
    if (
        hasFacedShots &&
        !isFirstStored &&
        first?.playerId &&
        first.playerId !== goalkeepersOf(players)[0]?.id
    ) {
        match = withKeeperChange(match, side, {
            ...BEFORE_THROW_OFF,
            playerId: first.playerId,
        })
    }

    const moment = momentOf(readClock(match, now))
    const derived = inGoalAt({ match, actions }, side, moment).playerId
    const kept =
        (hasFacedShots && inGoalAt(play, side, moment).playerId) || derived
    const isOut = players.some(({ id, active }) => id === kept && !active)
    const playerId = isOut ? goalkeepersOf(players)[0]?.id : kept
    return playerId === derived
        ? match
        : withKeeperChange(match, side, {
              ...moment,
              playerId,
              createdAt: nextCreatedAt(play, now),
          })
}
