import { AppText } from '@handball/components/atoms/AppText'
import { List } from 'react-native-paper'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { useSinglePress } from '@handball/hooks/use-second-tap-guard'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, ReactNode } from 'react'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    row: {
        minHeight: 52,
        paddingLeft: SPACE.md,
        paddingRight: SPACE.md,
        paddingVertical: SPACE.xs,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.md,
        backgroundColor: colors.surface,
        borderRadius: RADIUS.md,
    },
    outlined: { borderWidth: 2, borderColor: colors.accent },
    parts: { marginVertical: 0, alignItems: 'center', gap: SPACE.md },
    // A right-to-left name would leave its number behind.
    title: { textAlign: 'left' },
    texts: { flex: 1, paddingLeft: 0 },
}))

const drawing = (part: ReactNode) => (): ReactNode => part

interface Props {
    /** Drawn before the texts: a number, a time or a colour. */
    lead?: ReactNode
    title: string
    detail?: string
    /** For a screen reader, where `lead` says something too. */
    label?: string
    icon?: IconName
    /** For a long list. The title is then cut after two lines. */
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
    const press = useSinglePress(onPress)
    const texts = (
        <>
            <AppText
                variant="strong"
                style={styles.title}
                numberOfLines={height ? 2 : undefined}>
                {title}
            </AppText>
            {detail !== undefined && (
                <AppText variant="caption">{detail}</AppText>
            )}
        </>
    )
    const sign = <AppIcon name={icon} color={colors.accent} />
    if (onPress && !height) {
        return (
            <List.Item
                borderless
                role="button"
                aria-label={label}
                testID={testID}
                onPress={press}
                left={drawing(lead)}
                title={drawing(texts)}
                right={drawing(sign)}
                style={style}
                containerStyle={styles.parts}
                contentStyle={styles.texts}
            />
        )
    }
    // Paper's row slows a long list by a third, and calls itself disabled where it is only read.
    const content = (
        <>
            {lead}
            <View style={styles.texts}>{texts}</View>
        </>
    )
    return onPress ? (
        <Tappable label={label} testID={testID} onPress={onPress} style={style}>
            {content}
            {sign}
        </Tappable>
    ) : (
        <View testID={testID} style={style}>
            {content}
        </View>
    )
}
