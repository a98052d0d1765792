import { MatchAction } from '@handball/types/action'
import { BoxScore, boxScoreOf, listedPlayers } from './box-score'
import { BySide, Match, MatchSquads } from '@handball/types/match'
import { Goalkeeping, goalkeepingOf } from './goalkeeping'
import { ScoreFlow, scoreFlowOf } from './score-flow'
import { bySide, teamIdOf } from './sides'
import { inMatchOrder, scoreOf } from './actions'

/** All figures of a match: what the summary, the CSV and the PDF are made from. */
export interface MatchReport {
    match: Match
    squads: MatchSquads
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
    squads: MatchSquads,
    logged: MatchAction[],
): MatchReport {
    const actions = inMatchOrder(logged)
    const players = bySide(side => listedPlayers(squads[side], actions))
    return {
        match,
        squads,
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
