import { PRESSED_OPACITY } from '@handball/theme/tokens'
import { TouchSurfaceProps } from './touch-surface-props'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import { ReactElement, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({ touched: { opacity: PRESSED_OPACITY } })

const SCREEN_READER_ACTIONS = [{ name: 'activate' }]

export function TouchSurface({
    label,
    testID,
    selected,
    dims = false,
    style,
    children,
    onPress,
    onSlide,
    onLift,
}: TouchSurfaceProps): ReactElement {
    const [touched, setTouched] = useState(false)
    // A pan begins when the finger lands, and follows it beyond the key.
    const gesture = usePanGesture({
        testID,
        disableReanimated: true,
        onBegin: ({ x, y }) => {
            setTouched(dims)
            onPress({ x, y })
        },
        onUpdate: ({ x, y }) => onSlide?.({ x, y }),
        onFinalize: ({ x, y, canceled }) => {
            setTouched(false)
            onLift?.(canceled ? undefined : { x, y })
        },
    })
    return (
        <GestureDetector gesture={gesture}>
            <View
                accessible
                collapsable={false}
                role="button"
                aria-label={label}
                aria-selected={selected}
                accessibilityActions={SCREEN_READER_ACTIONS}
                onAccessibilityAction={() => onPress()}
                testID={testID}
                style={[style, touched && styles.touched]}>
                {children}
            </View>
        </GestureDetector>
    )
}
