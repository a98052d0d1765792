import { PRESSED_OPACITY } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import {
    Pressable,
    PressableProps,
    StyleProp,
    StyleSheet,
    ViewStyle,
} from 'react-native'
import {
    Repeatable,
    useSinglePress,
} from '@handball/hooks/use-second-tap-guard'

const styles = StyleSheet.create({
    pressed: { opacity: PRESSED_OPACITY },
    disabled: { opacity: 0.4 },
})

export interface TappableProps
    extends Omit<PressableProps, 'style' | 'onPress'>, Repeatable {
    onPress?: () => void
    label: string
    testID: string
    selected?: boolean
    style?: StyleProp<ViewStyle>
}

/** A button that dims while pressed and while disabled. */
export const Tappable = ({
    label,
    selected,
    style,
    onPress,
    repeatable,
    ...props
}: TappableProps): ReactElement => (
    <Pressable
        role="button"
        aria-label={label}
        aria-selected={selected}
        {...props}
        onPress={useSinglePress(onPress, repeatable)}
        style={({ pressed }) => [
            style,
            pressed && styles.pressed,
            props.disabled && styles.disabled,
        ]}
    />
)
