import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/utils/parsed'
import { VideoLink } from '@handball/types/video/video-link'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { localVideos } from '@handball/services/video/local-videos'
import { selectMatchLog } from '@handball/store/selectors'

/** Stores a match's link, or with none removes it. Resolves to whether it did. */
export const saveVideoLink =
    (matchId: string, videoLink?: VideoLink): Operation<Promise<boolean>> =>
    async (dispatch, getState) => {
        const matchLog = selectMatchLog(getState(), matchId)
        if (matchLog.match.isSample) {
            dispatch(errorShown('The sample match cannot be changed.'))
            return false
        }
        const stored = await dispatch(
            commit(
                { matchLogs: { [matchId]: { ...matchLog, videoLink } } },
                'the video link',
            ),
        )
        if (videoLink?.uri !== matchLog.videoLink?.uri) {
            await dispatch(discardUnlinkedVideos())
        }
        return stored
    }

/** Stores a changed sync, or says why the rules refused it. */
export const saveSync =
    ({ value, problem }: Parsed<VideoLink>): Operation<Promise<boolean>> =>
    async dispatch => {
        if (problem !== undefined) {
            dispatch(errorShown(problem))
            return false
        }
        return dispatch(saveVideoLink(value.matchId, value))
    }

/** Removes the app's copies of videos that no stored match links any more. */
export const discardUnlinkedVideos =
    (): Operation<Promise<void>> =>
    async (_, getState, { repository, writes }) => {
        // Whatever fails here is left as it is, and tried again next time.
        const kept = await localVideos.kept().catch(() => [])
        await writes.settled()
        await Promise.allSettled(
            kept.map(async ({ matchId, uri }) => {
                const { listings, matchLogs } = getState().data
                // An unreadable match may be missing from the index without being deleted.
                if (
                    !listings[matchId] &&
                    repository.unreadableIds().matches.includes(matchId)
                ) {
                    return
                }
                const matchLog =
                    listings[matchId] &&
                    (matchLogs[matchId] ??
                        (await repository.loadMatch(matchId)))
                if (matchLog?.videoLink?.uri !== uri) {
                    await localVideos.discard(uri)
                }
            }),
        )
    }
