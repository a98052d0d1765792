import { FONT_SIZE } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { Text, TextProps } from 'react-native'

const useStyles = themedStyles(colors => ({
    title: {
        color: colors.accent,
        fontSize: FONT_SIZE.title,
        fontWeight: '700',
    },
    heading: {
        color: colors.accent,
        fontSize: FONT_SIZE.heading,
        fontWeight: '700',
    },
    /** Team names and figures. */
    lead: {
        color: colors.secondAccent,
        fontSize: FONT_SIZE.heading,
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
    },
    body: { color: colors.text, fontSize: FONT_SIZE.body },
    strong: { color: colors.text, fontSize: FONT_SIZE.body, fontWeight: '700' },
    caption: { color: colors.mutedText, fontSize: FONT_SIZE.caption },
    error: { color: colors.error, fontSize: FONT_SIZE.caption + 1 },
}))

type Variant = keyof ReturnType<typeof useStyles>

const ROLES: Partial<Record<Variant, TextProps['role']>> = {
    title: 'heading',
    heading: 'heading',
    error: 'alert',
}

export function AppText({
    variant = 'body',
    style,
    children,
    ...props
}: TextProps & { variant?: Variant }): ReactElement {
    const styles = useStyles()
    return (
        <Text role={ROLES[variant]} {...props} style={[styles[variant], style]}>
            {typeof children === 'string'
                ? withNamesIsolated(children)
                : children}
        </Text>
    )
}
