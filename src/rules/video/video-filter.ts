import { BaseType } from '@handball/types/match/action-types'
import { SyncedAction } from './video-sync'
import { MatchAction, Zone } from '@handball/types/match/action'
import {
    baseTypeOf,
    isShootOutThrow,
    keeperOf,
    originOf,
} from '@handball/rules/match/actions'

/** Shoot-out throws are kept apart from the 7-metre throws of play. */
export type FilterOrigin = Zone | 'shootOut'

/** An empty list means all. */
export interface VideoFilter {
    teamId?: string
    playerId?: string
    types: BaseType[]
    origins: FilterOrigin[]
}

export const NO_FILTER: VideoFilter = { types: [], origins: [] }

export const filterOriginOf = (
    action: MatchAction,
): FilterOrigin | undefined =>
    isShootOutThrow(action) ? 'shootOut' : originOf(action)

/**
 * A player's actions include their saved shots, and a keeper's the shots faced.
 * Origins with no type ask for a team's shots, so a save is then the shooter's.
 */
function isTheirs(
    action: MatchAction,
    { teamId, playerId, types, origins }: VideoFilter,
): boolean {
    const isSave = baseTypeOf(action) === 'save'
    if (playerId) {
        const actorId = isSave ? action.shooterId : action.playerId
        return playerId === actorId || playerId === keeperOf(action)
    }
    const isOtherTeams = isSave && origins.length > 0 && types.length === 0
    return !teamId || (teamId === action.teamId) !== isOtherTeams
}

const allows = <Value>(chosen: Value[], value: Value): boolean =>
    chosen.length === 0 || chosen.includes(value)

export const filteredActions = (
    syncedActions: SyncedAction[],
    filter: VideoFilter,
): SyncedAction[] =>
    syncedActions.filter(
        ({ action }) =>
            isTheirs(action, filter) &&
            allows(filter.types, baseTypeOf(action)) &&
            allows(filter.origins, filterOriginOf(action)),
    )
