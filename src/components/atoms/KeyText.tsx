import { KeyTextProps } from './key-text-props'
import { ReactElement } from 'react'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { StyleSheet, Text } from 'react-native'

const styles = StyleSheet.create({
    text: {
        maxWidth: '100%',
        textAlign: 'center',
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
    },
})

/** Large system text grows only as far as it fits. */
export function KeyText({
    size,
    color,
    lines = 1,
    testID,
    children,
}: KeyTextProps): ReactElement {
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
