import { ClockPhase } from '@handball/rules/clock'
import { KeyText } from '@handball/components/atoms/KeyText'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { toggleClock } from '@handball/store/operations/run-clock'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useFinishMatch } from '@handball/hooks/use-finish-match'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useMatchId } from '@handball/hooks/use-match'
import { useTaggingLayout } from '@handball/hooks/use-tagging-layout'
import { Glyph, GlyphName } from '@handball/components/atoms/Glyph'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

type Face = { icon: GlyphName; text: string; label: string }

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
export function ClockKey(): ReactElement {
    const keys = useKeyStyles()
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const finish = useFinishMatch()
    const rect = useTaggingLayout().clockKey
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
                keys.key,
                rect,
                stands && { backgroundColor: colors.accent },
            ]}>
            <View style={keys.row}>
                <Glyph name={face.icon} color={ink} size={22} />
                <KeyText size={16} color={ink}>
                    {face.text}
                </KeyText>
            </View>
        </Tappable>
    )
}
