import { IconTitle } from '@handball/components/atoms/tagging/IconTitle'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useClockButton } from '@handball/hooks/tagging/use-clock-button'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

/** The clock's next step. It is filled whenever the clock stands. */
export function ClockButton(props: OpensDialog): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const { clockButton: rect, textScale } = useTaggingLayout()
    const stands = useStoreValue(state => state.live.clock.phase !== 'running')
    const { icon, text, ...button } = useClockButton(props)
    return (
        <Tappable
            {...button}
            testID="clock-toggle"
            style={[
                board.button,
                rect,
                stands && { backgroundColor: colors.accent },
            ]}>
            <IconTitle
                icon={icon}
                text={text}
                color={stands ? colors.onFill : colors.accent}
                width={rect.width}
                height={Math.min(22 * textScale, rect.width / 5)}
            />
        </Tappable>
    )
}
