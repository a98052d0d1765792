// The match clock of a match that is tagged from its video: a function of the player's position.
import { Match } from '@handball/types/match/match'
import { Moment } from '@handball/types/match/moment'
import { Period, periodOf, periodsOf } from '@handball/rules/match/periods'
import {
    VideoClockChange,
    VideoTagging,
} from '@handball/types/video/video-tagging'

interface VideoClock {
    period: Period
    playedSec: number
    running: boolean
}

export function clockAt(
    match: Match,
    changes: VideoClockChange[],
    videoSec: number,
): VideoClock {
    const periods = periodsOf(match)
    const clock = { period: periodOf(match, 1), playedSec: 0, running: false }
    let sinceSec = 0
    const runTo = (sec: number): void => {
        const lengthSec = clock.period.endSec - clock.period.startSec
        clock.playedSec = Math.min(
            clock.playedSec + (clock.running ? sec - sinceSec : 0),
            lengthSec,
        )
        clock.running &&= clock.playedSec < lengthSec
        sinceSec = sec
    }
    for (const change of changes.filter(one => one.videoSec <= videoSec)) {
        runTo(change.videoSec)
        clock.running = change.running
        if (change.setTo) {
            clock.period = periods[change.setTo.period - 1] ?? clock.period
            clock.playedSec = change.setTo.playedSec
        }
    }
    runTo(videoSec)
    return clock
}

const clockMsOf = ({ period, playedSec }: VideoClock): number =>
    Math.round((period.startSec + playedSec) * 1000)

export const momentOn = (clock: VideoClock): Moment => ({
    period: clock.period.number,
    clockSec: Math.floor(clockMsOf(clock) / 1000),
})

/** The match as if the video's position were `now`, so that the ordinary clock rules apply to it. */
export function matchInVideo(
    match: Match,
    { clockChanges, positionSec }: VideoTagging,
    now: number,
): Match {
    const clock = clockAt(match, clockChanges, positionSec)
    const { running } = clock
    const clockMs = clockMsOf(clock)
    const stopped = clockMs === 0 ? 'setup' : 'paused'
    return {
        ...match,
        ...momentOn(clock),
        status: running ? 'live' : stopped,
        clockLog: [{ at: now, period: clock.period.number, clockMs, running }],
    }
}
