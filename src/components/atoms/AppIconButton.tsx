import { MIN_TARGET } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { AppIcon, IconName } from './AppIcon'
import { Tappable, TappableProps } from './Tappable'

const styles = StyleSheet.create({
    button: {
        minWidth: MIN_TARGET,
        minHeight: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
    },
})

export function AppIconButton({
    icon,
    style,
    ...props
}: TappableProps & { icon: IconName }): ReactElement {
    const { colors } = useAppTheme()
    return (
        <Tappable {...props} style={[styles.button, style]}>
            <AppIcon name={icon} color={colors.accent} size={26} />
        </Tappable>
    )
}
