import { AppText } from '@handball/components/atoms/AppText'
import { Cue } from '@handball/rules/video-sync'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { PillButton } from '@handball/components/atoms/PillButton'
import { Playback } from '@handball/hooks/use-playback'
import { ReactElement } from 'react'
import { Reel } from '@handball/hooks/use-reel'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { linkLines } from '@handball/rules/action-links'
import { shareText } from '@handball/services/device/share'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { causeText, countText } from '@handball/utils/text'
import { clipsOf, playProblem } from '@handball/rules/highlights'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { useMatchRecord, useMatchSquads } from '@handball/hooks/use-match'

const styles = StyleSheet.create({
    bar: { padding: SPACE.sm },
    grow: { flexGrow: 1 },
    count: { flexGrow: 1, textAlign: 'center' },
})

interface Props {
    shown: Cue[]
    /** If there are any, these are played or shared instead. */
    selected: Cue[]
    onClear: () => void
    playback: Playback
    reel: Reel
}

export function HighlightBar({
    shown,
    selected,
    onClear,
    playback,
    reel,
}: Props): ReactElement {
    const cues = selected.length > 0 ? selected : shown
    const dispatch = useStoreDispatch()
    const { match, videoLink } = useMatchRecord()
    const squads = useMatchSquads()
    const youtubeId = videoLink?.kind === 'youtube' && videoLink.youtubeId

    const sayLeftOut = (left: Cue[], durationSec: number): void => {
        const [first] = left
        if (first) {
            const notice = left.length === cues.length ? errorShown : infoShown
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
            cues.filter(cue => playProblem(cue, durationSec)),
            durationSec,
        )
        reel.playFrom({ clips: clipsOf(cues, durationSec), at: 0 })
    }
    const share = async (id: string): Promise<void> => {
        const lines = linkLines({ match, squads }, id, cues)
        try {
            if (lines.length > 0) {
                await shareText(lines.join('\n'))
            }
            sayLeftOut(
                cues.filter(cue => cue.videoSec === undefined),
                Infinity,
            )
        } catch (error) {
            dispatch(errorShown(`Not shared: ${causeText(error)}`))
        }
    }

    if (reel.place) {
        const { clips, at } = reel.place
        return (
            <WrapRow style={styles.bar}>
                <GlyphButton
                    icon="skip-previous"
                    label="Previous highlight"
                    testID="reel-previous"
                    onPress={() =>
                        reel.playFrom({ clips, at: Math.max(0, at - 1) })
                    }
                />
                <AppText
                    variant="strong"
                    testID="reel-place"
                    style={styles.count}>
                    Clip {at + 1} of {clips.length}
                </AppText>
                <GlyphButton
                    icon="skip-next"
                    label="Next highlight"
                    testID="reel-next"
                    disabled={at === clips.length - 1}
                    onPress={() => reel.playFrom({ clips, at: at + 1 })}
                />
                <PillButton
                    label="Stop"
                    testID="reel-stop"
                    onPress={reel.stop}
                />
            </WrapRow>
        )
    }
    return (
        <WrapRow style={styles.bar}>
            {selected.length > 0 && (
                <GlyphButton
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
                disabled={cues.length === 0 || playback.status !== 'ready'}
                onPress={play}
                style={styles.grow}
            />
            {youtubeId ? (
                <PillButton
                    label="Share links"
                    testID="share-links"
                    disabled={cues.length === 0}
                    onPress={() => share(youtubeId)}
                    style={styles.grow}
                />
            ) : null}
        </WrapRow>
    )
}
