import { AppText } from '@handball/components/atoms/AppText'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { VideoLink } from '@handball/types/video/video-link'
import { copyText } from '@handball/services/device/clipboard'
import { infoShown } from '@handball/store/notice-state'
import { linkAt } from '@handball/wording/video/action-links'
import { saveSync } from '@handball/store/video/link-video'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { SyncedAction, withSyncPoint } from '@handball/rules/video/video-sync'

const styles = StyleSheet.create({ hint: { width: '100%' } })

interface Props {
    syncedAction: SyncedAction
    link: VideoLink
    playback: Playback
}

/** The buttons of the action that was tapped last. */
export function SyncedActionTools({
    syncedAction,
    link,
    playback,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const address =
        link.kind === 'youtube' &&
        link.youtubeId &&
        syncedAction.videoSec !== undefined
            ? linkAt(link.youtubeId, syncedAction.videoSec)
            : undefined
    const syncHere = async (): Promise<void> => {
        const { sec } = playback.position.current
        if (
            await dispatch(
                saveSync(withSyncPoint(link, syncedAction.action, sec)),
            )
        ) {
            dispatch(
                infoShown(
                    `Synced to ${videoTimeText(sec)}. The rest of the half follows.`,
                ),
            )
        }
    }
    return (
        <>
            <AppText variant="caption" style={styles.hint}>
                Wrong moment? Pause on the action, then sync.
            </AppText>
            <PillButton
                label="Sync here"
                testID="cue-sync"
                disabled={playback.status !== 'ready'}
                onPress={syncHere}
            />
            {address !== undefined && (
                <PillButton
                    label="Copy link"
                    testID="cue-copy"
                    onPress={() => {
                        copyText(address)
                        dispatch(infoShown(`Copied ${address}`))
                    }}
                />
            )}
        </>
    )
}
