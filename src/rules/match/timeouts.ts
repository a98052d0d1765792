import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { Moment } from '@handball/types/match/moment'
import { compareMoments } from './moments'
import { traitsOf } from './actions'

const TIMEOUT_MS = 60_000

export const lastTimeoutOf = (
    actions: MatchAction[],
): MatchAction | undefined =>
    actions
        .filter(action => !action.deleted && traitsOf(action).stopsClock)
        .at(-1)

/** The clock may have been set since it stopped. */
function isOfPresentStoppage(match: Match, moment: Moment): boolean {
    const { clockLog = [] } = match
    const settings = clockLog
        .slice(clockLog.findLastIndex(mark => mark.running) + 1)
        .map(({ period, clockMs }) => ({
            period,
            clockSec: Math.floor(clockMs / 1000),
        }))
    return [...settings, match].some(one => compareMoments(one, moment) === 0)
}

/** What is left of a time-out's real minute. Starting the clock ends it. */
export function timeoutMsLeft(
    match: Match,
    timeout: MatchAction | undefined,
    now: number,
): number {
    // One that was added afterwards, or seen in a recording, is long over.
    if (
        !timeout ||
        timeout.videoSec !== undefined ||
        !isOfPresentStoppage(match, timeout)
    ) {
        return 0
    }
    const calledAt = Date.parse(timeout.createdAt)
    const restarted =
        match.status === 'live' ||
        match.clockLog?.some(mark => mark.running && mark.at > calledAt)
    return restarted
        ? 0
        : Math.min(Math.max(calledAt + TIMEOUT_MS - now, 0), TIMEOUT_MS)
}
