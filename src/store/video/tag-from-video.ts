import { Operation } from '@handball/store/types'
import { VIDEO_LIMITS } from '@handball/types/video/video-link'
import { clockChangesSoFar } from '@handball/rules/video/clock-so-far'
import { showClock } from '@handball/store/tagging/show-clock'
import { videoMoved } from '@handball/store/tagging/live-state'
import { changeMatch, matchAt } from '@handball/store/match/change-match'
import { pauseIfRunning, readClock } from '@handball/rules/match/clock'
import {
    selectTaggedVideo,
    selectVideoTagging,
} from '@handball/store/tagging/live-selectors'

/** A killed app resumes at most this far back. */
const STORE_EVERY_SEC = 5

/** A match that is tagged from its video already goes on where it was left. */
export const beginVideoTagging =
    (matchId: string, positionSec = 0): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        if (selectTaggedVideo(getState(), matchId)) {
            return true
        }
        dispatch(videoMoved(positionSec))
        return dispatch(
            changeMatch(
                matchId,
                'tagging from the video',
                ({ match, videoLink, ...rest }, now) => ({
                    ...rest,
                    match: pauseIfRunning(match, now),
                    videoLink: videoLink && {
                        ...videoLink,
                        tagging: {
                            clockChanges: clockChangesSoFar(
                                { ...rest, match },
                                videoLink,
                                readClock(match, now),
                            ),
                            positionSec,
                        },
                    },
                }),
            ),
        )
    }

/** The actions keep their times in the video. */
export const endVideoTagging = (matchId: string): Operation<Promise<boolean>> =>
    changeMatch(matchId, 'tagging without the video', matchLog => ({
        ...matchLog,
        videoLink: matchLog.videoLink && {
            ...matchLog.videoLink,
            tagging: undefined,
        },
    }))

/** Moves the match clock to the player's position. `isResting`: it stays there, so it is stored at once. */
export const followVideo =
    (matchId: string, positionSec: number, isResting: boolean): Operation =>
    (dispatch, getState, tools) => {
        const stored = getState().data.matchLogs[matchId]?.videoLink?.tagging
        if (!stored || !selectVideoTagging(getState(), matchId)) {
            return
        }
        const videoSec = Math.min(
            Math.round(positionSec * 100) / 100,
            VIDEO_LIMITS.seconds,
        )
        const movedSec = Math.abs(videoSec - stored.positionSec)
        dispatch(videoMoved(videoSec))
        if (movedSec >= STORE_EVERY_SEC || (isResting && movedSec > 0)) {
            void dispatch(
                changeMatch(
                    matchId,
                    'the place in the video',
                    matchLog => matchLog,
                ),
            )
        } else {
            const now = tools.now()
            dispatch(showClock(matchAt(getState(), matchId, now), now))
        }
    }
