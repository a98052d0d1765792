import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { Direction } from '@handball/rules/match/undo'
import { IconTitle } from '@handball/components/atoms/tagging/IconTitle'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { useUndoRedo } from '@handball/hooks/match/use-undo-redo'
import {
    BUTTON_BORDER,
    useBoardStyles,
} from '@handball/hooks/tagging/use-board-styles'

/** Undo or Redo, saying what it will change. */
export function UndoRedoButton({
    direction,
}: {
    direction: Direction
}): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const { [direction]: rect, textScale } = useTaggingLayout()
    const { text, button } = useUndoRedo(direction)
    const inner = rect.height - 2 * BUTTON_BORDER
    const titleHeight = Math.min(Math.floor(inner * 0.42), 19 * textScale)
    return (
        <Tappable {...button} style={[board.button, rect]}>
            <IconTitle
                icon={direction}
                text={direction.toUpperCase()}
                color={colors.accent}
                width={rect.width}
                height={titleHeight}
            />
            {text !== undefined && (
                <BoardText
                    size={12}
                    color={colors.mutedText}
                    width={rect.width}
                    height={inner - titleHeight}
                    lines={2}>
                    {text}
                </BoardText>
            )}
        </Tappable>
    )
}
