import { Keyboard } from 'react-native'
import { Parsed } from '@handball/utils/parsed'
import { Playback } from './use-playback'
import { VideoChooser } from '@handball/services/video/local-videos-contract'
import { causeText } from '@handball/utils/text'
import { hasSync } from '@handball/rules/video/video-links'
import { localVideos } from '@handball/services/video/local-videos'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useState } from 'react'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { VIDEO_LIMITS, VideoPlace } from '@handball/types/video/video-link'
import {
    discardUnlinkedVideos,
    linkVideo,
} from '@handball/store/video/link-video'

/** The value is undefined when the user closes the chooser. */
export async function pickVideoFile(
    matchId: string,
    chooser: VideoChooser,
): Promise<Parsed<VideoPlace | undefined>> {
    try {
        const file = await localVideos.pick(matchId, chooser)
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

export interface VideoLinking {
    offer: (place: VideoPlace) => Promise<void>
    /** It must be asked whether the offered video is the linked recording. */
    isInDoubt: boolean
    answer: (isSameRecording: boolean) => void
    cancel: () => void
}

/** Replaces the open match's video. The same address is loaded again. */
export function useVideoLinking(
    { status, reload }: Playback,
    onLinked?: () => void,
): VideoLinking {
    const dispatch = useStoreDispatch()
    const matchLog = useMatchLog()
    const { match, videoLink: old } = matchLog
    const [doubted, setDoubted] = useState<VideoPlace>()
    const link = async (
        place: VideoPlace,
        isSameRecording: boolean,
    ): Promise<void> => {
        setDoubted(undefined)
        if (place.uri === old?.uri) {
            reload()
        }
        if (await dispatch(linkVideo(match.id, place, isSameRecording))) {
            onLinked?.()
        }
    }
    return {
        async offer(place) {
            // Cameras reuse names, so a name tells only when its file is being looked for.
            const isSame =
                place.uri === old?.uri ||
                (status === 'missing' &&
                    place.kind === 'local' &&
                    place.fileName === (old?.fileName ?? place.fileName))
            if (isSame || !hasSync(matchLog)) {
                await link(place, isSame)
            } else {
                Keyboard.dismiss()
                setDoubted(place)
            }
        },
        isInDoubt: doubted !== undefined,
        answer: isSameRecording => doubted && link(doubted, isSameRecording),
        cancel() {
            setDoubted(undefined)
            void dispatch(discardUnlinkedVideos())
        },
    }
}
