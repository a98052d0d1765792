import { LineUpPlayer } from '@handball/types/match/line-up'
import { Operation } from '@handball/store/types'
import { withLineUpEdit } from '@handball/rules/teams/roster-follows'
import { LineUpPlace, changeLineUp } from './change-line-up'

/** With `matchOnly`, the roster keeps its number and position. */
export const editLineUpPlayer = (
    place: LineUpPlace,
    was: LineUpPlayer,
    player: LineUpPlayer,
    matchOnly = false,
): Operation<Promise<boolean>> =>
    changeLineUp(place, [player], roster =>
        withLineUpEdit(roster, was, player, matchOnly),
    )
