import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { PlayerBar } from './PlayerBar'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { VideoLink } from '@handball/types/video/video-link'
import { errorShown } from '@handball/store/notice-state'
import { linkTo } from '@handball/rules/video/video-sync'
import { pickVideoFile } from '@handball/hooks/video/use-link-video'
import { saveVideoLink } from '@handball/store/video/link-video'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'
import { PictureSize, VideoFault } from '@handball/services/video/video-source'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const CANNOT_PLAY = 'Video cannot be played'
const FAULT_TEXTS: Record<VideoFault, [title: string, advice: string]> = {
    missing: [
        'Video not found — relink',
        'Choose the file again. The sync is kept.',
    ],
    offline: [
        'Video unavailable offline',
        'Connect and try again. The statistics work without it.',
    ],
    unreachable: [
        CANNOT_PLAY,
        'Its address does not answer. Check it and the connection.',
    ],
    unplayable: [
        CANNOT_PLAY,
        'The player found no video there in a format that it knows. MP4 works best.',
    ],
    removed: [CANNOT_PLAY, 'YouTube says that it is private or was removed.'],
    notEmbeddable: [
        CANNOT_PLAY,
        'Its owner lets it play on YouTube only. Links to actions still work.',
    ],
}

const useStyles = themedStyles(colors => ({
    picture: { alignSelf: 'center', backgroundColor: '#000000' },
    cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
    middle: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACE.md,
        gap: SPACE.sm,
    },
    text: { textAlign: 'center' },
}))

interface Props {
    link: VideoLink
    playback: Playback
    size: PictureSize
}

export function PlayerPane({ link, playback, size }: Props): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const { source, status, reload } = playback

    const relink = async (): Promise<void> => {
        const { value: place, problem } = await pickVideoFile(link.matchId)
        if (problem !== undefined) {
            dispatch(errorShown(problem))
        } else if (place) {
            const next = linkTo(link.matchId, place, link)
            await dispatch(saveVideoLink(link.matchId, next))
            // Android gives a file the same address when access is granted again.
            if (place.uri === link.uri) {
                reload()
            }
        }
    }
    const wayOut =
        link.kind === 'local'
            ? { label: 'Relink', testID: 'video-relink', onPress: relink }
            : { label: 'Try again', testID: 'video-retry', onPress: reload }

    return (
        <>
            <View style={[styles.picture, size]}>
                <source.Picture {...size} />
                {status === 'loading' && (
                    <View style={[styles.cover, styles.middle]}>
                        <ActivityIndicator
                            size="large"
                            color={colors.accent}
                            aria-label="Loading the video"
                        />
                    </View>
                )}
                {status !== 'loading' && status !== 'ready' && (
                    <ScrollView
                        style={styles.cover}
                        contentContainerStyle={styles.middle}>
                        <AppText
                            variant="heading"
                            role="alert"
                            testID="video-fault"
                            style={styles.text}>
                            {FAULT_TEXTS[status][0]}
                        </AppText>
                        <AppText testID="video-advice" style={styles.text}>
                            {FAULT_TEXTS[status][1]}
                        </AppText>
                        <PillButton filled {...wayOut} />
                    </ScrollView>
                )}
            </View>
            <PlayerBar playback={playback} />
        </>
    )
}
