import { BoardText } from './BoardText'
import { SPACE } from '@handball/theme/tokens'
import { View } from 'react-native'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { ReactElement, memo } from 'react'

interface Props {
    icon: IconName
    text: string
    color: string
    width: number
    height: number
}

/** A button's icon and name, side by side. */
export const IconTitle = memo(
    ({ icon, text, color, width, height }: Props): ReactElement => {
        const board = useBoardStyles()
        return (
            <View style={[board.row, { height }]}>
                <AppIcon name={icon} color={color} size={height} />
                <BoardText
                    size={16}
                    color={color}
                    width={width - height - SPACE.sm}
                    height={height}>
                    {text}
                </BoardText>
            </View>
        )
    },
)
