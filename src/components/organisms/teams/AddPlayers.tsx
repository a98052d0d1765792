import { LineUpPlayer } from '@handball/types/match/line-up'
import { NewPlayerDialog } from './NewPlayerDialog'
import { Overlay } from '@handball/components/atoms/DialogPanel'
import { PillButton } from '@handball/components/atoms/PillButton'
import { PlayerPool } from '@handball/rules/teams/player-entries'
import { RosterField } from '@handball/components/molecules/teams/RosterField'
import { StyleSheet } from 'react-native'
import { understoodText } from '@handball/wording/teams/roster-wording'
import { useAppForm } from '@handball/hooks/use-app-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactElement, useEffect, useState } from 'react'
import {
    addedPlayersForm,
    parseAddedPlayers,
} from '@handball/forms/teams/player-forms'

const styles = StyleSheet.create({ button: { flexGrow: 1 } })

interface Props {
    pool: PlayerPool
    autoFocus?: boolean
    /** Resolves to whether they were stored. */
    onAdd: (players: LineUpPlayer[]) => Promise<boolean>
    /** Told whether a list is typed but not added yet. */
    onTyping: (typed: boolean) => void
    onListAdded?: () => void
}

/** Adds to a roster or a line-up: a whole list, or one player after another. */
export function AddPlayers({
    pool,
    autoFocus,
    onAdd,
    onTyping,
    onListAdded,
}: Props): ReactElement {
    const [oneByOne, setOneByOne] = useState(false)
    const { control, handleSubmit, reset, formState } = useAppForm({
        resolver: zodResolver(addedPlayersForm(pool)),
        defaultValues: { numbers: '' },
    })
    const { isDirty, isSubmitting } = formState
    useEffect(() => {
        onTyping(isDirty)
        return () => onTyping(false)
    }, [onTyping, isDirty])
    const addList = handleSubmit(async players => {
        if (await onAdd(players)) {
            reset()
            onListAdded?.()
        }
    })
    const understand = (text: string): string => {
        const { value, problem } = parseAddedPlayers(text, pool)
        if (value) {
            return understoodText(
                value.players,
                [...pool.wearers, ...pool.others],
                value.unused,
            )
        }
        // While they are being stored, the players clash with themselves.
        return isSubmitting ? '' : problem
    }
    return (
        <Column>
            <RosterField
                control={control}
                name="numbers"
                testID="roster-numbers"
                understand={understand}
                autoFocus={autoFocus}
            />
            <WrapRow>
                <PillButton
                    icon="account-plus"
                    label="One by one"
                    testID="roster-add-player"
                    onPress={() => setOneByOne(true)}
                    style={styles.button}
                />
                <PillButton
                    filled
                    label="Add"
                    testID="roster-add-numbers"
                    onPress={addList}
                    style={styles.button}
                />
            </WrapRow>
            {oneByOne && (
                <Overlay>
                    <NewPlayerDialog
                        pool={pool}
                        onAdd={player => onAdd([player])}
                        onClose={() => setOneByOne(false)}
                    />
                </Overlay>
            )}
        </Column>
    )
}
