import { ActionKind, MatchAction, Zone } from '@handball/types/action'
import { BySide, Match, Side } from '@handball/types/match'
import { otherSide, sideOf } from './sides'

type Moment = Pick<MatchAction, 'period' | 'clockSec'>

export function kindOf({ type }: Pick<MatchAction, 'type'>): ActionKind {
    if (type === 'sevenMeterGoal') {
        return 'goal'
    }
    return type === 'sevenMeterMiss' ? 'miss' : type
}

export const isShot = (kind: ActionKind): boolean =>
    kind === 'goal' || kind === 'miss' || kind === 'save'

/** A 7-metre type says where it came from, even with no zone stored. */
export const originOf = (action: MatchAction): Zone | undefined =>
    action.type === kindOf(action) ? action.originZone : '7m'

export function typeFor(kind: ActionKind, origin?: Zone): MatchAction['type'] {
    if (origin === '7m' && kind === 'goal') {
        return 'sevenMeterGoal'
    }
    return origin === '7m' && kind === 'miss' ? 'sevenMeterMiss' : kind
}

/** A save belongs to the defending team; any other shot to the attacking one. */
export const defendingSide = (kind: ActionKind, side: Side): Side =>
    kind === 'save' ? side : otherSide(side)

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
        if (!action.deleted && kindOf(action) === 'goal') {
            score[sideOf(match, action.teamId)] += 1
        }
    }
    return score
}
