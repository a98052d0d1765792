import { MatchPlay } from '@handball/types/match/match-log'
import { inMatchOrder } from './moments'
import { BySide, SIDES, Side } from '@handball/types/match/match'
import { baseTypeOf, isShootOutThrow, shooterOf } from './actions'
import { bySide, otherSide } from './sides'

const THROWS_PER_ROUND = 5

export interface ShootOut {
    /** Each team's throws in order: whether they went in. */
    throws: BySide<boolean[]>
    goals: BySide<number>
    /** Unknown before the first throw, and none once it is decided. */
    turn?: Side
    winner?: Side
}

/** Five throws each, in turn. Then the other team goes first, and the first pair that differs decides. */
export function shootOutOf({ match, actions }: MatchPlay): ShootOut {
    const taken = inMatchOrder(actions.filter(isShootOutThrow)).map(action => ({
        side: shooterOf(match, action).side,
        scored: baseTypeOf(action) === 'goal',
    }))
    const throws = bySide(side =>
        taken.filter(one => one.side === side).map(one => one.scored),
    )
    const goals = bySide(side => throws[side].filter(Boolean).length)
    const pairs = Math.max(
        THROWS_PER_ROUND,
        throws.home.length,
        throws.away.length,
    )
    const winner = SIDES.find(side => {
        const rival = otherSide(side)
        return goals[side] > goals[rival] + pairs - throws[rival].length
    })
    const first = taken[0]?.side
    if (winner || !first) {
        return { throws, goals, winner }
    }
    const round = Math.floor(throws[first].length / THROWS_PER_ROUND)
    const behind = SIDES.find(
        side => throws[side].length < throws[otherSide(side)].length,
    )
    return {
        throws,
        goals,
        turn: behind ?? (round % 2 === 0 ? first : otherSide(first)),
    }
}
