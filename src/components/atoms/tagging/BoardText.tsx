import { BoardTextProps } from './board-text-props'
import { ReactElement } from 'react'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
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
export function BoardText({
    size,
    color,
    lines = 1,
    testID,
    children,
}: BoardTextProps): ReactElement {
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
