import { AppText } from '@handball/components/atoms/AppText'
import { SPACE } from '@handball/theme/tokens'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    middle: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: SPACE.lg,
        gap: SPACE.md,
    },
    text: { textAlign: 'center', maxWidth: 420 },
})

interface Props {
    icon: IconName
    title: string
    message: string
    /** Buttons for what to do next. */
    children?: ReactNode
    testID?: string
}

/** An empty or error state. */
export function Explanation({
    icon,
    title,
    message,
    children,
    testID,
}: Props): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View style={styles.middle} testID={testID}>
            <AppIcon name={icon} color={colors.secondAccent} size={64} />
            <AppText variant="heading" style={styles.text}>
                {title}
            </AppText>
            <AppText style={styles.text}>{message}</AppText>
            {children}
        </View>
    )
}
