import { AppText } from '@handball/components/atoms/AppText'
import { ChipChoice } from '@handball/components/molecules/ChipChoice'
import { DialogCard } from '@handball/components/atoms/DialogCard'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { Side } from '@handball/types/match'
import { chooseKeeper } from '@handball/store/operations/choose-keeper'
import { keeperInGoal } from '@handball/rules/keepers'
import { playerText } from '@handball/rules/wording'
import { rosterOf } from '@handball/rules/roster'
import { selectCover } from '@handball/store/live-selectors'
import { useMatchId, useMatchSquads } from '@handball/hooks/use-match'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

export function KeeperDialog({
    side,
    onClose,
}: {
    side: Side
    onClose: () => void
}): ReactElement {
    const dispatch = useStoreDispatch()
    const matchId = useMatchId()
    const squad = useMatchSquads()[side]
    const inGoal = useStoreValue(state =>
        keeperInGoal(selectCover(state, matchId, side)),
    )
    const choose = (playerId?: string): void => {
        dispatch(chooseKeeper(matchId, side, playerId))
        onClose()
    }
    const group = (title: string, keepers: boolean): ReactElement | false => {
        const players = rosterOf(squad).filter(
            player => (player.position === 'GK') === keepers,
        )
        return (
            players.length > 0 && (
                <ChipChoice<string | undefined>
                    title={title}
                    testID="keeper-pick"
                    value={inGoal}
                    onChange={choose}
                    choices={players.map(player => ({
                        value: player.id,
                        id: player.number,
                        text: keepers
                            ? playerText(player)
                            : String(player.number),
                        label: playerText(player),
                    }))}
                />
            )
        )
    }
    return (
        <DialogCard
            low
            title={`In goal for ${squad.team.name}`}
            onDismiss={onClose}
            buttons={
                <>
                    <PillButton
                        label="Cancel"
                        testID="keeper-cancel"
                        onPress={onClose}
                    />
                    <PillButton
                        filled
                        label="Empty goal"
                        testID="keeper-pick-empty"
                        onPress={() => choose()}
                    />
                </>
            }>
            {rosterOf(squad).length === 0 && (
                <AppText>
                    This team has no players yet. Add shirt numbers with the key
                    beside “In goal”.
                </AppText>
            )}
            {group('Court players', false)}
            {group('Goalkeepers', true)}
        </DialogCard>
    )
}
