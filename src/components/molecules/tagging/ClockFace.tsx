import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { clockText } from '@handball/utils/clock-text'
import { periodOf } from '@handball/rules/match/periods'
import { phaseText } from '@handball/wording/match/match-wording'
import { selectMatchLog } from '@handball/store/selectors'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useStoreValue } from '@handball/hooks/use-store'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const useStyles = themedStyles(colors => ({
    face: {
        flex: 1.6,
        maxWidth: 240,
        marginVertical: 2,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADIUS.md,
        backgroundColor: colors.surface,
    },
    stopped: { backgroundColor: colors.error },
}))

/** The match clock. Stopped, it turns into a block of colour. */
export function ClockFace({
    size,
    onPress,
}: {
    size: number
    onPress: () => void
}): ReactElement {
    const styles = useStyles()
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
    return (
        <Tappable
            testID="clock-face"
            label={`${time}, ${caption}. Set the clock`}
            onPress={onPress}
            style={[styles.face, !running && styles.stopped]}>
            <BoardText
                testID="clock"
                size={size}
                color={running ? colors.text : colors.onFill}>
                {time}
            </BoardText>
            <BoardText
                size={11}
                color={running ? colors.mutedText : colors.onFill}
                testID="clock-phase">
                {caption.toUpperCase()}
            </BoardText>
        </Tappable>
    )
}
