import { AppText } from '@handball/components/atoms/AppText'
import { FormDialog } from '@handball/components/molecules/FormDialog'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { PlayerFields } from './PlayerFields'
import { PlayerPool } from '@handball/rules/teams/player-entries'
import { playerText } from '@handball/wording/match/match-wording'
import { useAppForm } from '@handball/hooks/use-app-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { ReactElement, useState } from 'react'
import { TypedPlayer, playerForm } from '@handball/forms/teams/player-forms'

const BLANK: TypedPlayer = { number: '', name: '', position: null }

interface Props {
    pool: PlayerPool
    /** Resolves to whether the player was stored. */
    onAdd: (player: LineUpPlayer) => Promise<boolean>
    onClose: () => void
}

/** It stays open for the next player. */
export function NewPlayerDialog({ pool, onAdd, onClose }: Props): ReactElement {
    const [added, setAdded] = useState<LineUpPlayer>()
    const { control, handleSubmit, reset, formState } = useAppForm({
        resolver: zodResolver(playerForm(pool)),
        defaultValues: BLANK,
        // On the way to 12, the 1 must not be called worn.
        reValidateMode: 'onSubmit',
    })
    const add = handleSubmit(async player => {
        if (await onAdd(player)) {
            reset()
            setAdded(player)
        }
    })
    return (
        <FormDialog
            title="New player"
            testID="player-form"
            changed={formState.isDirty}
            saveLabel="Add"
            cancelLabel={added && !formState.isDirty ? 'Done' : undefined}
            onSave={add}
            onClose={onClose}>
            <PlayerFields
                key={added?.id}
                autoFocus
                control={control}
                onSubmit={add}
            />
            {added && (
                <AppText role="status" testID="player-form-added">
                    Added {playerText(added)}.
                </AppText>
            )}
        </FormDialog>
    )
}
