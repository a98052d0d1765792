import { MatchAction } from '@handball/types/match/action'
import { BySide, Match, Side } from '@handball/types/match/match'
import { baseTypeOf, isShootOutThrow } from '@handball/rules/match/actions'
import { otherSide, sideOf } from '@handball/rules/match/sides'

export interface ScoreChange {
    actionId: string
    clockSec: number
    /** Who scored. */
    side: Side
    score: BySide<number>
}

/** A lead is reached at one moment; a run lasts from its first goal to its last. */
export interface Peak {
    goals: number
    fromSec: number
    toSec: number
}

export interface ScoreFlow {
    changes: ScoreChange[]
    /** Nothing for a team that never led. */
    lead: Partial<BySide<Peak>>
    /** Nothing for a team that never scored. */
    run: Partial<BySide<Peak>>
}

/** The earliest wins a tie. */
const higher = (best: Peak | undefined, next: Peak): Peak | undefined =>
    next.goals > (best?.goals ?? 0) ? next : best

/** `actions` are those that count, in match order. */
export function scoreFlowOf(match: Match, actions: MatchAction[]): ScoreFlow {
    const flow: ScoreFlow = { changes: [], lead: {}, run: {} }
    let score = { home: 0, away: 0 }
    let run: Peak | undefined
    for (const action of actions.filter(
        one => baseTypeOf(one) === 'goal' && !isShootOutThrow(one),
    )) {
        const { id, clockSec } = action
        const side = sideOf(match, action.teamId)
        const moment = { fromSec: clockSec, toSec: clockSec }
        score = { ...score, [side]: score[side] + 1 }
        run =
            run && flow.changes.at(-1)?.side === side
                ? { ...run, goals: run.goals + 1, toSec: clockSec }
                : { ...moment, goals: 1 }
        const goals = score[side] - score[otherSide(side)]
        flow.lead[side] = higher(flow.lead[side], { ...moment, goals })
        flow.run[side] = higher(flow.run[side], run)
        flow.changes.push({ actionId: id, clockSec, side, score })
    }
    return flow
}
