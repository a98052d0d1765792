import { LineUpPlayer } from '@handball/types/match/line-up'
import { Operation } from '@handball/store/types'
import { withJoined } from '@handball/rules/teams/roster-follows'
import { LineUpPlace, changeLineUp } from './change-line-up'

/** Those who are new join the roster too. */
export const addToLineUp = (
    place: LineUpPlace,
    players: LineUpPlayer[],
): Operation<Promise<boolean>> =>
    changeLineUp(place, players, roster => players.reduce(withJoined, roster))
