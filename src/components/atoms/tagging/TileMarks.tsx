import { CARD_COLORS } from '@handball/theme/type-colors'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { THEMES } from '@handball/theme/themes'
import { MIN_TARGET, RADIUS } from '@handball/theme/tokens'
import { StyleSheet, View } from 'react-native'

const CARD = { width: 6, height: 9 }
const DOT = 5.5

const styles = StyleSheet.create({
    dot: { position: 'absolute', borderRadius: RADIUS.pill },
    card: {
        position: 'absolute',
        borderRadius: 1,
        borderWidth: 1,
        borderColor: THEMES.dark.colors.onFill,
        backgroundColor: CARD_COLORS.yellowCard,
    },
})

interface Props {
    tile: Rect
    yellowCard: boolean
    suspensions: number
    ink: string
}

/** Left of a tile's number stands a yellow card, and right of it a dot for each suspension. */
export function TileMarks({
    tile,
    yellowCard,
    suspensions,
    ink,
}: Props): ReactElement {
    const scale = Math.min(
        tile.width / MIN_TARGET,
        tile.height / MIN_TARGET,
        1.8,
    )
    const edge = Math.max(0, (tile.width - 40) / 7)
    const top = tile.height * 0.17
    return (
        <>
            {yellowCard && (
                <View
                    style={[
                        styles.card,
                        {
                            top,
                            left: edge - 1,
                            width: CARD.width * scale + 2,
                            height: CARD.height * scale + 2,
                        },
                    ]}
                />
            )}
            {Array.from({ length: Math.min(suspensions, 3) }, (_, at) => (
                <View
                    key={at}
                    style={[
                        styles.dot,
                        {
                            top: top + at * (DOT + 1.5) * scale,
                            right: edge,
                            width: DOT * scale,
                            height: DOT * scale,
                            backgroundColor: ink,
                        },
                    ]}
                />
            ))}
        </>
    )
}
