import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { Highlights } from '@handball/hooks/video/use-highlights'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/video/use-playback'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { linkLines } from '@handball/wording/video/action-links'
import { shareText } from '@handball/services/device/share'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { causeText, countText } from '@handball/utils/text'
import { clipsOf, playProblem } from '@handball/rules/video/highlights'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    bar: { padding: SPACE.sm },
    grow: { flexGrow: 1 },
    count: { flexGrow: 1, textAlign: 'center' },
})

interface Props {
    shown: SyncedAction[]
    /** If there are any, these are played or shared instead. */
    selected: SyncedAction[]
    onClear: () => void
    playback: Playback
    highlights: Highlights
}

export function HighlightBar({
    shown,
    selected,
    onClear,
    playback,
    highlights,
}: Props): ReactElement {
    const syncedActions = selected.length > 0 ? selected : shown
    const dispatch = useStoreDispatch()
    const { match, videoLink } = useMatchLog()
    const lineUps = useLineUps()
    const youtubeId = videoLink?.kind === 'youtube' && videoLink.youtubeId

    const sayLeftOut = (left: SyncedAction[], durationSec: number): void => {
        const [first] = left
        if (first) {
            const notice =
                left.length === syncedActions.length ? errorShown : infoShown
            dispatch(
                notice(
                    `${countText(left.length, 'action')} left out. ${playProblem(first, durationSec)}`,
                ),
            )
        }
    }
    const play = (): void => {
        const { durationSec } = playback.position.current
        sayLeftOut(
            syncedActions.filter(syncedAction =>
                playProblem(syncedAction, durationSec),
            ),
            durationSec,
        )
        highlights.playFrom({
            clips: clipsOf(syncedActions, durationSec),
            at: 0,
        })
    }
    const share = async (id: string): Promise<void> => {
        const lines = linkLines({ match, lineUps }, id, syncedActions)
        try {
            if (lines.length > 0) {
                await shareText(lines.join('\n'))
            }
            sayLeftOut(
                syncedActions.filter(
                    syncedAction => syncedAction.videoSec === undefined,
                ),
                Infinity,
            )
        } catch (error) {
            dispatch(errorShown(`Not shared: ${causeText(error)}`))
        }
    }

    if (highlights.place) {
        const { clips, at } = highlights.place
        return (
            <WrapRow style={styles.bar}>
                <AppIconButton
                    icon="skip-previous"
                    label="Previous highlight"
                    testID="reel-previous"
                    onPress={() =>
                        highlights.playFrom({ clips, at: Math.max(0, at - 1) })
                    }
                />
                <AppText
                    variant="strong"
                    testID="reel-place"
                    style={styles.count}>
                    Clip {at + 1} of {clips.length}
                </AppText>
                <AppIconButton
                    icon="skip-next"
                    label="Next highlight"
                    testID="reel-next"
                    disabled={at === clips.length - 1}
                    onPress={() => highlights.playFrom({ clips, at: at + 1 })}
                />
                <PillButton
                    label="Stop"
                    testID="reel-stop"
                    onPress={highlights.stop}
                />
            </WrapRow>
        )
    }
    return (
        <WrapRow style={styles.bar}>
            {selected.length > 0 && (
                <AppIconButton
                    icon="close"
                    label="Clear the selection"
                    testID="cue-clear"
                    onPress={onClear}
                />
            )}
            <PillButton
                filled
                label={
                    selected.length > 0
                        ? `Play ${selected.length}`
                        : 'Play highlights'
                }
                testID="play-highlights"
                disabled={
                    syncedActions.length === 0 || playback.status !== 'ready'
                }
                onPress={play}
                style={styles.grow}
            />
            {youtubeId ? (
                <PillButton
                    label="Share links"
                    testID="share-links"
                    disabled={syncedActions.length === 0}
                    onPress={() => share(youtubeId)}
                    style={styles.grow}
                />
            ) : null}
        </WrapRow>
    )
}
