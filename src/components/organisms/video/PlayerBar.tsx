import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { Playback, useVideoEvent } from '@handball/hooks/video/use-playback'
import { RATES, Rate } from '@handball/services/video/video-source'
import { ReactElement, memo, useState } from 'react'

const SKIP_SEC = 5
const RATE_TEXTS: Record<Rate, string> = { 0.25: '¼×', 0.5: '½×', 1: '1×' }

const styles = StyleSheet.create({
    bar: { justifyContent: 'center', padding: SPACE.xs, columnGap: SPACE.sm },
    group: { gap: SPACE.xs },
})

export const PlayerBar = memo(
    ({
        playback: { source, status, position },
    }: {
        playback: Playback
    }): ReactElement => {
        const [playing, setPlaying] = useState(false)
        const [rate, setRate] = useState<Rate>(1)
        useVideoEvent(source, 'playing', setPlaying)
        useVideoEvent(source, 'ready', () => setPlaying(false))
        const disabled = status !== 'ready'
        const runs = playing && !disabled
        return (
            <WrapRow style={styles.bar}>
                <WrapRow style={styles.group}>
                    <AppIconButton
                        repeatable
                        icon="rewind-5"
                        label={`Back ${SKIP_SEC} seconds`}
                        testID="video-back"
                        disabled={disabled}
                        onPress={() =>
                            source.seek(position.current.sec - SKIP_SEC)
                        }
                    />
                    <AppIconButton
                        icon={runs ? 'pause' : 'play'}
                        label={runs ? 'Pause' : 'Play'}
                        testID="video-toggle"
                        disabled={disabled}
                        onPress={() => (runs ? source.pause() : source.play())}
                    />
                    <AppIconButton
                        repeatable
                        icon="fast-forward-5"
                        label={`Forward ${SKIP_SEC} seconds`}
                        testID="video-forward"
                        disabled={disabled}
                        onPress={() =>
                            source.seek(position.current.sec + SKIP_SEC)
                        }
                    />
                </WrapRow>
                <WrapRow
                    role="radiogroup"
                    aria-label="Speed"
                    style={styles.group}>
                    {RATES.map(one => (
                        <OptionChip
                            key={one}
                            text={RATE_TEXTS[one]}
                            label={`${one}×`}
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
    },
)
