import { MatchAction } from '@handball/types/match/action'
import { inMatchOrder } from '@handball/rules/match/moments'
import { listedPlayers } from '@handball/rules/match/line-ups'
import { sumCounts } from './sum-counts'
import { BoxScore, Tally, boxScoreOf, disqualificationsOf } from './box-score'
import { BySide, LineUps, Match } from '@handball/types/match/match'
import { Goalkeeping, goalkeepingOf } from './goalkeeping'
import { Period, periodsOf } from '@handball/rules/match/periods'
import { ScoreFlow, scoreFlowOf } from './score-flow'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import {
    isShootOutThrow,
    scoreOf,
    shootOutScoreOf,
} from '@handball/rules/match/actions'

export interface PeriodScore {
    period: Period
    /** At its end, or so far. */
    score: BySide<number>
}

interface SideFigures {
    box: BySide<BoxScore>
    goalkeeping: BySide<Goalkeeping>
}

/** All figures of a match: what the summary, the CSV and the PDF are made from. */
export interface MatchReport extends SideFigures {
    match: Match
    lineUps: LineUps
    /** Those that count, in match order. */
    actions: MatchAction[]
    score: BySide<number>
    shootOutScore?: BySide<number>
    /** The periods that were begun, without a shoot-out. */
    periodScores: PeriodScore[]
    /** Both teams in the whole match. It decides which figures the tables have. */
    overall: Tally
    flow: ScoreFlow
}

function sideFiguresOf(
    {
        match,
        lineUps,
        actions,
    }: Pick<MatchReport, 'match' | 'lineUps' | 'actions'>,
    periods?: number[],
): SideFigures {
    const counted = actions.filter(
        action =>
            !isShootOutThrow(action) &&
            (periods?.includes(action.period) ?? true),
    )
    const players = bySide(side => listedPlayers(lineUps[side], actions))
    const disqualifications = disqualificationsOf(actions)
    return {
        box: bySide(side =>
            boxScoreOf(match, side, players[side], counted, disqualifications),
        ),
        goalkeeping: bySide(side =>
            goalkeepingOf(teamIdOf(match, side), players[side], counted),
        ),
    }
}

export function reportOf(
    match: Match,
    lineUps: LineUps,
    logged: MatchAction[],
): MatchReport {
    const actions = inMatchOrder(logged)
    const { box, goalkeeping } = sideFiguresOf({ match, lineUps, actions })
    const reached = Math.max(match.period, actions.at(-1)?.period ?? 1)
    const scoreAfter = (period: number): BySide<number> =>
        scoreOf(
            match,
            actions.filter(action => action.period <= period),
        )
    return {
        match,
        lineUps,
        actions,
        score: scoreOf(match, actions),
        shootOutScore: shootOutScoreOf(match, actions),
        periodScores: periodsOf(match)
            .filter(
                ({ number, stage }) =>
                    number <= reached && stage !== 'shootOut',
            )
            .map(period => ({ period, score: scoreAfter(period.number) })),
        box,
        goalkeeping,
        overall: sumCounts(box.home.total, box.away.total),
        flow: scoreFlowOf(match, actions),
    }
}

/** Narrows the teams', players' and keepers' figures. The result and its flow stay whole. */
export const withinPeriods = (
    report: MatchReport,
    periods: number[],
): MatchReport => ({
    ...report,
    ...sideFiguresOf(report, periods),
})
