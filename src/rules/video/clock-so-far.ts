import { MatchPlay } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { VideoClockChange } from '@handball/types/video/video-tagging'
import { VideoSync } from '@handball/types/video/video-link'
import { compareMoments } from '@handball/rules/match/moments'
import { END_OF_TIME, videoTimesIn } from './video-sync'
import { periodOf, periodsOf } from '@handball/rules/match/periods'

interface FilmedSecond extends Moment {
    videoSec: number
}

/** Each second up to `clock` that the marks place in the video. */
function filmedSeconds(
    play: MatchPlay,
    sync: VideoSync,
    clock: Moment,
): FilmedSecond[] {
    const videoTimeOf = videoTimesIn(play, sync)
    const seconds: FilmedSecond[] = []
    for (const { number: period, startSec, endSec } of periodsOf(
        play.match,
    ).slice(0, clock.period)) {
        const lastSec = Math.min(endSec, clock.clockSec)
        for (let clockSec = startSec; clockSec <= lastSec; clockSec++) {
            const { videoSec = -1 } = videoTimeOf({
                period,
                clockSec,
                createdAt: END_OF_TIME,
            })
            if (videoSec >= (seconds.at(-1)?.videoSec ?? 0)) {
                seconds.push({ period, clockSec, videoSec })
            }
        }
    }
    return seconds
}

const runsOn = (from?: FilmedSecond, to?: FilmedSecond): boolean =>
    from !== undefined &&
    from.period === to?.period &&
    Math.round(to.videoSec - from.videoSec) === to.clockSec - from.clockSec

/**
 * The video's clock for a match that has reached `clock` without the video. If
 * the marks do not place that moment, the clock stands there from the start.
 */
export function clockChangesSoFar(
    play: MatchPlay,
    sync: VideoSync,
    clock: Moment,
): VideoClockChange[] {
    const changeAt = (
        { period, clockSec, videoSec }: FilmedSecond,
        running: boolean,
    ): VideoClockChange => ({
        videoSec,
        running,
        setTo: {
            period,
            playedSec: clockSec - periodOf(play.match, period).startSec,
        },
    })
    const seconds = clock.clockSec > 0 ? filmedSeconds(play, sync, clock) : []
    const placed = seconds.some(second => compareMoments(second, clock) === 0)
        ? seconds
        : []
    return [
        changeAt({ ...(placed[0] ?? clock), videoSec: 0 }, false),
        ...placed.flatMap((second, at) => {
            const running = runsOn(second, placed[at + 1])
            return running && runsOn(placed[at - 1], second)
                ? []
                : changeAt(second, running)
        }),
    ]
}
