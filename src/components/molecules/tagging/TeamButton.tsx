import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match/match'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { Tappable, TappableProps } from '@handball/components/atoms/Tappable'

interface Props extends Pick<TappableProps, 'testID' | 'label' | 'onPress'> {
    side: Side
    rect: Rect
    caption: string
    value: string | number
    color: string
    /** It asks for attention. */
    filled: boolean
}

/** A button below a team's tiles that shows a value under a caption. */
export function TeamButton({
    side,
    rect,
    caption,
    value,
    color,
    filled,
    ...button
}: Props): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const ink = filled ? colors.onFill : color
    return (
        <Tappable
            {...button}
            style={[
                board.button,
                board[side],
                rect,
                filled && { backgroundColor: color },
            ]}>
            <BoardText size={11} color={ink} width={rect.width - 2}>
                {caption}
            </BoardText>
            <BoardText
                size={16}
                color={ink}
                width={rect.width - 2}
                height={rect.height / 2}>
                {value}
            </BoardText>
        </Tappable>
    )
}
