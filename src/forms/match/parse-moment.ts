import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { Moment } from '@handball/types/match/moment'
import { Parsed } from '@handball/utils/parsed'
import { momentAtSec } from '@handball/rules/match/periods'
import { momentOf } from '@handball/rules/match/moments'
import { readClock } from '@handball/rules/match/clock'
import { clockText, parseClockText } from '@handball/utils/clock-text'

interface Circumstances {
    /** Left out for a missed action. */
    original?: MatchAction
    /** Decides where the time lies in two periods. */
    period?: number
    now: number
}

/** Reads the time typed for an action. */
export function parseMoment(
    typed: string,
    match: Match,
    { original, period = original?.period, now }: Circumstances,
): Parsed<Moment> {
    const { value: clockSec, problem } = parseClockText(typed)
    if (problem !== undefined) {
        return { problem }
    }
    // It may lie in a period that was taken back since, and keeps its time.
    if (clockSec === original?.clockSec && period === original.period) {
        return { value: momentOf(original) }
    }
    const clock = readClock(match, now)
    const moment = momentAtSec(match, clockSec, period)
    if (!moment || clockSec > clock.clockSec) {
        return {
            problem:
                clock.phase === 'finished'
                    ? `The match ended at ${clockText(clock.clockSec)}. If it went on, reopen it and set the clock.`
                    : `That is beyond the match clock, which shows ${clockText(clock.clockSec)}.`,
        }
    }
    return { value: moment }
}
