import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ClockPhase } from '@handball/rules/match/clock'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { toggleClock } from '@handball/store/tagging/run-clock'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useFinishMatch } from '@handball/hooks/match/use-finish-match'
import { useMatchId } from '@handball/hooks/match/use-match'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import { AppIcon, IconName } from '@handball/components/atoms/AppIcon'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

type Face = { icon: IconName; text: string; label: string }

const START: Face = { icon: 'play', text: 'START', label: 'Start the clock' }
const FINISH: Face = {
    icon: 'flag-checkered',
    text: 'FINISH',
    label: 'Finish the match',
}
const FACES: Record<ClockPhase, Face> = {
    ready: START,
    paused: START,
    running: { icon: 'pause', text: 'PAUSE', label: 'Pause the clock' },
    halftime: {
        icon: 'play',
        text: '2ND HALF',
        label: 'Start the second half',
    },
    fulltime: FINISH,
    finished: FINISH,
}

/** The clock's next step. It is filled whenever the clock stands. */
export function ClockButton(): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const finish = useFinishMatch()
    const rect = useTaggingLayout().clockButton
    const phase = useStoreValue(state => state.live.clock.phase)
    const face = FACES[phase]
    const stands = phase !== 'running'
    const ink = stands ? colors.onFill : colors.accent
    return (
        <Tappable
            testID="clock-toggle"
            label={face.label}
            onPress={
                face === FINISH ? finish : () => dispatch(toggleClock(matchId))
            }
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
