import { LineUpPlayer } from '@handball/types/match/line-up'
import { Operation } from '@handball/store/types'
import { Roster } from '@handball/types/teams/team'
import { Side } from '@handball/types/match/match'
import { changeRoster } from './change-roster'
import { errorShown } from '@handball/store/notice-state'
import { matchAt } from '@handball/store/match/change-match'
import { teamIdOf } from '@handball/rules/match/sides'
import { wearerOf } from '@handball/rules/teams/roster'
import { IDLE, tagProgressed } from '@handball/store/tagging/live-state'
import {
    displacedWearers,
    wornText,
} from '@handball/rules/teams/player-entries'
import {
    lineUpPlayerOf,
    lineUpPool,
    withLineUpPlayers,
} from '@handball/rules/match/line-ups'
import { selectMatchLog, selectRoster } from '@handball/store/selectors'

export interface LineUpPlace {
    matchId: string
    side: Side
}

/** The one way to change an open match's line-up. `follow` is what that does to the roster. */
export const changeLineUp =
    (
        { matchId, side }: LineUpPlace,
        players: LineUpPlayer[],
        follow: (roster: Roster) => Roster,
    ): Operation<Promise<boolean>> =>
    async (dispatch, getState, tools) => {
        const [state, now] = [getState(), tools.now()]
        const before = {
            ...selectMatchLog(state, matchId),
            match: matchAt(state, matchId, now),
            seenAt: now,
        }
        const teamId = teamIdOf(before.match, side)
        const pool = lineUpPool(before, side, selectRoster(state, teamId))
        const newlyNumbered = players.filter(
            ({ id, number }) =>
                wearerOf({ players: pool.wearers }, number)?.id !== id,
        )
        const problem = before.match.isSample
            ? 'The sample match cannot be changed.'
            : displacedWearers(pool, newlyNumbered).map(wornText).join(' ')
        if (problem) {
            dispatch(errorShown(problem))
            return false
        }
        // A player who was chosen just before must not get the next action.
        if (players.some(player => !player.active)) {
            dispatch(tagProgressed(IDLE))
        }
        const match = withLineUpPlayers(
            before,
            side,
            players.map(lineUpPlayerOf),
            now,
        )
        return dispatch(
            changeRoster(teamId, 'the change to the line-up', follow, {
                ...before,
                match,
            }),
        )
    }
