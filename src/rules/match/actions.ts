import { BySide, Match, Side } from '@handball/types/match/match'
import { MatchAction, TappedType, Zone } from '@handball/types/match/action'
import { otherSide, sideOf } from './sides'

type Moment = Pick<MatchAction, 'period' | 'clockSec'>

export function tappedTypeOf({ type }: Pick<MatchAction, 'type'>): TappedType {
    if (type === 'sevenMeterGoal') {
        return 'goal'
    }
    return type === 'sevenMeterMiss' ? 'miss' : type
}

export const isShot = (type: TappedType): boolean =>
    type === 'goal' || type === 'miss' || type === 'save'

/** A 7-metre type says where it came from, even with no zone stored. */
export const originOf = (action: MatchAction): Zone | undefined =>
    action.type === tappedTypeOf(action) ? action.originZone : '7m'

export function typeFor(type: TappedType, origin?: Zone): MatchAction['type'] {
    if (origin === '7m' && type === 'goal') {
        return 'sevenMeterGoal'
    }
    return origin === '7m' && type === 'miss' ? 'sevenMeterMiss' : type
}

/** A save belongs to the defending team; any other shot to the attacking one. */
export const defendingSide = (type: TappedType, side: Side): Side =>
    type === 'save' ? side : otherSide(side)

/** The keeper who faced a shot, if anybody was in goal. */
export const keeperOf = (shot: MatchAction): string | undefined =>
    shot.type === 'save'
        ? (shot.playerId ?? shot.goalkeeperId)
        : shot.goalkeeperId

export const compareMoments = (one: Moment, other: Moment): number =>
    one.period - other.period || one.clockSec - other.clockSec

/** The actions that count, by period, clock, then the order of logging. */
export const inMatchOrder = (actions: MatchAction[]): MatchAction[] =>
    actions
        .filter(action => !action.deleted)
        .map((action, position) => ({ action, position }))
        // Older Hermes releases do not sort stably.
        .sort(
            (one, other) =>
                compareMoments(one.action, other.action) ||
                one.position - other.position,
        )
        .map(({ action }) => action)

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

export function scoreOf(match: Match, actions: MatchAction[]): BySide<number> {
    const score = { home: 0, away: 0 }
    for (const action of actions) {
        if (!action.deleted && tappedTypeOf(action) === 'goal') {
            score[sideOf(match, action.teamId)] += 1
        }
    }
    return score
}
