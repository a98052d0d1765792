import { AppIcon } from './AppIcon'
import { ReactElement, useRef, useState } from 'react'
import { ScrollView, ScrollViewProps, View } from 'react-native'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

/** Less than this out of view is only padding or rounding. */
const SLACK = 4
const HINT_SIZE = 22

const useStyles = themedStyles(colors => ({
    frame: { flexShrink: 1 },
    scroll: { flexGrow: 0 },
    edge: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: -HINT_SIZE / 2,
        height: HINT_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        pointerEvents: 'none',
    },
    line: { flex: 1, height: 1, backgroundColor: colors.accent },
    arrow: { backgroundColor: colors.surface },
}))

/** A scroll view as high as its content at most, with an arrow while more lies below. */
export function DialogScroll(
    props: Pick<ScrollViewProps, 'children' | 'contentContainerStyle'>,
): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const [goesOn, setGoesOn] = useState(false)
    const heights = useRef({ content: 0, above: 0, shown: Infinity })
    const measured = (change: Partial<typeof heights.current>): void => {
        const { content, above, shown } = Object.assign(heights.current, change)
        setGoesOn(content - above - shown > SLACK)
    }
    return (
        <View style={styles.frame}>
            <ScrollView
                {...props}
                keyboardShouldPersistTaps="handled"
                scrollEventThrottle={50}
                onLayout={({ nativeEvent }) =>
                    measured({ shown: nativeEvent.layout.height })
                }
                onContentSizeChange={(_, content) => measured({ content })}
                onScroll={({ nativeEvent }) =>
                    measured({ above: nativeEvent.contentOffset.y })
                }
                style={styles.scroll}
            />
            {goesOn && (
                <View testID="more-below" style={styles.edge}>
                    <View style={styles.line} />
                    <View style={styles.arrow}>
                        <AppIcon
                            name="chevron-down"
                            color={colors.accent}
                            size={HINT_SIZE}
                        />
                    </View>
                    <View style={styles.line} />
                </View>
            )}
        </View>
    )
}
