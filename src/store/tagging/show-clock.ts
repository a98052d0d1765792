import { Match } from '@handball/types/match/match'
import { Operation } from '@handball/store/types'
import { announceReturns } from './announce-sanctions'
import { readClock } from '@handball/rules/match/clock'
import { IDLE, buzzerWaitSet, clockSeen, tagProgressed } from './live-state'

const BUZZER_WAIT_MS = 1000

/** Brings the tagging screen's clock up to date, and says what ran out meanwhile. */
export const showClock =
    (match: Match, now: number, isSetByHand = false): Operation =>
    (dispatch, getState) => {
        const { clock: shown, tag } = getState().live
        const clock = readClock(match, now)
        dispatch(clockSeen({ clock, seenAt: now }))
        if (clock.clockSec > shown.clockSec) {
            dispatch(announceReturns(match.id, shown, clock.clockSec))
        }
        if (clock.period !== shown.period && tag.awaits === 'origin') {
            dispatch(tagProgressed(IDLE))
        }
        // A Pause that comes just too late must not start the next period.
        const waitMs =
            BUZZER_WAIT_MS - (now - (match.clockLog?.at(-1)?.at ?? 0))
        if (
            !isSetByHand &&
            shown.phase === 'running' &&
            ['break', 'fulltime'].includes(clock.phase) &&
            waitMs > 0
        ) {
            dispatch(buzzerWaitSet(waitMs))
        }
    }
