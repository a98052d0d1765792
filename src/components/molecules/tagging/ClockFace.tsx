import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { Tappable } from '@handball/components/atoms/Tappable'
import { clockText } from '@handball/utils/clock-text'
import { periodOf } from '@handball/rules/match/periods'
import { phaseText } from '@handball/wording/match/match-wording'
import { selectMatchLog } from '@handball/store/selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    BUTTON_BORDER,
    useBoardStyles,
} from '@handball/hooks/tagging/use-board-styles'

/** The match clock. Stopped, it turns into a block of colour. */
export function ClockFace({ onPress }: { onPress: () => void }): ReactElement {
    const board = useBoardStyles()
    const rect = useTaggingLayout().clock
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const time = useStoreValue(state => clockText(state.live.clock.clockSec))
    const phase = useStoreValue(state => state.live.clock.phase)
    const running = phase === 'running'
    const caption = useStoreValue(state => {
        const { match } = selectMatchLog(state, matchId)
        const { clock } = state.live
        return running
            ? periodOf(match, clock.period).shortName
            : phaseText(match, clock)
    })
    // A shoot-out has no clock to forget.
    const stopped = !running && phase !== 'shootOut'
    const height = rect.height - 2 * BUTTON_BORDER
    return (
        <Tappable
            testID="clock-face"
            label={`${time}, ${caption}. Set the clock`}
            onPress={onPress}
            style={[
                board.button,
                rect,
                stopped && { backgroundColor: colors.error },
            ]}>
            <BoardText
                testID="clock"
                size={40}
                width={rect.width - SPACE.sm}
                height={height * 0.7}
                color={stopped ? colors.onFill : colors.text}>
                {time}
            </BoardText>
            <BoardText
                size={12}
                width={rect.width}
                height={height * 0.3}
                color={stopped ? colors.onFill : colors.mutedText}
                testID="clock-phase">
                {caption.toUpperCase()}
            </BoardText>
        </Tappable>
    )
}
