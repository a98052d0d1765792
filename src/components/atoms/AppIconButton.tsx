import { IconButton } from 'react-native-paper'
import { IconName } from './AppIcon'
import { ReactElement } from 'react'
import { TappableProps } from './Tappable'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useSinglePress } from '@handball/hooks/use-second-tap-guard'
import { AccessibilityProps, StyleSheet } from 'react-native'
import { MIN_TARGET, RADIUS } from '@handball/theme/tokens'

const styles = StyleSheet.create({
    button: {
        width: MIN_TARGET,
        height: MIN_TARGET,
        margin: 0,
        borderRadius: RADIUS.sm,
    },
})

interface Props
    extends
        Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'>,
        Pick<
            TappableProps,
            'label' | 'testID' | 'selected' | 'style' | 'onPress' | 'repeatable'
        > {
    icon: IconName
    disabled?: boolean
}

export function AppIconButton({
    label,
    selected,
    style,
    onPress,
    repeatable,
    ...props
}: Props): ReactElement {
    const { colors } = useAppTheme()
    return (
        <IconButton
            {...props}
            size={26}
            iconColor={colors.accent}
            accessibilityLabel={label}
            aria-selected={selected}
            // Paper's own margin for error would reach into the next button.
            hitSlop={0}
            onPress={useSinglePress(onPress, repeatable)}
            style={[styles.button, style]}
        />
    )
}
