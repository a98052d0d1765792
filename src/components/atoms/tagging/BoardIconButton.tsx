import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { Tappable, TappableProps } from '@handball/components/atoms/Tappable'

/** An icon button that takes its whole size from the layout, however small the screen. */
export function BoardIconButton({
    icon,
    style,
    ...button
}: TappableProps & { icon: IconName }): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const { textScale } = useTaggingLayout()
    return (
        <Tappable {...button} style={[board.placed, board.centred, style]}>
            <AppIcon name={icon} color={colors.accent} size={24 * textScale} />
        </Tappable>
    )
}
