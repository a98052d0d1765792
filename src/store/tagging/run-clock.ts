import { Match } from '@handball/types/match/match'
import { Operation } from '@handball/store/types'
import { infoCleared } from '@handball/store/notice-state'
import { selectMatchLog } from '@handball/store/selectors'
import { tagProgressed } from './live-state'
import { vibrate } from '@handball/services/device/haptics'
import {
    actionsPassed,
    withClockSetting,
} from '@handball/rules/match/clock-setting'
import {
    afterLastAction,
    announceHeldActions,
    inFurthestPeriod,
} from '@handball/store/video/wound-back'
import { changeMatch, momentAt } from '@handball/store/match/change-match'
import { compareMoments, momentOf } from '@handball/rules/match/moments'
import {
    finishMatch,
    nudgeClock,
    pauseIfRunning,
    reopenMatch,
    setClock,
    startClock,
} from '@handball/rules/match/clock'
import {
    withExtraTime,
    withNextPeriod,
    withPreviousPeriod,
    withShootOut,
} from '@handball/rules/match/stages'

const UNASKED_SET_BACK_SEC = 10

type ClockOperation = Operation<Promise<boolean>>
type ClockChange = (match: Match, now: number) => Match

const changeClock = (
    matchId: string,
    subject: string,
    change: ClockChange,
): ClockOperation =>
    changeMatch(matchId, subject, (matchLog, now) => ({
        ...matchLog,
        match: change(matchLog.match, now),
    }))

const kickOff = (matchId: string): ClockOperation =>
    changeMatch(matchId, 'starting the next period', (matchLog, now) => ({
        ...matchLog,
        match: withNextPeriod(matchLog, now),
    }))

/** Starts, pauses, or starts the next period. */
export const toggleClock =
    (matchId: string): Operation =>
    (dispatch, getState) => {
        // What the button showed decides: the period may have ended under the finger.
        const { phase } = getState().live.clock
        dispatch(infoCleared())
        if (phase === 'running') {
            void dispatch(
                changeClock(matchId, 'pausing the clock', pauseIfRunning),
            )
            dispatch(announceHeldActions(matchId))
        } else if (phase === 'break') {
            void dispatch(kickOff(matchId))
        } else if (phase === 'ready' || phase === 'paused') {
            void dispatch(
                changeClock(matchId, 'starting the clock', startClock),
            )
        }
        vibrate('success')
    }

export const beginNextPeriod = (matchId: string): ClockOperation =>
    afterLastAction(matchId, kickOff(matchId))

export const returnToPreviousPeriod = (matchId: string): ClockOperation =>
    inFurthestPeriod(
        matchId,
        changeMatch(matchId, 'going back a period', withPreviousPeriod),
    )

export const beginExtraTime = (
    matchId: string,
    halfLengthSec: number,
): ClockOperation =>
    afterLastAction(
        matchId,
        changeClock(matchId, 'starting extra time', (match, now) =>
            withExtraTime(match, now, halfLengthSec),
        ),
    )

export const beginShootOut = (matchId: string): ClockOperation =>
    afterLastAction(
        matchId,
        changeClock(matchId, 'starting the shoot-out', withShootOut),
    )

export const endMatch = (matchId: string): ClockOperation =>
    changeClock(matchId, 'finishing the match', finishMatch)

export const resumeMatch = (matchId: string): ClockOperation =>
    changeClock(matchId, 'reopening the match', reopenMatch)

const resetClock =
    (matchId: string, change: ClockChange): ClockOperation =>
    (dispatch, getState) => {
        const stored = dispatch(
            changeMatch(matchId, 'setting the clock', (matchLog, now) =>
                withClockSetting(matchLog, change(matchLog.match, now), now),
            ),
        )
        // An action that waits for its player goes back with the logged ones.
        const { tag, clock } = getState().live
        if (tag.awaits === 'player' && compareMoments(tag.tapped, clock) > 0) {
            const tapped = { ...tag.tapped, ...momentOf(clock) }
            dispatch(tagProgressed({ ...tag, tapped }))
        }
        return stored
    }

export const putClockAt = (matchId: string, sec: number): ClockOperation =>
    resetClock(matchId, (match, now) => setClock(match, now, sec))

export const moveClockBy = (matchId: string, bySec: number): ClockOperation =>
    resetClock(matchId, (match, now) => nudgeClock(match, now, bySec))

/** How many actions setting the clock to `sec` would move, if it goes back far enough to ask first. */
export const actionsMovedFar =
    (matchId: string, sec: number): Operation<number> =>
    (_, getState, { now }) => {
        const clock = momentAt(getState(), matchId, now())
        const { actions } = selectMatchLog(getState(), matchId)
        return clock.clockSec - sec > UNASKED_SET_BACK_SEC
            ? actionsPassed(actions, clock, sec).length
            : 0
    }
