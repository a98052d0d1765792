import { Button } from 'react-native-paper'
import { IconName } from './AppIcon'
import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'
import {
    Repeatable,
    useSinglePress,
} from '@handball/hooks/use-second-tap-guard'
import { StyleProp, StyleSheet, ViewStyle } from 'react-native'

const styles = StyleSheet.create({
    button: { borderRadius: RADIUS.pill },
    content: { minHeight: MIN_TARGET + 4, paddingHorizontal: SPACE.sm },
    label: { fontWeight: '700' },
})

interface Props extends Repeatable {
    label: string
    testID: string
    onPress: () => void
    /** The main action is filled; the others are outlined. */
    filled?: boolean
    danger?: boolean
    icon?: IconName
    disabled?: boolean
    busy?: boolean
    style?: StyleProp<ViewStyle>
}

export function PillButton({
    label,
    onPress,
    repeatable,
    filled,
    danger,
    busy,
    disabled,
    style,
    ...props
}: Props): ReactElement {
    const { colors } = useAppTheme()
    const color = danger ? colors.error : colors.accent
    const press = useSinglePress(onPress, repeatable)
    const off = disabled || busy
    return (
        <Button
            {...props}
            compact
            uppercase
            mode={filled ? 'contained' : 'outlined'}
            accessibilityLabel={label}
            buttonColor={filled ? color : undefined}
            textColor={filled ? colors.onFill : color}
            loading={busy}
            disabled={off}
            onPress={press}
            style={[styles.button, !off && { borderColor: color }, style]}
            contentStyle={styles.content}
            labelStyle={styles.label}
            maxFontSizeMultiplier={1.4}>
            {label}
        </Button>
    )
}
