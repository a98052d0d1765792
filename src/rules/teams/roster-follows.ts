// What a roster takes over from a match's line-up.
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Roster } from '@handball/types/teams/team'
import {
    hasOwnName,
    isRenamed,
    playerOf,
    wearerOf,
    withNameOf,
    withNumber,
    withRosterPlayers,
} from './roster'

/**
 * A known player keeps their own name and number. One whose number is taken
 * plays as a guest, who is listed with the former players.
 */
export function withJoined(roster: Roster, player: LineUpPlayer): Roster {
    const own = playerOf<LineUpPlayer>(roster, player.id) ?? player
    const wearer = wearerOf(roster, own.number) ?? own
    return withRosterPlayers(roster, [
        {
            ...(hasOwnName(own) ? own : withNameOf(own, player)),
            position: player.position,
            active: wearer.id === own.id,
        },
    ])
}

/** Takes over what was edited. With `matchOnly`, that is the name alone. */
export function withLineUpEdit(
    roster: Roster,
    was: LineUpPlayer,
    player: LineUpPlayer,
    matchOnly: boolean,
): Roster {
    let own = playerOf(roster, player.id)
    if (!own) {
        return roster
    }
    if (isRenamed(was, player)) {
        own = withNameOf(own, player)
    }
    if (
        !matchOnly &&
        player.number !== was.number &&
        !wearerOf(roster, player.number)
    ) {
        own = withNumber(own, player.number)
    }
    if (!matchOnly && player.position !== was.position) {
        own = { ...own, position: player.position }
    }
    return withRosterPlayers(roster, [own])
}
