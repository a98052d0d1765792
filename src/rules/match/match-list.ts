import { MatchListing } from '@handball/types/match/match'
import { MatchPlay } from '@handball/types/match/match-log'
import { compareText } from '@handball/utils/text'
import { scoreOf, shootOutScoreOf } from './actions'

export const FREE_MATCH_COUNT = 10

export function listingOf({ match, actions }: MatchPlay): MatchListing {
    const isFinished = match.status === 'finished'
    return {
        id: match.id,
        homeTeamId: match.homeTeamId,
        awayTeamId: match.awayTeamId,
        date: match.date,
        competition: match.competition,
        isSample: match.isSample,
        createdAt: match.createdAt,
        finishedAt: match.finishedAt,
        isFinished,
        finalScore: isFinished ? scoreOf(match, actions) : undefined,
        shootOutScore: isFinished ? shootOutScoreOf(match, actions) : undefined,
    }
}

/** By date; within a day, unfinished ones lead, then the last to finish. */
export const newestFirst = (listings: MatchListing[]): MatchListing[] =>
    [...listings]
        .reverse()
        .sort(
            (one, other) =>
                compareText(other.date, one.date) ||
                Number(one.isFinished) - Number(other.isFinished) ||
                compareText(other.finishedAt, one.finishedAt) ||
                compareText(other.createdAt, one.createdAt),
        )

/** The matches that need Pro. A reopened one keeps its place, but can always be tagged. */
export function beyondFreeHistory(ordered: MatchListing[]): Set<string> {
    const older = ordered
        .filter(
            ({ isFinished, finishedAt, isSample }) =>
                (isFinished || finishedAt) && !isSample,
        )
        .sort(
            (one, other) =>
                compareText(other.date, one.date) ||
                compareText(other.finishedAt, one.finishedAt),
        )
        .slice(FREE_MATCH_COUNT)
    return new Set(
        older.filter(({ isFinished }) => isFinished).map(({ id }) => id),
    )
}

export function isLockedByFinishing(
    ordered: MatchListing[],
    matchId: string,
    now: number,
): boolean {
    const finished = {
        isFinished: true,
        finishedAt: new Date(now).toISOString(),
    }
    return beyondFreeHistory(
        ordered.map(one =>
            one.id === matchId ? { ...one, ...finished } : one,
        ),
    ).has(matchId)
}
