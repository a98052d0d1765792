import { SPACE } from '@handball/theme/tokens'
import { Children, ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    panes: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: SPACE.xl,
        rowGap: SPACE.lg,
    },
    pane: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
})

interface Props {
    /** What each child needs to stand beside another. */
    paneWidth: number
    children: ReactNode
}

/** Its children side by side where there is room, and else one below the other. */
export const Panes = ({ paneWidth, children }: Props): ReactElement => (
    <View style={styles.panes}>
        {Children.map(children, child => (
            <View style={[styles.pane, { flexBasis: paneWidth }]}>{child}</View>
        ))}
    </View>
)
