import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { SPACE } from '@handball/theme/tokens'
import { View } from 'react-native'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'

/** Stands where a team's tiles will be. */
export function NoNumbers({ area }: { area: Rect }): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    return (
        <View style={[board.placed, board.centred, area]}>
            <BoardText
                size={12}
                color={colors.mutedText}
                width={area.width - SPACE.sm}
                height={area.height}
                lines={3}>
                No numbers yet
            </BoardText>
        </View>
    )
}
