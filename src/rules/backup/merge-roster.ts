import { LineUpPlayer } from '@handball/types/match/line-up'
import { isUnreadablePlayer } from './version-1-line-ups'
import { unreadableRoster } from '@handball/rules/teams/teams'
import { withOwnNameOnly } from './change-times'
import { Player, Roster } from '@handball/types/teams/team'
import { joinedLists, laterFields } from './later-fields'
import { standInName, wearerOf } from '@handball/rules/teams/roster'

function mergedPlayer<Member extends LineUpPlayer>(
    preferred: Member,
    other: Member,
): Member {
    if ([preferred, other].some(isUnreadablePlayer)) {
        return isUnreadablePlayer(other) ? preferred : other
    }
    const merged = {
        ...preferred,
        ...laterFields(withOwnNameOnly(preferred), withOwnNameOnly(other)),
    }
    return { ...merged, name: merged.name ?? standInName(merged.number) }
}

/** A number stays with its wearer among `earlier`, or else its first. The others stay too, inactive. */
export function withOneWearerEach<Member extends LineUpPlayer>(
    players: Member[],
    earlier: Member[] = [],
): Member[] {
    const wearers = new Map<number, Member>()
    for (const player of players.filter(({ active }) => active)) {
        const { id, number } = player
        if (
            !wearers.has(number) ||
            wearerOf({ players: earlier }, number)?.id === id
        ) {
            wearers.set(number, player)
        }
    }
    return players.map(player =>
        player.active && wearers.get(player.number) !== player
            ? { ...player, active: false }
            : player,
    )
}

/** Of a roster or a line-up. `displaced` are those who lost their number to somebody else. */
export function mergedPlayers<Member extends LineUpPlayer>(
    preferred: Member[],
    other: Member[],
): Record<'players' | 'displaced', Member[]> {
    const joined = joinedLists(preferred, other, ({ id }) => id, mergedPlayer)
    const players = withOneWearerEach(joined, preferred)
    return {
        players,
        displaced: players.filter((player, at) => player !== joined[at]),
    }
}

export function mergedRoster(
    own: Roster,
    offered: Roster,
): { roster: Roster; displaced: Player[] } {
    const isStandIn = own.team.name === unreadableRoster(own.team.id).team.name
    const [preferred, other] = isStandIn ? [offered, own] : [own, offered]
    const { players, displaced } = mergedPlayers(
        preferred.players,
        other.players,
    )
    return {
        roster: { team: laterFields(preferred.team, other.team), players },
        displaced,
    }
}
