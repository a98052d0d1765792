import { LineUpPlayer } from '@handball/types/match/line-up'
import { Operation } from '@handball/store/types'
import { LineUpPlace, changeLineUp } from './change-line-up'

/** Puts a player into the line-up or takes them out. Their actions and the roster stay as they are. */
export const setPlaying = (
    place: LineUpPlace,
    player: LineUpPlayer,
    active: boolean,
): Operation<Promise<boolean>> =>
    changeLineUp(place, [{ ...player, active }], roster => roster)
