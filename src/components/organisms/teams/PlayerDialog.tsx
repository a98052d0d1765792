import { FormDialog } from '@handball/components/molecules/FormDialog'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { ReactElement } from 'react'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { hasOwnName } from '@handball/rules/teams/roster'
import { playerForm } from '@handball/forms/teams/team-forms'
import { useAsk } from '@handball/hooks/use-ask'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { zodResolver } from '@hookform/resolvers/zod'
import { POSITIONS, Player, Roster } from '@handball/types/teams/team'
import {
    POSITION_NAMES,
    playerText,
} from '@handball/wording/match/match-wording'
import { retirePlayer, savePlayer } from '@handball/store/teams/keep-teams'
import { useController, useForm } from 'react-hook-form'

const POSITION_CHOICES = POSITIONS.map(value => ({
    value,
    text: value,
    label: POSITION_NAMES[value],
}))

interface Props {
    roster: Roster
    /** With none, a player is added. */
    player?: Player
    onClose: () => void
}

export function PlayerDialog({ roster, player, onClose }: Props): ReactElement {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const teamId = roster.team.id
    const { control, handleSubmit, formState } = useForm({
        resolver: zodResolver(playerForm(roster, player?.id)),
        defaultValues: {
            number: String(player?.number ?? ''),
            name: player && hasOwnName(player) ? player.name : '',
            position: player?.position ?? 'CB',
        },
    })
    const position = useController({ control, name: 'position' }).field
    const save = handleSubmit(async details => {
        if (await dispatch(savePlayer(teamId, details, player?.id))) {
            onClose()
        }
    })
    const remove = async (leaving: Player): Promise<void> => {
        const sure = await ask({
            title: `Delete ${playerText(leaving)}?`,
            message:
                'The number becomes free. Actions already logged keep this name and number.',
            yes: 'Delete',
            danger: true,
        })
        if (sure && (await dispatch(retirePlayer(teamId, leaving.id)))) {
            onClose()
        }
    }
    return (
        <FormDialog
            title={player ? 'Edit player' : 'New player'}
            testID="player-form"
            changed={formState.isDirty}
            onSave={save}
            onDelete={player && (() => remove(player))}
            onClose={onClose}>
            <FormTextField
                control={control}
                name="number"
                label="Shirt number"
                testID="player-form-number"
                keyboardType="number-pad"
                autoFocus={!player}
            />
            <FormTextField
                control={control}
                name="name"
                label="Name (optional)"
                testID="player-form-name"
                autoCapitalize="words"
                onSubmitEditing={() => save()}
            />
            <SingleChoice
                title="Position"
                testID="player-form-position"
                choices={POSITION_CHOICES}
                value={position.value}
                onChange={position.onChange}
            />
        </FormDialog>
    )
}
