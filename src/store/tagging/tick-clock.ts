import { Operation } from '@handball/store/types'
import { clockText } from '@handball/utils/clock-text'
import { newsShown } from '@handball/store/notice-state'
import { selectMatchLog } from '@handball/store/selectors'
import { showClock } from './show-clock'
import { taggingEntered } from './live-state'
import { timeoutMsLeft } from '@handball/rules/match/timeouts'
import { vibrate } from '@handball/services/device/haptics'
import {
    changeMatch,
    lastSeenAt,
    matchAt,
} from '@handball/store/match/change-match'
import {
    msToNextSecond,
    readClock,
    withoutTimeLeap,
} from '@handball/rules/match/clock'
import { selectLastTimeout, selectTaggedVideo } from './live-selectors'

/** A shorter leap may be a device that slept without telling the app. */
const LEAST_IGNORED_LEAP_MS = 45 * 60_000
const LEAST_NAMED_LEAP_MS = 5 * 60_000

/** The device's time went forward by `leapMs` more than really passed. */
export const meetTimeLeap =
    (matchId: string, leapMs: number): Operation =>
    (dispatch, getState, tools) => {
        const matchLog = selectMatchLog(getState(), matchId)
        const { phase, clockSec } = getState().live.clock
        if (phase !== 'running' || leapMs < LEAST_NAMED_LEAP_MS) {
            return
        }
        const leap = `The device’s time jumped ${Math.round(leapMs / 60_000)} minutes forward`
        if (leapMs < LEAST_IGNORED_LEAP_MS) {
            dispatch(
                newsShown(
                    `${leap} at ${clockText(clockSec)}. Check the clock.`,
                ),
            )
            return
        }
        const now = tools.now()
        const match = withoutTimeLeap(matchLog.match, now - leapMs, now)
        void dispatch(
            changeMatch(matchId, 'the clock', caught => ({ ...caught, match })),
        )
        dispatch(newsShown(`${leap}. The match clock did not.`))
    }

/** Reads the clock for the screen. Returns the ms until it or a time-out next changes, if either runs. */
export const tickClock =
    (matchId: string): Operation<number | undefined> =>
    (dispatch, getState, tools) => {
        const now = tools.now()
        const state = getState()
        const match = matchAt(state, matchId, now)
        const clock = readClock(match, now)
        const timeout = selectLastTimeout(state, matchId)
        const timeoutMs = timeoutMsLeft(match, timeout, now)
        if (
            now < lastSeenAt(state, matchId) &&
            selectMatchLog(state, matchId).match.status === 'live'
        ) {
            void dispatch(changeMatch(matchId, 'the clock', caught => caught))
        }
        if (state.live.matchId !== matchId) {
            dispatch(taggingEntered({ matchId, clock, seenAt: now }))
        } else {
            dispatch(showClock(match, now))
            if (
                timeoutMs === 0 &&
                timeoutMsLeft(match, timeout, state.live.seenAt) > 0
            ) {
                dispatch(newsShown('The time-out is over. Start the clock.'))
                vibrate('warning')
            }
        }
        if (timeoutMs > 0) {
            return timeoutMs % 1000 || 1000
        }
        return clock.phase === 'running' && !selectTaggedVideo(state, matchId)
            ? msToNextSecond(match, now)
            : undefined
    }
