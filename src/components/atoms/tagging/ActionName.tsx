import { BoardText } from './BoardText'
import { BoardTextProps } from './board-text-props'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { SPACE } from '@handball/theme/tokens'
import { useAppTheme } from '@handball/hooks/use-app-theme'

interface Props extends Pick<BoardTextProps, 'size' | 'color' | 'children'> {
    rect: Rect
    /** The action was tapped first, and has no player yet. */
    waits: boolean
}

/** The text of an action's button. */
export function ActionName({
    rect,
    size,
    color,
    waits,
    children,
}: Props): ReactElement {
    const { colors } = useAppTheme()
    return (
        <BoardText
            size={size}
            color={waits ? colors.onFill : color}
            width={rect.width - SPACE.xs}
            height={rect.height - SPACE.sm}
            lines={2}>
            {waits ? `${children}\nWho?` : children}
        </BoardText>
    )
}
