import { FormDialog } from '@handball/components/molecules/FormDialog'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { ReactElement } from 'react'
import { playerText } from '@handball/wording/match/match-wording'
import { shirtNumberForm } from '@handball/forms/teams/player-forms'
import { useAppForm } from '@handball/hooks/use-app-form'
import { zodResolver } from '@hookform/resolvers/zod'

interface Props {
    player: LineUpPlayer
    onSave: (number: number) => void
    onClose: () => void
}

/** Any number will do here, so that two players can swap theirs. */
export function ShirtNumberDialog({
    player,
    onSave,
    onClose,
}: Props): ReactElement {
    const { control, handleSubmit, formState } = useAppForm({
        resolver: zodResolver(shirtNumberForm),
        defaultValues: { number: String(player.number) },
    })
    const save = handleSubmit(({ number }) => {
        onSave(number)
        onClose()
    })
    return (
        <FormDialog
            title={playerText(player)}
            testID="shirt-form"
            changed={formState.isDirty}
            onSave={save}
            onClose={onClose}>
            <FormTextField
                autoFocus
                selectTextOnFocus
                control={control}
                name="number"
                label="Number in this match"
                testID="shirt-form-number"
                keyboardType="number-pad"
                onSubmitEditing={() => save()}
            />
        </FormDialog>
    )
}
