import { Match } from '@handball/types/match/match'
import { Operation } from '@handball/store/types'
import { taggingEntered } from './live-state'
import { vibrate } from '@handball/services/device/haptics'
import {
    backToFirstHalf,
    finishMatch,
    msToNextSecond,
    nudgeClock,
    pauseClock,
    readClock,
    reopenMatch,
    setClock,
    startClock,
    startSecondHalf,
} from '@handball/rules/match/clock'
import {
    changeMatch,
    lastSeenAt,
    matchAt,
    showClock,
} from '@handball/store/match/change-match'

const changeClock = (
    matchId: string,
    subject: string,
    change: (match: Match, now: number) => Match,
): Operation<Promise<boolean>> =>
    changeMatch(matchId, subject, (matchLog, now) => ({
        ...matchLog,
        match: change(matchLog.match, now),
    }))

/** Starts, pauses, or starts the second half. */
export const toggleClock =
    (matchId: string): Operation =>
    (dispatch, getState) => {
        // What the button showed decides: the half may have ended under the finger.
        const { phase } = getState().live.clock
        if (phase === 'running') {
            void dispatch(changeClock(matchId, 'pausing the clock', pauseClock))
        } else if (phase === 'halftime') {
            void dispatch(beginSecondHalf(matchId))
        } else if (phase === 'ready' || phase === 'paused') {
            void dispatch(
                changeClock(matchId, 'starting the clock', startClock),
            )
        }
        vibrate('success')
    }

type ClockOperation = Operation<Promise<boolean>>

export const beginSecondHalf = (matchId: string): ClockOperation =>
    changeMatch(matchId, 'starting the second half', (matchLog, now) => {
        // With nothing logged in it, an earlier start was a slip and does not count.
        const played = matchLog.actions.some(
            action => action.period === 2 && !action.deleted,
        )
        return {
            ...matchLog,
            match: startSecondHalf(matchLog.match, now, played),
        }
    })

export const returnToFirstHalf = (matchId: string): ClockOperation =>
    changeClock(matchId, 'returning to the first half', backToFirstHalf)

export const endMatch = (matchId: string): ClockOperation =>
    changeClock(matchId, 'finishing the match', finishMatch)

export const resumeMatch = (matchId: string): ClockOperation =>
    changeClock(matchId, 'reopening the match', reopenMatch)

export const putClockAt = (matchId: string, sec: number): ClockOperation =>
    changeClock(matchId, 'setting the clock', (match, now) =>
        setClock(match, now, sec),
    )

export const moveClockBy = (matchId: string, bySec: number): ClockOperation =>
    changeClock(matchId, 'setting the clock', (match, now) =>
        nudgeClock(match, now, bySec),
    )

/** Reads the clock for the screen. Returns the ms until it next changes, if it runs. */
export const tickClock =
    (matchId: string): Operation<number | undefined> =>
    (dispatch, getState, tools) => {
        const now = tools.now()
        const state = getState()
        const match = matchAt(state, matchId, now)
        const clock = readClock(match, now)
        if (now < lastSeenAt(state, matchId) && match.status === 'live') {
            void dispatch(changeClock(matchId, 'the clock', caught => caught))
        }
        if (state.live.matchId === matchId) {
            dispatch(showClock(match, now))
        } else {
            dispatch(taggingEntered({ matchId, clock, seenAt: now }))
        }
        return clock.phase === 'running'
            ? msToNextSecond(match, now)
            : undefined
    }
