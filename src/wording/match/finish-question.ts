import { FREE_MATCH_COUNT } from '@handball/rules/match/match-list'
import { MatchPlay } from '@handball/types/match/match-log'
import { isLevel } from '@handball/rules/match/stages'
import { scoreOf } from '@handball/rules/match/actions'
import { scoreText } from './match-wording'
import { sentences } from '@handball/utils/text'
import { shootOutOf } from '@handball/rules/match/shoot-out'

/** What a result with a shoot-out cannot be. */
function shootOutDoubts(play: MatchPlay): string {
    const score = scoreOf(play.match, play.actions)
    const { goals, winner } = shootOutOf(play)
    return sentences(
        !isLevel(score) &&
            `There is a shoot-out, but the score is ${scoreText(score)}.`,
        !winner && `At ${scoreText(goals)}, the shoot-out is not decided.`,
    )
}

export const finishQuestion = (
    play: MatchPlay,
    locks: boolean,
): Record<'title' | 'message' | 'yes', string> => ({
    title: 'Finish the match?',
    message: sentences(
        play.match.hasShootOut === true && shootOutDoubts(play),
        'The clock stops and the summary opens.',
        locks
            ? `The match is older than your ${FREE_MATCH_COUNT} most recent: once you leave it, it is locked without Pro.`
            : 'You can reopen the match from there.',
    ),
    yes: 'Finish',
})
