import { ActionName } from '@handball/components/atoms/tagging/ActionName'
import { CARD_TYPES } from '@handball/types/match/action-types'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { Tappable } from '@handball/components/atoms/Tappable'
import { colorOfType } from '@handball/theme/type-colors'
import { selectWaitingType } from '@handball/store/tagging/live-selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useStoreValue } from '@handball/hooks/use-store'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

/** Opens the choice of a yellow, red or blue card. */
export function CardButton({ onOpen }: OpensDialog): ReactElement {
    const board = useBoardStyles()
    const { colors } = useAppTheme()
    const rect = useTaggingLayout().actions.card
    const waits = useStoreValue(state =>
        CARD_TYPES.some(type => type === selectWaitingType(state)),
    )
    return (
        <Tappable
            testID="action-card"
            label="Card"
            selected={waits}
            onPress={() => onOpen({ name: 'card' })}
            style={[board.button, rect, waits && board.selected]}>
            <ActionName
                rect={rect}
                size={16}
                color={colors[colorOfType('yellowCard')]}
                waits={waits}>
                CARD
            </ActionName>
        </Tappable>
    )
}
