import { ReactElement } from 'react'
import { TouchSurfaceProps } from './touch-surface-props'
import { View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'

const SCREEN_READER_ACTIONS = [{ name: 'activate' }]

export function TouchSurface({
    label,
    testID,
    selected,
    style,
    children,
    onPress,
    onSlide,
    onLift,
}: TouchSurfaceProps): ReactElement {
    // A pan begins when the finger lands, and follows it beyond the button.
    const gesture = usePanGesture({
        testID,
        disableReanimated: true,
        // By default a thumb that rolls would cancel the other thumb's Undo or Pause.
        cancelsJSResponder: false,
        onBegin: ({ x, y }) => onPress({ x, y }),
        onUpdate: ({ x, y }) => onSlide?.({ x, y }),
        onFinalize: ({ x, y, canceled }) =>
            onLift?.(canceled ? undefined : { x, y }),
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
                style={style}>
                {children}
            </View>
        </GestureDetector>
    )
}
