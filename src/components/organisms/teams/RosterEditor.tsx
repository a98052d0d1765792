import { AppText } from '@handball/components/atoms/AppText'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { ListRow } from '@handball/components/molecules/ListRow'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { PlayerDialog } from './PlayerDialog'
import { StyleSheet } from 'react-native'
import { addShirtNumbers } from '@handball/store/teams/keep-teams'
import { numbersForm } from '@handball/forms/teams/team-forms'
import { useForm } from 'react-hook-form'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { zodResolver } from '@hookform/resolvers/zod'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import {
    POSITION_NAMES,
    playerText,
} from '@handball/wording/match/match-wording'
import { Player, Roster } from '@handball/types/teams/team'
import { ReactElement, useEffect, useState } from 'react'
import { activePlayers, hasOwnName } from '@handball/rules/teams/roster'

const styles = StyleSheet.create({
    entry: { flexWrap: 'nowrap', alignItems: 'flex-start' },
    numbers: { flex: 1 },
    add: { marginTop: 6 },
    number: { minWidth: 32, textAlign: 'center' },
})

interface Props {
    roster: Roster
    autoFocus?: boolean
    /** Told whether numbers are typed but not added yet. */
    onTyping?: (typed: boolean) => void
    onNumbersAdded?: () => void
}

/** A team's players, on the team's screen and during play alike. */
export function RosterEditor({
    roster,
    autoFocus,
    onTyping,
    onNumbersAdded,
}: Props): ReactElement {
    const dispatch = useStoreDispatch()
    const [editing, setEditing] = useState<{ player?: Player }>()
    const { control, handleSubmit, reset, formState } = useForm({
        resolver: zodResolver(numbersForm),
        defaultValues: { numbers: '' },
    })
    const { isDirty } = formState
    useEffect(() => onTyping?.(isDirty), [onTyping, isDirty])
    const add = handleSubmit(async ({ numbers }) => {
        if (await dispatch(addShirtNumbers(roster.team.id, numbers))) {
            reset()
            onNumbersAdded?.()
        }
    })
    return (
        <Column>
            <WrapRow style={styles.entry}>
                <FormTextField
                    control={control}
                    name="numbers"
                    label="Shirt numbers"
                    testID="roster-numbers"
                    hint="As 1 4 7 12. Numbers 1, 12 and 16 become keepers."
                    keyboardType="decimal-pad"
                    autoFocus={autoFocus}
                    onSubmitEditing={() => add()}
                    style={styles.numbers}
                />
                <PillButton
                    filled
                    label="Add"
                    testID="roster-add-numbers"
                    onPress={add}
                    style={styles.add}
                />
            </WrapRow>
            {activePlayers(roster).map(player => (
                <ListRow
                    key={player.id}
                    testID={`roster-player-${player.number}`}
                    lead={
                        <AppText variant="lead" style={styles.number}>
                            {player.number}
                        </AppText>
                    }
                    title={
                        hasOwnName(player) ? player.name : playerText(player)
                    }
                    detail={POSITION_NAMES[player.position]}
                    label={`Edit ${playerText(player)}, ${POSITION_NAMES[player.position]}`}
                    icon="pencil"
                    onPress={() => setEditing({ player })}
                />
            ))}
            <PillButton
                icon="account-plus"
                label="Add a named player"
                testID="roster-add-player"
                onPress={() => setEditing({})}
            />
            {editing && (
                <Overlay>
                    <PlayerDialog
                        roster={roster}
                        player={editing.player}
                        onClose={() => setEditing(undefined)}
                    />
                </Overlay>
            )}
        </Column>
    )
}
