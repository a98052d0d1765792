import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { ReactElement } from 'react'
import { RecordingQuestion } from './RecordingQuestion'
import { StyleSheet } from 'react-native'
import { VideoFault } from '@handball/services/video/video-source'
import { VideoFileButtons } from './VideoFileButtons'
import { VideoLink } from '@handball/types/video/video-link'
import { useVideoLinking } from '@handball/hooks/video/use-link-video'

const CANNOT_PLAY = 'Video cannot be played'

const faultTexts = ({
    fileName,
}: VideoLink): Record<VideoFault, [title: string, advice: string]> => ({
    missing: [
        'Video not found — relink',
        `Choose ${fileName ? `"${fileName}"` : 'the file'} again. The sync is kept.`,
    ],
    offline: [
        'Video unavailable offline',
        'Connect and try again. The statistics work without it.',
    ],
    unreachable: [
        CANNOT_PLAY,
        'Its server sent no video. The address may be wrong or expired, or need a sign-in.',
    ],
    unplayable: [
        CANNOT_PLAY,
        'The player does not know its format. MP4 works best.',
    ],
    removed: [CANNOT_PLAY, 'YouTube says that it is private or was removed.'],
    notEmbeddable: [
        CANNOT_PLAY,
        'Its owner lets it play on YouTube only. Links to actions still work.',
    ],
})

const styles = StyleSheet.create({ text: { textAlign: 'center' } })

interface Props {
    fault: VideoFault
    link: VideoLink
    playback: Playback
}

/** Why the video does not play, and the way out. */
export function VideoFaultAdvice({
    fault,
    link,
    playback,
}: Props): ReactElement {
    const linking = useVideoLinking(playback)
    const [title, advice] = faultTexts(link)[fault]
    return (
        <>
            <AppText
                variant="heading"
                role="alert"
                testID="video-fault"
                style={styles.text}>
                {title}
            </AppText>
            <AppText testID="video-advice" style={styles.text}>
                {advice}
            </AppText>
            {link.kind === 'local' ? (
                <VideoFileButtons
                    filled
                    label="Relink"
                    testID="video-relink"
                    onChosen={linking.offer}
                />
            ) : (
                <PillButton
                    filled
                    label="Try again"
                    testID="video-retry"
                    onPress={playback.reload}
                />
            )}
            <RecordingQuestion linking={linking} />
        </>
    )
}
