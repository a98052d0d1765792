import { LineUpPlayer } from '@handball/types/match/line-up'
import { Operation } from '@handball/store/types'
import { withRetired } from '@handball/rules/teams/roster'
import { LineUpPlace, changeLineUp } from './change-line-up'

/** Takes a player out of the line-up and off the roster. Their actions stay. */
export const deleteFromLineUp = (
    place: LineUpPlace,
    player: LineUpPlayer,
): Operation<Promise<boolean>> =>
    changeLineUp(place, [{ ...player, active: false }], roster =>
        withRetired(roster, player.id),
    )
