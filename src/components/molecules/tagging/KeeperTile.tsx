import { KeyText } from '@handball/components/atoms/KeyText'
import { ReactElement } from 'react'
import { Rect } from '@handball/utils/rects'
import { Side } from '@handball/types/match'
import { Tappable } from '@handball/components/atoms/Tappable'
import { keeperInGoal } from '@handball/rules/keepers'
import { numberText } from '@handball/rules/wording'
import { playerOf } from '@handball/rules/roster'
import { shallowEqual } from 'react-redux'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useKeyStyles } from '@handball/hooks/use-key-styles'
import { useStoreValue } from '@handball/hooks/use-store'
import { selectBan, selectCover } from '@handball/store/live-selectors'
import { useMatchId, useMatchSquads } from '@handball/hooks/use-match'

interface Props {
    side: Side
    rect: Rect
    onPress: () => void
}

/** Shows who is in goal. It stands out while the goal is empty or its keeper is off. */
export function KeeperTile({ side, rect, onPress }: Props): ReactElement {
    const keys = useKeyStyles()
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const squad = useMatchSquads()[side]
    const cover = useStoreValue(
        state => selectCover(state, matchId, side),
        shallowEqual,
    )
    const ban = useStoreValue(state =>
        selectBan(state, matchId, keeperInGoal(cover)),
    )
    const keeper = playerOf(squad, keeperInGoal(cover))

    const nobody = cover.empty ? 'Empty' : 'None'
    const who = keeper ? numberText(keeper) : nobody
    const urgent = ban !== undefined || !keeper
    const ink = urgent ? colors.onFill : colors.secondAccent
    return (
        <Tappable
            testID={`keeper-${side}`}
            label={`In goal for ${squad.team.name}: ${who}${ban ? `, who is ${ban}` : ''}. Change keeper`}
            onPress={onPress}
            style={[
                keys.key,
                rect,
                urgent && { backgroundColor: colors.error },
            ]}>
            <KeyText size={11} color={ink}>
                {ban ? 'Swap' : 'In goal'}
            </KeyText>
            <KeyText size={keeper ? 16 : 12} color={ink}>
                {who}
            </KeyText>
        </Tappable>
    )
}
