import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { Parsed } from '@handball/utils/parsed'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { VideoLink } from '@handball/types/video/video-link'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { clockText } from '@handball/utils/clock-text'
import { copyText } from '@handball/services/device/clipboard'
import { infoShown } from '@handball/store/notice-state'
import { linkAt } from '@handball/wording/video/action-links'
import { linkableActions } from '@handball/rules/video/highlights'
import { periodOf } from '@handball/rules/match/periods'
import { saveSync } from '@handball/store/video/link-video'
import { useMatchLog } from '@handball/hooks/match/use-match'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { Playback, useDurationSec } from '@handball/hooks/video/use-playback'
import {
    withSyncPoint,
    withoutSyncPoints,
} from '@handball/rules/video/sync-points'

const styles = StyleSheet.create({
    bar: {
        flexWrap: 'nowrap',
        paddingHorizontal: SPACE.sm,
        paddingTop: SPACE.sm,
    },
    hint: { flex: 1 },
})

interface Props {
    syncedAction: SyncedAction
    link: VideoLink
    playback: Playback
}

/** The buttons of the current action. They lie below the list, so that no row moves. */
export function SyncedActionTools({
    syncedAction,
    link,
    playback,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const matchLog = useMatchLog()
    const { action, syncPoint } = syncedAction
    const [placed] = linkableActions([syncedAction], useDurationSec(playback))
    const address =
        placed &&
        link.kind === 'youtube' &&
        link.youtubeId &&
        linkAt(link.youtubeId, placed.videoSec)

    const save = async (
        changed: Parsed<VideoLink>,
        notice: string,
    ): Promise<void> => {
        if (await dispatch(saveSync(changed))) {
            dispatch(infoShown(notice))
        }
    }
    const syncHere = (): Promise<void> => {
        const { sec } = playback.position.current
        const period = periodOf(
            matchLog.match,
            action.period,
        ).name.toLowerCase()
        const others =
            action.videoSec === undefined
                ? ` The rest of the ${period} follows.`
                : ''
        return save(
            withSyncPoint(matchLog, link, action, sec),
            `Synced to ${videoTimeText(sec)}.${others}`,
        )
    }
    return (
        <WrapRow style={styles.bar}>
            <AppText variant="caption" numberOfLines={3} style={styles.hint}>
                {!syncPoint &&
                    `${clockText(action.clockSec)} is off? Pause on it, then:`}
            </AppText>
            {syncPoint && (
                <AppIconButton
                    icon="backup-restore"
                    label="Remove this correction"
                    testID="cue-unsync"
                    onPress={() =>
                        save(
                            { value: withoutSyncPoints(link, [syncPoint]) },
                            'Correction removed.',
                        )
                    }
                />
            )}
            <PillButton
                label="Sync here"
                testID="cue-sync"
                disabled={playback.status !== 'ready'}
                onPress={syncHere}
            />
            {address ? (
                <AppIconButton
                    icon="content-copy"
                    label="Copy link"
                    testID="cue-copy"
                    onPress={() => {
                        copyText(address)
                        dispatch(infoShown(`Copied ${address}`))
                    }}
                />
            ) : null}
        </WrapRow>
    )
}
