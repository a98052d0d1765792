import { ClockFace } from '@handball/components/molecules/tagging/ClockFace'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { SideScore } from '@handball/components/molecules/tagging/SideScore'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { StyleSheet, View } from 'react-native'

const WIDE_BOARD = 480

const styles = StyleSheet.create({
    board: { position: 'absolute', flexDirection: 'row' },
})

export function Scoreboard({ onOpen }: OpensDialog): ReactElement {
    const { scoreboard, textScale } = useTaggingLayout()
    const wide = scoreboard.width >= WIDE_BOARD
    const height = scoreboard.height / textScale
    const scoreSize = Math.min(wide ? height * 0.75 : (height - 22) * 0.85, 48)
    const clockSize = Math.min(
        (height - 18) * 0.8,
        scoreboard.width / textScale / 9,
        38,
    )
    return (
        <View style={[styles.board, scoreboard]}>
            <SideScore side="home" size={scoreSize} wide={wide} />
            <ClockFace
                size={clockSize}
                onPress={() => onOpen({ name: 'clock' })}
            />
            <SideScore side="away" size={scoreSize} wide={wide} />
        </View>
    )
}
