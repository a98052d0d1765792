import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { StyleSheet, View, ViewProps } from 'react-native'

const styles = StyleSheet.create({
    column: { gap: SPACE.sm },
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACE.sm,
    },
})

/** Things that belong together, one below the other. */
export const Column = ({ style, ...props }: ViewProps): ReactElement => (
    <View {...props} style={[styles.column, style]} />
)

/** Things side by side, wrapping on a narrow screen. */
export const WrapRow = ({ style, ...props }: ViewProps): ReactElement => (
    <View {...props} style={[styles.row, style]} />
)
