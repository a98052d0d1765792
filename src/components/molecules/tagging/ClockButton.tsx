import { AppIcon } from '@handball/components/atoms/AppIcon'
import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useClockButton } from '@handball/hooks/tagging/use-clock-button'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

/** The clock's next step. It is filled whenever the clock stands. */
export function ClockButton(props: OpensDialog): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()

    const rect = useTaggingLayout().clockButton
    const phase = useStoreValue(state => state.live.clock.phase)
    const face = useClockButton(props)
    const stands = phase !== 'running'
    const ink = stands ? colors.onFill : colors.accent
    return (
        <Tappable
            testID="clock-toggle"
            label={face.label}
            disabled={face.disabled}
            onPress={face.onPress}
            style={[
                board.button,
                rect,
                stands && { backgroundColor: colors.accent },
            ]}>
            <View style={board.row}>
                <AppIcon name={face.icon} color={ink} size={22} />
                <BoardText size={16} color={ink}>
                    {face.text}
                </BoardText>
            </View>
        </Tappable>
    )
}
