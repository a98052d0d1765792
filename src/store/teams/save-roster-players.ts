import { LineUpPlayer } from '@handball/types/match/line-up'
import { Operation } from '@handball/store/types'
import { changeRoster } from './change-roster'
import { withRosterPlayers } from '@handball/rules/teams/roster'

/** Adds, edits or brings back the players that a form gives. Matches keep their line-ups. */
export const saveRosterPlayers = (
    teamId: string,
    players: LineUpPlayer[],
): Operation<Promise<boolean>> =>
    changeRoster(teamId, 'the change to the roster', roster =>
        withRosterPlayers(roster, players),
    )
