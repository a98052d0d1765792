import { AppIcon } from '@handball/components/atoms/AppIcon'
import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { Direction } from '@handball/rules/match/undo'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { useUndoRedo } from '@handball/hooks/match/use-undo-redo'
import { ReactElement, memo } from 'react'

const Title = memo(({ direction }: { direction: Direction }): ReactElement => {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    return (
        <View style={board.row}>
            <AppIcon name={direction} color={colors.accent} size={18} />
            <BoardText size={15} color={colors.accent}>
                {direction.toUpperCase()}
            </BoardText>
        </View>
    )
})

/** Undo or Redo, saying what it will change. */
export function UndoRedoButton({
    direction,
}: {
    direction: Direction
}): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const rect = useTaggingLayout()[direction]
    const { text, button } = useUndoRedo(direction)
    return (
        <Tappable {...button} style={[board.button, rect]}>
            <Title direction={direction} />
            {text !== undefined && (
                <BoardText size={11} color={colors.mutedText}>
                    {text}
                </BoardText>
            )}
        </Tappable>
    )
}
