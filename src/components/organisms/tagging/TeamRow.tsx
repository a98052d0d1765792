import { BoardIconButton } from '@handball/components/atoms/tagging/BoardIconButton'
import { KeeperButton } from '@handball/components/molecules/tagging/KeeperButton'
import { OpensDialog } from '@handball/types/tagging/tagging-dialog'
import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { TimeoutButton } from '@handball/components/molecules/tagging/TimeoutButton'
import { useBoardStyles } from '@handball/hooks/tagging/use-board-styles'
import { useLineUps } from '@handball/hooks/match/use-match'
import { useTaggingLayout } from '@handball/hooks/tagging/use-tagging-layout'

/** A team's keeper, time-outs and new numbers, beside its Team tile. */
export function TeamRow({
    side,
    onOpen,
}: { side: Side } & OpensDialog): ReactElement {
    const board = useBoardStyles()
    const { name } = useLineUps()[side].team
    const { add } = useTaggingLayout().teamButtons[side]
    return (
        <>
            <KeeperButton
                side={side}
                onPress={() => onOpen({ name: 'keeper', side })}
            />
            <TimeoutButton side={side} />
            <BoardIconButton
                icon="account-plus"
                label={`Add or edit players of ${name}`}
                testID={`roster-${side}`}
                onPress={() => onOpen({ name: 'roster', side })}
                style={[board.button, board[side], add]}
            />
        </>
    )
}
