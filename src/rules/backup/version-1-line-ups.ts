import { LineUpPlayer } from '@handball/types/match/line-up'
import { MatchLog } from '@handball/types/match/match-log'
import { Player } from '@handball/types/teams/team'
import { Version1Player } from '@handball/types/backup/version-1'
import { playerReferences } from './checks'
import { Match, Side } from '@handball/types/match/match'
import {
    byNumber,
    hasOwnName,
    onlyActive,
    playerOf,
    wearerOf,
} from '@handball/rules/teams/roster'
import { lineUpPlayerOf, listedPlayers } from '@handball/rules/match/line-ups'

/** A finished match showed the name and number that a player had when it was finished. */
function asPlayed(
    player: Version1Player,
    { status, finishedAt }: Match,
): LineUpPlayer {
    const finishedMs = finishedAt ? Date.parse(finishedAt) : 0
    const since = (player.formerly ?? []).filter(
        ({ until }) => Date.parse(until) > finishedMs,
    )
    const [then] = since
    if (!then || status !== 'finished') {
        return lineUpPlayerOf(player)
    }
    // A player known only by number got the first name given afterwards.
    const { name } = [...since, player].find(hasOwnName) ?? then
    return lineUpPlayerOf({ ...player, number: then.number, name })
}

const UNREADABLE_NAME = 'Unreadable player'

export const isUnreadablePlayer = ({ name }: LineUpPlayer): boolean =>
    name === UNREADABLE_NAME

const unreadablePlayer = (id: string): LineUpPlayer => ({
    id,
    number: 0,
    name: UNREADABLE_NAME,
    position: 'CB',
    active: false,
})

/** Those whom the match's tables listed, and anybody else whom undo or redo can bring back. */
export function version1LineUp(
    { match, actions, undo, redo }: MatchLog,
    side: Side,
    roster: Version1Player[],
): LineUpPlayer[] {
    const players = roster.map(player => asPlayed(player, match))
    const playing =
        match.status === 'finished'
            ? listedPlayers(
                  { players },
                  actions.filter(action => !action.deleted),
              )
            : onlyActive({ players })
    // Its tables could list a number twice.
    const wearer = (number: number): LineUpPlayer | undefined =>
        wearerOf({ players: playing }, number) ??
        playing.find(player => player.number === number)
    const versions = [...undo, ...redo].flatMap(entry => entry.versions ?? [])
    const named = new Set(
        [...actions, ...versions]
            .flatMap(action => playerReferences(match, action))
            .flatMap(one => (one.side === side && one.playerId) || []),
    )
    return [
        ...players
            .filter(player => playing.includes(player) || named.has(player.id))
            .map(player => ({
                ...player,
                active: wearer(player.number) === player,
            }))
            .sort(byNumber),
        ...[...named]
            .filter(id => !playerOf({ players }, id))
            .map(unreadablePlayer),
    ]
}

/** Completes a line-up that was made while its team could not be read. */
export function withPlayersFound(
    matchLog: MatchLog,
    side: Side,
    roster: Player[],
): MatchLog {
    const { match } = matchLog
    const found = roster.filter(player => !isUnreadablePlayer(player))
    const own = match.lineUps[side]
    if (
        !own.some(
            one =>
                isUnreadablePlayer(one) && playerOf({ players: found }, one.id),
        )
    ) {
        return matchLog
    }
    const players = new Map(
        [
            ...own,
            ...version1LineUp(matchLog, side, found),
            ...own.filter(player => !isUnreadablePlayer(player)),
        ].map(player => [player.id, player]),
    )
    const lineUp = [...players.values()].sort(byNumber)
    return {
        ...matchLog,
        match: { ...match, lineUps: { ...match.lineUps, [side]: lineUp } },
    }
}
