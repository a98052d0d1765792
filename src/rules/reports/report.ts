import { MatchAction } from '@handball/types/match/action'
import { BoxScore, boxScoreOf, listedPlayers } from './box-score'
import { BySide, LineUps, Match } from '@handball/types/match/match'
import { Goalkeeping, goalkeepingOf } from './goalkeeping'
import { ScoreFlow, scoreFlowOf } from './score-flow'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { inMatchOrder, scoreOf } from '@handball/rules/match/actions'

/** All figures of a match: what the summary, the CSV and the PDF are made from. */
export interface MatchReport {
    match: Match
    lineUps: LineUps
    /** Those that count, in match order. */
    actions: MatchAction[]
    score: BySide<number>
    firstHalf: BySide<number>
    box: BySide<BoxScore>
    goalkeeping: BySide<Goalkeeping>
    flow: ScoreFlow
}

export function reportOf(
    match: Match,
    lineUps: LineUps,
    logged: MatchAction[],
): MatchReport {
    const actions = inMatchOrder(logged)
    const players = bySide(side => listedPlayers(lineUps[side], actions))
    return {
        match,
        lineUps,
        actions,
        score: scoreOf(match, actions),
        firstHalf: scoreOf(
            match,
            actions.filter(action => action.period === 1),
        ),
        box: bySide(side =>
            boxScoreOf(teamIdOf(match, side), players[side], actions),
        ),
        goalkeeping: bySide(side =>
            goalkeepingOf(teamIdOf(match, side), players[side], actions),
        ),
        flow: scoreFlowOf(match, actions),
    }
}
