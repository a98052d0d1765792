import { VideoLink } from '@handball/types/video/video-link'
import { compareMoments } from '@handball/rules/match/moments'
import { compareText } from '@handball/utils/text'
import { videoChangedAt } from './change-times'
import { withEveryVersion } from '@handball/rules/match/undo'
import { MatchLog, MatchPlay } from '@handball/types/match/match-log'

const isSameRecording = (one?: VideoLink, other?: VideoLink): boolean =>
    one?.uri === other?.uri ||
    (one?.fileName !== undefined && one.fileName === other?.fileName)

/** The later link or unlinking. A file that lies on another device never replaces a video that plays on this one. */
export function laterVideoLink(
    preferred: MatchLog,
    other: MatchLog,
    ownLink?: VideoLink,
): VideoLink | undefined {
    const order = compareText(videoChangedAt(other), videoChangedAt(preferred))
    const { videoLink } =
        order > 0 || (order === 0 && !preferred.videoLink) ? other : preferred
    if (!ownLink || videoLink?.kind !== 'local') {
        return videoLink
    }
    return isSameRecording(videoLink, ownLink)
        ? { ...videoLink, uri: ownLink.uri }
        : ownLink
}

/** An action's time in a recording holds for that recording only. A copy that had another takes the times of `rival`. */
export function onRecording(
    matchLog: MatchLog,
    videoLink: VideoLink | undefined,
    rival: MatchPlay,
): MatchLog {
    if (isSameRecording(matchLog.videoLink, videoLink)) {
        return matchLog
    }
    const twins = new Map(rival.actions.map(action => [action.id, action]))
    return withEveryVersion(matchLog, action => {
        const twin = twins.get(action.id)
        const isInPlace = twin && compareMoments(twin, action) === 0
        return { ...action, videoSec: isInPlace ? twin.videoSec : undefined }
    })
}
