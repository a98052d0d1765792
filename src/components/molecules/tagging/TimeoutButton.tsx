import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { TeamButton } from './TeamButton'
import { countdownText } from '@handball/utils/clock-text'
import { tagTimeout } from '@handball/store/tagging/tag-action'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    selectCount,
    selectTimeoutSec,
} from '@handball/store/tagging/live-selectors'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const WHOLE_WORD_WIDTH = 48

/** Logs a team time-out. It shows how many the team has taken, and the minute while it runs. */
export function TimeoutButton({ side }: { side: Side }): ReactElement {
    const { colors } = useAppTheme()
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const { team } = useLineUps()[side]
    const rect = useTaggingLayout().teamButtons[side].timeout
    const taken = useStoreValue(state =>
        selectCount(state, matchId, team.id, 'timeouts'),
    )
    const secLeft = useStoreValue(state =>
        selectTimeoutSec(state, matchId, side),
    )
    const left = secLeft > 0 ? countdownText(secLeft) : undefined
    const name = rect.width >= WHOLE_WORD_WIDTH ? 'Time-out' : 'T-out'
    return (
        <TeamButton
            testID={`timeout-${side}`}
            label={`Time-out for ${team.name}. ${taken} taken${left ? `, ${left} left` : ''}`}
            onPress={() => dispatch(tagTimeout(matchId, side))}
            side={side}
            rect={rect}
            caption={left ? `T-out ${taken}` : name}
            value={left ?? taken}
            color={colors.success}
            filled={left !== undefined}
        />
    )
}
