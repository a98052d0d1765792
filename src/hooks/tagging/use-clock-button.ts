import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { isLevel } from '@handball/rules/match/stages'
import { kickOffName } from '@handball/rules/video/kick-offs'
import { periodAfter } from '@handball/rules/match/periods'
import { selectMatchLog } from '@handball/store/selectors'
import { shallowEqual } from 'react-redux'
import { toggleClock } from '@handball/store/tagging/run-clock'
import { useAsk } from '@handball/hooks/use-ask'
import { useFinishMatch } from '@handball/hooks/match/use-finish-match'
import { useMatchId } from '@handball/hooks/match/use-match'
import {
    selectIsWoundBack,
    selectScore,
} from '@handball/store/tagging/live-selectors'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

export interface ClockButtonFace {
    icon: 'play' | 'pause' | 'flag-checkered'
    text: string
    label: string
    /** For a moment after a period has run out. */
    disabled: boolean
    onPress: () => void
}

/** The clock's next step. */
export function useClockButton({ onOpen }: OpensDialog): ClockButtonFace {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const finish = useFinishMatch()
    const phase = useStoreValue(state => state.live.clock.phase)
    const disabled = useStoreValue(
        state => state.live.buzzerWaitMs !== undefined,
    )
    const next = useStoreValue(
        state =>
            phase === 'break'
                ? periodAfter(
                      selectMatchLog(state, matchId).match,
                      state.live.clock.period,
                  )
                : undefined,
        shallowEqual,
    )
    const endsLevel = useStoreValue(
        state => phase === 'fulltime' && isLevel(selectScore(state, matchId)),
    )
    const isWoundBack = useStoreValue(state =>
        selectIsWoundBack(state, matchId),
    )
    const toggle = { disabled, onPress: () => dispatch(toggleClock(matchId)) }

    if (next) {
        const question = {
            title: `Move ${kickOffName(next)} here?`,
            message:
                'It is marked later in the video. The clock times of its actions follow.',
            yes: 'Move it',
        }
        return {
            disabled,
            onPress: async () =>
                (!isWoundBack || (await ask(question))) && toggle.onPress(),
            icon: 'play',
            text: next.shortName.toUpperCase(),
            label: `Start the ${next.name.toLowerCase()}`,
        }
    }
    if (phase === 'running') {
        return {
            ...toggle,
            icon: 'pause',
            text: 'PAUSE',
            label: 'Pause the clock',
        }
    }
    if (phase === 'ready' || phase === 'paused') {
        return {
            ...toggle,
            icon: 'play',
            text: 'START',
            label: 'Start the clock',
        }
    }
    return endsLevel
        ? {
              disabled,
              icon: 'flag-checkered',
              text: 'FINISH…',
              label: 'Finish, extra time or shoot-out',
              onPress: () => onOpen({ name: 'level' }),
          }
        : {
              disabled,
              icon: 'flag-checkered',
              text: 'FINISH',
              label: 'Finish the match',
              onPress: finish,
          }
}
