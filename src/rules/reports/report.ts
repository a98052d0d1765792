import { MatchAction } from '@handball/types/match/action'
import { inMatchOrder } from '@handball/rules/match/moments'
import { listedPlayers } from '@handball/rules/match/line-ups'
import { BoxScore, boxScoreOf } from './box-score'
import { BySide, LineUps, Match } from '@handball/types/match/match'
import { Goalkeeping, goalkeepingOf } from './goalkeeping'
import { ScoreFlow, scoreFlowOf } from './score-flow'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import {
    isShootOutThrow,
    scoreOf,
    shootOutScoreOf,
} from '@handball/rules/match/actions'

/** All figures of a match: what the summary, the CSV and the PDF are made from. */
export interface MatchReport {
    match: Match
    lineUps: LineUps
    /** Those that count, in match order. */
    actions: MatchAction[]
    score: BySide<number>
    shootOutScore?: BySide<number>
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
    const inPlay = actions.filter(action => !isShootOutThrow(action))
    const players = bySide(side => listedPlayers(lineUps[side], actions))
    return {
        match,
        lineUps,
        actions,
        score: scoreOf(match, actions),
        shootOutScore: shootOutScoreOf(match, actions),
        firstHalf: scoreOf(
            match,
            actions.filter(action => action.period === 1),
        ),
        box: bySide(side => boxScoreOf(match, side, players[side], inPlay)),
        goalkeeping: bySide(side =>
            goalkeepingOf(teamIdOf(match, side), players[side], inPlay),
        ),
        flow: scoreFlowOf(match, actions),
    }
}
