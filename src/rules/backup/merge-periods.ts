import { MATCH_PARTS } from './change-times'
import { Match } from '@handball/types/match/match'
import { laterActions } from './merge-actions'
import { laterFields } from './later-fields'
import { MatchLog, MatchPlay } from '@handball/types/match/match-log'
import {
    PeriodPlan,
    Stage,
    USUAL_PERIOD_COUNT,
    periodsOf,
} from '@handball/rules/match/periods'
import {
    RegularPeriods,
    strandedAction,
    withPeriodPlan,
} from '@handball/rules/match/period-change'

const EXTRA_TIMES: Stage[] = ['extraTime', 'secondExtraTime']

const regularPeriodsOf = (match: Match): RegularPeriods => ({
    halfLengthSec: match.halfLengthSec,
    periodCount: match.periodCount ?? USUAL_PERIOD_COUNT,
})

function commonRegularPeriods(plays: [MatchPlay, MatchPlay]): RegularPeriods {
    const [leader, follower] = plays
    const later = regularPeriodsOf(
        laterFields(leader.match, follower.match, MATCH_PARTS),
    )
    if (!plays.some(play => strandedAction(play, later))) {
        return later
    }
    const [one, other] = [
        regularPeriodsOf(leader.match),
        regularPeriodsOf(follower.match),
    ]
    return {
        ...(one.periodCount > other.periodCount ? one : other),
        halfLengthSec: Math.max(one.halfLengthSec, other.halfLengthSec),
    }
}

/**
 * The periods as they were last changed, widened to hold every action that
 * counts after the merge. The match takes the clock of `leader`.
 */
export function commonPlan(leader: MatchPlay, follower: MatchPlay): PeriodPlan {
    const later = new Set(laterActions(leader, follower))
    const shareOf = ({ match, actions }: MatchPlay): MatchPlay => ({
        match,
        actions: actions.filter(action => later.has(action) && !action.deleted),
    })
    const brought = shareOf(follower)
    const periods = periodsOf(follower.match)
    const needed = new Set(
        brought.actions.map(({ period }) => periods[period - 1]?.stage),
    )
    const lengthsSec = EXTRA_TIMES.map((_, at) =>
        Math.max(
            leader.match.extraHalfLengthsSec?.[at] ?? 0,
            EXTRA_TIMES.slice(at).some(stage => needed.has(stage))
                ? (follower.match.extraHalfLengthsSec?.[at] ?? 0)
                : 0,
        ),
    ).filter(Boolean)
    return {
        ...commonRegularPeriods([shareOf(leader), brought]),
        extraHalfLengthsSec: lengthsSec.length > 0 ? lengthsSec : undefined,
        hasShootOut: needed.has('shootOut') || leader.match.hasShootOut,
    }
}

/** Moves a copy into the common periods. A stage that was taken back takes its keeper changes, and undo, along. */
export function inPlan(matchLog: MatchLog, plan: PeriodPlan): MatchLog {
    const { match } = matchLog
    const [from, to] = [periodsOf(match), periodsOf(plan)]
    const gone = from
        .filter(({ stage }) => !to.some(period => period.stage === stage))
        .map(({ number }) => number)
    const keeperChanges = match.keeperChanges.filter(
        ({ period }) => !gone.includes(period),
    )
    return withPeriodPlan(
        gone.length === 0
            ? matchLog
            : {
                  ...matchLog,
                  match: { ...match, keeperChanges },
                  undo: [],
                  redo: [],
              },
        plan,
    )
}
