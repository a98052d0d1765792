import { PictureSize } from '@handball/services/video/video-source'
import { Playback } from '@handball/hooks/video/use-playback'
import { PlayerBar } from './PlayerBar'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { VideoFaultAdvice } from './VideoFaultAdvice'
import { VideoLink } from '@handball/types/video/video-link'
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    picture: { alignSelf: 'center', backgroundColor: '#000000' },
    overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
    middle: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACE.md,
        gap: SPACE.sm,
    },
}))

interface Props {
    link: VideoLink
    playback: Playback
    size: PictureSize
}

export function PlayerPane({ link, playback, size }: Props): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const { source, status } = playback
    return (
        <>
            <View style={[styles.picture, size]}>
                <source.Picture {...size} />
                {status === 'loading' && (
                    <View style={[styles.overlay, styles.middle]}>
                        <ActivityIndicator
                            size="large"
                            color={colors.accent}
                            aria-label="Loading the video"
                        />
                    </View>
                )}
                {status !== 'loading' && status !== 'ready' && (
                    <ScrollView
                        style={styles.overlay}
                        contentContainerStyle={styles.middle}>
                        <VideoFaultAdvice
                            fault={status}
                            link={link}
                            playback={playback}
                        />
                    </ScrollView>
                )}
            </View>
            <PlayerBar playback={playback} />
        </>
    )
}
