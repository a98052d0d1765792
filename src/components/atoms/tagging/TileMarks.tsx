import { CARD_COLORS } from '@handball/theme/type-colors'
import { MIN_TARGET } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { THEMES } from '@handball/theme/themes'
import { StyleSheet, View } from 'react-native'

const CARD = { width: 6, height: 9 }
const TICK = { width: 6, height: 3 }

const styles = StyleSheet.create({
    mark: { position: 'absolute', borderRadius: 1 },
    card: {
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

/** Left of a tile's number stands a yellow card, and right of it lies a bar for each suspension. */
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
    const top = tile.height * 0.14
    return (
        <>
            {yellowCard && (
                <View
                    style={[
                        styles.mark,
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
                        styles.mark,
                        {
                            top: top + at * (TICK.height + 2) * scale,
                            right: edge,
                            width: TICK.width * scale,
                            height: TICK.height * scale,
                            backgroundColor: ink,
                        },
                    ]}
                />
            ))}
        </>
    )
}
