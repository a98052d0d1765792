import { Parsed } from '@handball/utils/parsed'
import { causeText } from '@handball/utils/text'
import { localVideos } from '@handball/services/video/local-videos'
import { saveVideoLink } from '@handball/store/video/link-video'
import { useAsk } from '@handball/hooks/use-ask'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { VIDEO_LIMITS, VideoPlace } from '@handball/types/video/video-link'
import { hasSync, linkTo } from '@handball/rules/video/video-sync'

/** The value is undefined when the user closes the chooser. */
export async function pickVideoFile(
    matchId: string,
): Promise<Parsed<VideoPlace | undefined>> {
    try {
        const file = await localVideos.pick(matchId)
        return {
            value: file && {
                kind: 'local',
                uri: file.uri,
                fileName: file.name.slice(0, VIDEO_LIMITS.fileNameLength),
            },
        }
    } catch (error) {
        return {
            problem: `The app got no access to the file, so it cannot be linked (${causeText(error)}). Allow file access and try again, or link a stream or YouTube address.`,
        }
    }
}

/** Links a video to the open match. If it replaces one, asks about the sync. */
export function useLinkVideo(): (place: VideoPlace) => Promise<boolean> {
    const dispatch = useStoreDispatch()
    const ask = useAsk()
    const { match, videoLink: old } = useMatchLog()
    return async place => {
        const keepSync =
            old !== undefined &&
            (old.uri === place.uri ||
                (hasSync(old) &&
                    !(await ask({
                        title: 'Is it another recording?',
                        message:
                            'The kick-off marks and corrections fit only a video with the same start and the same cuts.',
                        yes: 'Sync again',
                        no: 'Keep the sync',
                    }))))
        const link = linkTo(match.id, place, keepSync ? old : undefined)
        return dispatch(saveVideoLink(match.id, link))
    }
}
