import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { ChangeVideoDialog } from './ChangeVideoDialog'
import { Debrief } from './Debrief'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PictureSize } from '@handball/services/video/video-source'
import { PlayerPane } from './PlayerPane'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { SyncDialog } from './SyncDialog'
import { TagFromVideoButton } from './TagFromVideoButton'
import { VideoLink } from '@handball/types/video/video-link'
import { stoppedSec } from '@handball/rules/video/real-time'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { usePlayback } from '@handball/hooks/video/use-playback'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useSyncedActions } from '@handball/hooks/video/use-synced-actions'
import { KickOffPrompt, StoppagePrompt } from './SyncPrompts'
import { MIN_TARGET, SPACE } from '@handball/theme/tokens'
import { ReactElement, useMemo, useState } from 'react'
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native'

const ASPECT = 16 / 9
const LIST_WIDTH = 340
/** The title bar and the player's buttons. */
const BARS_HEIGHT = 56 + MIN_TARGET + SPACE.lg

const styles = StyleSheet.create({
    fill: { flex: 1 },
    sideBySide: { flexDirection: 'row' },
    question: { padding: SPACE.sm },
})

function useLayout(): { wide: boolean; picture: PictureSize } {
    const window = useWindowDimensions()
    const { top, right, bottom, left } = useSafeAreaInsets()
    const across = window.width - left - right
    const down = window.height - top - bottom
    const wide = across > down
    const width = Math.floor(
        wide
            ? Math.min(
                  Math.max(across - LIST_WIDTH, across / 2),
                  (down - BARS_HEIGHT) * ASPECT,
              )
            : Math.min(across, down * 0.42 * ASPECT),
    )
    return { wide, picture: { width, height: Math.round(width / ASPECT) } }
}

export function VideoAnalysis({ link }: { link: VideoLink }): ReactElement {
    const { match } = useMatchLog()
    const playback = usePlayback(link)
    const { wide, picture } = useLayout()
    const [dialog, setDialog] = useState<'sync' | 'change'>()
    const close = (): void => setDialog(undefined)
    const syncedActions = useSyncedActions(link)
    const stopped = useMemo(() => stoppedSec(match), [match])
    const hasStoppages =
        stopped > 0 && syncedActions.some(one => !one.fromRecording)
    const unmarked = syncedActions.find(
        ({ videoSec }) => videoSec === undefined,
    )?.action.period

    const tools = (
        <>
            <AppIconButton
                icon="timer-sync-outline"
                label="Sync"
                testID="video-sync"
                onPress={() => setDialog('sync')}
            />
            <AppIconButton
                icon="movie-edit-outline"
                label="Change the video"
                testID="video-change"
                onPress={() => setDialog('change')}
            />
        </>
    )
    // One tree for both layouts, so that turning the phone keeps the video playing.
    return (
        <ScreenFrame ownScroll title="Video" testID="video" tools={tools}>
            <View style={[styles.fill, wide && styles.sideBySide]}>
                <View style={wide && { width: picture.width }}>
                    <PlayerPane
                        link={link}
                        playback={playback}
                        size={picture}
                    />
                </View>
                <View style={styles.fill}>
                    <TagFromVideoButton playback={playback} />
                    {hasStoppages && link.runsThroughStoppages === undefined ? (
                        // No times are shown meanwhile: they could be minutes off.
                        <ScrollView contentContainerStyle={styles.question}>
                            <StoppagePrompt link={link} stoppedSec={stopped} />
                        </ScrollView>
                    ) : (
                        <Debrief
                            syncedActions={syncedActions}
                            link={link}
                            playback={playback}
                            prompt={
                                unmarked && (
                                    <KickOffPrompt
                                        link={link}
                                        period={unmarked}
                                        playback={playback}
                                        onType={() => setDialog('sync')}
                                    />
                                )
                            }
                        />
                    )}
                </View>
            </View>
            {dialog && (
                <Overlay>
                    {dialog === 'sync' ? (
                        <SyncDialog
                            link={link}
                            playback={playback}
                            hasStoppages={hasStoppages}
                            onClose={close}
                        />
                    ) : (
                        <ChangeVideoDialog
                            link={link}
                            playback={playback}
                            onClose={close}
                        />
                    )}
                </Overlay>
            )}
        </ScreenFrame>
    )
}
