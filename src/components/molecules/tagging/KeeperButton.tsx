import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { TeamButton } from './TeamButton'
import { keeperInGoal } from '@handball/rules/match/keepers'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'
import {
    selectInGoal,
    selectSanction,
} from '@handball/store/tagging/live-selectors'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'

interface Props {
    side: Side
    onPress: () => void
}

/** Shows who is in goal. It stands out while the goal is empty or its keeper is off. */
export function KeeperButton({ side, onPress }: Props): ReactElement {
    const rect = useTaggingLayout().teamButtons[side].keeper
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const lineUp = useLineUps()[side]
    const inGoal = useStoreValue(
        state => selectInGoal(state, matchId, side),
        shallowEqual,
    )
    const sanction = useStoreValue(state =>
        selectSanction(state, matchId, keeperInGoal(inGoal)),
    )
    const keeper = playerOf(lineUp, keeperInGoal(inGoal))

    const nobody = inGoal.emptyGoal ? 'Empty' : 'None'
    const who = keeper ? numberText(keeper) : nobody
    const urgent = sanction !== undefined || !keeper
    return (
        <TeamButton
            testID={`keeper-${side}`}
            label={`In goal for ${lineUp.team.name}: ${who}${sanction ? `, who is ${sanction}` : ''}. Change keeper`}
            onPress={onPress}
            side={side}
            rect={rect}
            caption={sanction ? 'Swap' : 'In goal'}
            value={who}
            color={urgent ? colors.error : colors.secondAccent}
            filled={urgent}
        />
    )
}
