import {
    ACTION_TRAITS,
    ACTION_TYPES,
    ActionTraits,
    BaseType,
    CountedFigure,
    MatchActionType,
} from '@handball/types/match/action-types'
import { BySide, Match, Side } from '@handball/types/match/match'
import { MatchAction, Zone } from '@handball/types/match/action'
import { Pairing, otherSide, sideOf } from './sides'

type Typed = Pick<MatchAction, 'type'>

/** A player of one side or, with no `playerId`, its Team tile. */
export interface Actor {
    side: Side
    playerId?: string
}

export const traitsOf = ({ type }: Typed): ActionTraits => ACTION_TRAITS[type]

export const baseTypeOf = ({ type }: Typed): BaseType =>
    (ACTION_TRAITS[type].outcome ?? type) as BaseType

/** Shoot-out throws too. */
export const isShot = (type: MatchActionType): boolean =>
    ACTION_TRAITS[type].outcome !== undefined

/** It enters neither the score nor any figure. */
export const isShootOutThrow = (action: Typed): boolean =>
    traitsOf(action).setPiece === 'shootOut'

/** A set piece's type says where it came from, even with no zone stored. */
export const originOf = (action: MatchAction): Zone | undefined =>
    traitsOf(action).setPiece ? '7m' : action.originZone

/** There is no type for a saved 7-metre throw: it stays a save. */
export const typeFor = (
    base: BaseType,
    setPiece?: ActionTraits['setPiece'],
): MatchActionType =>
    ACTION_TYPES.find(
        type =>
            ACTION_TRAITS[type].outcome === base &&
            ACTION_TRAITS[type].setPiece === setPiece,
    ) ?? base

/** A save belongs to the defending team; any other shot to the attacking one. */
export const defendingSide = (type: BaseType, side: Side): Side =>
    type === 'save' ? side : otherSide(side)

export const actorOf = (match: Pairing, action: MatchAction): Actor => ({
    side: sideOf(match, action.teamId),
    playerId: action.playerId,
})

export const shooterOfSave = (save: {
    side: Side
    shooterId?: string
}): Actor => ({
    side: otherSide(save.side),
    playerId: save.shooterId,
})

/** Who shot. For any other action, who did it. */
export const shooterOf = (match: Pairing, action: MatchAction): Actor =>
    baseTypeOf(action) === 'save'
        ? shooterOfSave({
              side: sideOf(match, action.teamId),
              shooterId: action.shooterId,
          })
        : actorOf(match, action)

/** The keeper who faced a shot, if anybody was in goal. */
export const keeperOf = (shot: MatchAction): string | undefined =>
    baseTypeOf(shot) === 'save'
        ? (shot.playerId ?? shot.goalkeeperId)
        : shot.goalkeeperId

export const isShotAt = (
    match: Pairing,
    side: Side,
    action: MatchAction,
): boolean =>
    isShot(action.type) &&
    defendingSide(baseTypeOf(action), sideOf(match, action.teamId)) === side

/** The ids of everybody who is named in these actions. */
export function playersNamedIn(
    actions: MatchAction[],
): Set<string | undefined> {
    const named = new Set<string | undefined>()
    for (const { playerId, goalkeeperId, shooterId } of actions) {
        named.add(playerId).add(goalkeeperId).add(shooterId)
    }
    named.delete(undefined)
    return named
}

/** The newest first. Reads only as far back as it needs to. */
export function lastLogged(
    actions: MatchAction[],
    count: number,
): MatchAction[] {
    const found: MatchAction[] = []
    for (let at = actions.length - 1; at >= 0 && found.length < count; at--) {
        const action = actions[at]
        if (action && !action.deleted) {
            found.push(action)
        }
    }
    return found
}

function goalsOf(
    match: Pairing,
    actions: MatchAction[],
    inShootOut: boolean,
): BySide<number> {
    const goals = { home: 0, away: 0 }
    for (const action of actions) {
        if (
            !action.deleted &&
            baseTypeOf(action) === 'goal' &&
            isShootOutThrow(action) === inShootOut
        ) {
            goals[sideOf(match, action.teamId)] += 1
        }
    }
    return goals
}

export const scoreOf = (
    match: Pairing,
    actions: MatchAction[],
): BySide<number> => goalsOf(match, actions, false)

export const shootOutScoreOf = (
    match: Match,
    actions: MatchAction[],
): BySide<number> | undefined =>
    match.hasShootOut ? goalsOf(match, actions, true) : undefined

type FigureCounts = Partial<Record<CountedFigure, number>>

/** By the id of a player or a team. */
export function figureCountsOf(
    actions: MatchAction[],
): Map<string | undefined, FigureCounts> {
    const counts = new Map<string | undefined, FigureCounts>()
    for (const action of actions) {
        const { figure } = traitsOf(action)
        if (figure && !action.deleted) {
            for (const id of [action.playerId, action.teamId]) {
                const own = counts.get(id) ?? {}
                own[figure] = (own[figure] ?? 0) + 1
                counts.set(id, own)
            }
        }
    }
    return counts
}
