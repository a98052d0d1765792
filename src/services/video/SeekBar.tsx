import { Position } from './video-source'
import Slider from '@react-native-community/slider'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import {
    FONT_SIZE,
    MIN_TARGET,
    PRESSED_OPACITY,
    SPACE,
} from '@handball/theme/tokens'
import { Pressable, StyleSheet, Text, View } from 'react-native'
import { ReactElement, useState } from 'react'

// It lies on the picture, so it looks the same in both themes.
const INK = '#ffffff'
const styles = StyleSheet.create({
    bar: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: SPACE.sm,
        gap: SPACE.sm,
        backgroundColor: '#00000099',
    },
    text: {
        color: INK,
        fontSize: FONT_SIZE.caption,
        fontVariant: ['tabular-nums'],
    },
    slider: { flex: 1, height: MIN_TARGET },
    button: { minHeight: MIN_TARGET, justifyContent: 'center' },
    pressed: { opacity: PRESSED_OPACITY },
})

interface Props {
    position: Position
    onSeek: (sec: number) => void
    onFullScreen: () => void
}

/** Takes the place of the system's controls on iOS. */
export function SeekBar({
    position: { sec, durationSec },
    onSeek,
    onFullScreen,
}: Props): ReactElement {
    const [draggedSec, setDraggedSec] = useState<number>()
    // A live stream has no length: it reaches as far as it has been seen.
    const [furthestSec, setFurthestSec] = useState(0)
    if (sec > furthestSec) {
        setFurthestSec(sec)
    }
    return (
        <View style={styles.bar}>
            <Text style={styles.text}>{videoTimeText(draggedSec ?? sec)}</Text>
            <Slider
                tapToSeek
                aria-label="Place in the video"
                testID="video-place"
                value={draggedSec ?? sec}
                maximumValue={
                    durationSec < Infinity ? durationSec : furthestSec
                }
                minimumTrackTintColor={INK}
                style={styles.slider}
                onSlidingStart={setDraggedSec}
                onValueChange={to =>
                    setDraggedSec(from => (from === undefined ? from : to))
                }
                onSlidingComplete={to => {
                    setDraggedSec(undefined)
                    onSeek(to)
                }}
            />
            <Pressable
                role="button"
                testID="video-full-screen"
                onPress={onFullScreen}
                style={({ pressed }) => [
                    styles.button,
                    pressed && styles.pressed,
                ]}>
                <Text style={styles.text}>Full screen</Text>
            </Pressable>
        </View>
    )
}
