import { MatchLog } from '@handball/types/match/match-log'
import { VideoPlace } from '@handball/types/video/video-link'
import { kickOffsOf } from './kick-offs'
import { withEveryVersion } from '@handball/rules/match/undo'

/** Whether anything is stored that fits only the linked recording. */
export const hasSync = ({ videoLink, actions }: MatchLog): boolean =>
    videoLink !== undefined &&
    (Object.values(kickOffsOf(videoLink)).some(sec => sec !== undefined) ||
        Boolean(videoLink.syncPoints?.length) ||
        actions.some(({ videoSec }) => videoSec !== undefined))

/** The times that actions have in the recording go with it. */
export const withoutVideo = (matchLog: MatchLog): MatchLog => ({
    ...withEveryVersion(matchLog, action =>
        action.videoSec === undefined
            ? action
            : { ...action, videoSec: undefined },
    ),
    videoLink: undefined,
})

/** Another recording starts with no sync, but with the same highlights. */
export function withVideo(
    matchLog: MatchLog,
    { kind, uri, youtubeId, fileName }: VideoPlace,
    isSameRecording: boolean,
): MatchLog {
    const kept = isSameRecording ? matchLog : withoutVideo(matchLog)
    const link = kept.videoLink ?? {
        matchId: matchLog.match.id,
        offsetSec: 0,
        awaitsKickOff: true,
        highlightIds: matchLog.videoLink?.highlightIds,
    }
    return { ...kept, videoLink: { ...link, kind, uri, youtubeId, fileName } }
}
