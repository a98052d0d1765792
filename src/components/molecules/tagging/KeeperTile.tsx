import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match/match'
import { Tappable } from '@handball/components/atoms/Tappable'
import { keeperInGoal } from '@handball/rules/match/keepers'
import { numberText } from '@handball/wording/match/match-wording'
import { playerOf } from '@handball/rules/teams/roster'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useStoreValue } from '@handball/hooks/use-store'
import {
    selectInGoal,
    selectSanction,
} from '@handball/store/tagging/live-selectors'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'

interface Props {
    side: Side
    rect: Rect
    onPress: () => void
}

/** Shows who is in goal. It stands out while the goal is empty or its keeper is off. */
export function KeeperTile({ side, rect, onPress }: Props): ReactElement {
    const board = useBoardStyles()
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
    const ink = urgent ? colors.onFill : colors.secondAccent
    return (
        <Tappable
            testID={`keeper-${side}`}
            label={`In goal for ${lineUp.team.name}: ${who}${sanction ? `, who is ${sanction}` : ''}. Change keeper`}
            onPress={onPress}
            style={[
                board.button,
                rect,
                urgent && { backgroundColor: colors.error },
            ]}>
            <BoardText size={11} color={ink}>
                {sanction ? 'Swap' : 'In goal'}
            </BoardText>
            <BoardText size={keeper ? 16 : 12} color={ink}>
                {who}
            </BoardText>
        </Tappable>
    )
}
