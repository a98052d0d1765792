import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/utils/parsed'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { localVideos } from '@handball/services/video/local-videos'
import { selectMatchLog } from '@handball/store/selectors'
import { toggled } from '@handball/utils/toggled'
import { VideoLink, VideoPlace } from '@handball/types/video/video-link'
import { withVideo, withoutVideo } from '@handball/rules/video/video-links'

type Saving = Operation<Promise<boolean>>

/** Resolves to whether the change was stored. */
const changeVideo =
    (
        matchId: string,
        what: string,
        change: (matchLog: MatchLog) => MatchLog,
    ): Saving =>
    async (dispatch, getState) => {
        const before = selectMatchLog(getState(), matchId)
        if (before.match.isSample) {
            dispatch(errorShown('The sample match cannot be changed.'))
            return false
        }
        const after = change(before)
        const videoLink = after.videoLink && {
            ...after.videoLink,
            changedAt: new Date().toISOString(),
        }
        const stored = await dispatch(
            commit({ matchLogs: { [matchId]: { ...after, videoLink } } }, what),
        )
        if (videoLink?.uri !== before.videoLink?.uri) {
            await dispatch(discardUnlinkedVideos())
        }
        return stored
    }

export const linkVideo = (
    matchId: string,
    place: VideoPlace,
    isSameRecording = false,
): Saving =>
    changeVideo(matchId, 'the video link', matchLog =>
        withVideo(matchLog, place, isSameRecording),
    )

export const unlinkVideo = (matchId: string): Saving =>
    changeVideo(matchId, 'the video link', withoutVideo)

/** Stores a changed sync, or says why the rules refused it. */
export const saveSync =
    ({ value, problem }: Parsed<VideoLink>): Saving =>
    async dispatch => {
        if (problem !== undefined) {
            dispatch(errorShown(problem))
            return false
        }
        return dispatch(
            changeVideo(value.matchId, "the video's sync", matchLog => ({
                ...matchLog,
                videoLink: value,
            })),
        )
    }

const changeHighlights = (
    matchId: string,
    change: (actionIds: string[]) => string[],
): Saving =>
    changeVideo(matchId, 'the highlights', ({ videoLink, ...rest }) => ({
        ...rest,
        videoLink: videoLink && {
            ...videoLink,
            highlightIds: change(videoLink.highlightIds ?? []),
        },
    }))

export const toggleHighlight = (matchId: string, actionId: string): Saving =>
    changeHighlights(matchId, actionIds => toggled(actionIds, actionId))

export const clearHighlights = (matchId: string): Saving =>
    changeHighlights(matchId, () => [])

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
