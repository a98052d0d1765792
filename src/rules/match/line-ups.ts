import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { NewName } from '@handball/types/teams/new-name'
import { PlayerPool } from '@handball/rules/teams/player-entries'
import { Roster } from '@handball/types/teams/team'
import { readClock } from './clock'
import {
    BEFORE_THROW_OFF,
    goalkeepersOf,
    inGoalAt,
    keeperSpellsOf,
    withKeeperChange,
} from './keepers'
import { LineUp, LineUpPlayer } from '@handball/types/match/line-up'
import { Match, Side } from '@handball/types/match/match'
import {
    byNumber,
    hasOwnName,
    isRenamed,
    onlyActive,
    playerOf,
    withChangedPlayers,
    withNameOf,
} from '@handball/rules/teams/roster'
import { bySide, teamIdOf } from './sides'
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
    onlyActive(roster).map(lineUpPlayerOf)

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
 * The line-up, then the rest of the roster. Whoever has taken part keeps their
 * number when taken out, so that adding it again brings their sanctions back.
 */
export function lineUpPool(
    { match, actions }: MatchPlay,
    side: Side,
    roster: Roster,
): PlayerPool {
    const players = match.lineUps[side]
    const named = playersNamedIn(actions.filter(action => !action.deleted))
    const wearers = players.filter(one => one.active || named.has(one.id))
    const others = roster.players
        .filter(one => !playerOf({ players: wearers }, one.id))
        .map(one => ({
            ...(playerOf({ players }, one.id) ?? lineUpPlayerOf(one)),
            active: one.active,
        }))
    return { wearers, others, involvedIds: named }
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
    const players = withChangedPlayers(play.match.lineUps[side], changed)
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
    // Until the first shot, a keeper who proves to be no GK was never in goal.
    const hasKeptGoal = (id: string): boolean =>
        hasFacedShots ||
        goalkeepersOf(players).some(keeper => keeper.id === id) ||
        !goalkeepersOf(play.match.lineUps[side]).some(
            keeper => keeper.id === id,
        )
    const firstGoalkeeperId = goalkeepersOf(players)[0]?.id
    if (
        !isFirstStored &&
        first?.playerId &&
        first.playerId !== firstGoalkeeperId &&
        hasKeptGoal(first.playerId)
    ) {
        match = withKeeperChange(match, side, {
            ...BEFORE_THROW_OFF,
            playerId: first.playerId,
        })
    }

    const moment = momentOf(readClock(match, now))
    const derived = inGoalAt({ match, actions }, side, moment).playerId
    const kept = inGoalAt(play, side, moment).playerId ?? derived
    const leaves =
        kept && !(playerOf({ players }, kept)?.active && hasKeptGoal(kept))
    const playerId = leaves ? firstGoalkeeperId : kept
    return playerId === derived
        ? match
        : withKeeperChange(match, side, {
              ...moment,
              playerId,
              createdAt: nextCreatedAt(play, now),
          })
}

/** The match with these names, or nothing if it has them already. */
export function withNewNames(
    match: Match,
    names: NewName[],
): Match | undefined {
    const renamed = bySide(side =>
        match.lineUps[side].flatMap(player => {
            const named = playerOf({ players: names }, player.id)
            return named &&
                isRenamed(player, named) &&
                !(named.isFirst && hasOwnName(player))
                ? withNameOf(player, named)
                : []
        }),
    )
    return renamed.home.length + renamed.away.length > 0
        ? {
              ...match,
              lineUps: bySide(side =>
                  withChangedPlayers(match.lineUps[side], renamed[side]),
              ),
          }
        : undefined
}
