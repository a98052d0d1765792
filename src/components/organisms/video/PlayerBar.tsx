import { ChoiceChip } from '@handball/components/atoms/ChoiceChip'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { Playback, useVideoEvent } from '@handball/hooks/use-playback'
import { RATES, Rate } from '@handball/services/video/video-source'
import { ReactElement, useState } from 'react'

const STEP_SEC = 5

const styles = StyleSheet.create({
    bar: { justifyContent: 'center', padding: SPACE.xs, columnGap: SPACE.md },
    group: { gap: SPACE.xs },
})

export function PlayerBar({
    playback: { source, status, position },
}: {
    playback: Playback
}): ReactElement {
    const [playing, setPlaying] = useState(false)
    const [rate, setRate] = useState<Rate>(1)
    useVideoEvent(source, 'playing', setPlaying)
    useVideoEvent(source, 'ready', () => setPlaying(false))
    const disabled = status !== 'ready'
    const runs = playing && !disabled
    return (
        <WrapRow style={styles.bar}>
            <WrapRow style={styles.group}>
                <GlyphButton
                    icon="rewind-5"
                    label={`Back ${STEP_SEC} seconds`}
                    testID="video-back"
                    disabled={disabled}
                    onPress={() => source.seek(position.current.sec - STEP_SEC)}
                />
                <GlyphButton
                    icon={runs ? 'pause' : 'play'}
                    label={runs ? 'Pause' : 'Play'}
                    testID="video-toggle"
                    disabled={disabled}
                    onPress={() => (runs ? source.pause() : source.play())}
                />
                <GlyphButton
                    icon="fast-forward-5"
                    label={`Forward ${STEP_SEC} seconds`}
                    testID="video-forward"
                    disabled={disabled}
                    onPress={() => source.seek(position.current.sec + STEP_SEC)}
                />
            </WrapRow>
            <WrapRow role="radiogroup" aria-label="Speed" style={styles.group}>
                {RATES.map(one => (
                    <ChoiceChip
                        key={one}
                        text={`${one}×`}
                        testID={`video-rate-${one}`}
                        chosen={one === rate}
                        onPress={() => {
                            setRate(one)
                            source.setRate(one)
                        }}
                    />
                ))}
            </WrapRow>
        </WrapRow>
    )
}
