import { AppText } from '@handball/components/atoms/AppText'
import { DialogPanel } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { StoreState } from '@handball/store/types'
import { chooseKeeper } from '@handball/store/tagging/choose-keeper'
import { keeperInGoal } from '@handball/rules/match/keepers'
import { onlyActive } from '@handball/rules/teams/roster'
import { useAsk } from '@handball/hooks/use-ask'
import { useStore } from 'react-redux'
import { playerText, sanctionText } from '@handball/wording/match/match-wording'
import {
    selectInGoal,
    selectSanction,
} from '@handball/store/tagging/live-selectors'
import { useLineUps, useMatchId } from '@handball/hooks/match/use-match'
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
    const store = useStore<StoreState>()
    const ask = useAsk()
    const lineUps = useLineUps()
    const lineUp = lineUps[side]
    const inGoal = useStoreValue(state =>
        keeperInGoal(selectInGoal(state, matchId, side)),
    )
    const choose = async (playerId?: string): Promise<void> => {
        const sanction = selectSanction(store.getState(), matchId, playerId)
        if (
            !sanction ||
            (await ask({
                title: sanctionText(lineUps, { side, playerId, sanction }),
                message: 'Put them in goal anyway?',
                yes: 'Put in goal',
            }))
        ) {
            dispatch(chooseKeeper(matchId, side, playerId))
            onClose()
        }
    }
    const group = (title: string, keepers: boolean): ReactElement | false => {
        const players = onlyActive(lineUp).filter(
            player => (player.position === 'GK') === keepers,
        )
        return (
            players.length > 0 && (
                <SingleChoice<string | undefined>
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
        <DialogPanel
            low
            title={`In goal for ${lineUp.team.name}`}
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
            {onlyActive(lineUp).length === 0 && (
                <AppText>
                    This team has no players yet. Add shirt numbers with the
                    button beside “In goal”.
                </AppText>
            )}
            {group('Court players', false)}
            {group('Goalkeepers', true)}
        </DialogPanel>
    )
}
