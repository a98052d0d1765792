import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { ReactElement, ReactNode } from 'react'
import { StyleSheet, Text } from 'react-native'

const styles = StyleSheet.create({
    text: {
        maxWidth: '100%',
        textAlign: 'center',
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
    },
})

interface Props {
    /** On a phone. It grows on a tablet. */
    size: number
    color: string
    lines?: number
    testID?: string
    children: ReactNode
}

/** Text in a place of fixed size: large system text grows only as far as it fits. */
export function KeyText({
    size,
    color,
    lines = 1,
    testID,
    children,
}: Props): ReactElement {
    const fontSize = Math.round(size * useTaggingLayout().textScale)
    return (
        <Text
            testID={testID}
            numberOfLines={lines}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.3}
            style={[styles.text, { fontSize, color }]}>
            {children}
        </Text>
    )
}
