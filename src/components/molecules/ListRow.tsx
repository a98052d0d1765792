import { AppText } from '@handball/components/atoms/AppText'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, ReactNode } from 'react'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    row: {
        minHeight: 52,
        paddingHorizontal: SPACE.md,
        paddingVertical: SPACE.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        backgroundColor: colors.surface,
        borderRadius: RADIUS.md,
    },
    outlined: { borderWidth: 2, borderColor: colors.accent },
    texts: { flex: 1 },
}))

interface Props {
    /** Drawn before the texts: a number, a time or a colour. */
    lead?: ReactNode
    title: string
    detail?: string
    /** For a screen reader, where `lead` says something too. */
    label?: string
    icon?: IconName
    /** With a fixed height, the title is cut after two lines. */
    height?: number
    outlined?: boolean
    testID: string
    /** Without it the row is only read. */
    onPress?: () => void
}

export function ListRow({
    lead,
    title,
    detail,
    label = [title, detail].filter(Boolean).join(', '),
    icon = 'chevron-right',
    height,
    outlined,
    testID,
    onPress,
}: Props): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const style = [styles.row, { height }, outlined && styles.outlined]
    const content = (
        <>
            {lead}
            <View style={styles.texts}>
                <AppText
                    variant="strong"
                    numberOfLines={height ? 2 : undefined}>
                    {title}
                </AppText>
                {detail !== undefined && (
                    <AppText variant="caption">{detail}</AppText>
                )}
            </View>
        </>
    )
    return onPress ? (
        <Tappable label={label} testID={testID} onPress={onPress} style={style}>
            {content}
            <AppIcon name={icon} color={colors.accent} />
        </Tappable>
    ) : (
        <View testID={testID} style={style}>
            {content}
        </View>
    )
}
