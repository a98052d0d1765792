import { ReactElement } from 'react'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { BoardTextProps, TEXT_MARGIN } from './board-text-props'
import { StyleSheet, Text } from 'react-native'

const styles = StyleSheet.create({
    text: {
        textAlign: 'center',
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
        includeFontPadding: false,
    },
})

/** Large system text grows only as far as it fits. */
export function BoardText({
    size,
    color,
    width,
    height,
    lines = 1,
    testID,
    children,
}: BoardTextProps): ReactElement {
    const fontSize = Math.round(size * useTaggingLayout().textScale)
    const maxWidth = width === undefined ? '100%' : width - TEXT_MARGIN
    return (
        <Text
            testID={testID}
            numberOfLines={lines}
            adjustsFontSizeToFit={width !== undefined}
            maxFontSizeMultiplier={1.3}
            style={[
                styles.text,
                { fontSize, color, maxWidth, maxHeight: height },
            ]}>
            {withNamesIsolated(String(children))}
        </Text>
    )
}
