import { FormDialog } from '@handball/components/molecules/FormDialog'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { ReactElement } from 'react'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { TEAM_COLORS } from '@handball/rules/teams/teams'
import { Team } from '@handball/types/teams/team'
import { addTeam } from '@handball/store/teams/add-team'
import { editTeam } from '@handball/store/teams/edit-team'
import { selectOwnRosters } from '@handball/store/selectors'
import { teamForm } from '@handball/forms/teams/team-form'
import { useAppForm } from '@handball/hooks/use-app-form'
import { useController } from 'react-hook-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const COLOR_CHOICES = Object.entries(TEAM_COLORS).map(([text, value]) => ({
    text,
    value,
    dot: value,
    id: text.toLowerCase(),
}))

interface Props {
    /** With none, a team is added. */
    team?: Team
    onAdded?: (teamId: string) => void
    onClose: () => void
}

export function TeamDialog({ team, onAdded, onClose }: Props): ReactElement {
    const dispatch = useStoreDispatch()
    // Merged backups can bring two teams of one name; each may keep its own.
    const others = useStoreValue(selectOwnRosters).filter(
        other => other.team.name !== team?.name,
    )
    const { control, handleSubmit, formState } = useAppForm({
        resolver: zodResolver(teamForm(others)),
        defaultValues: {
            name: team?.name ?? '',
            shortName: team?.shortName ?? '',
            color: team?.color ?? TEAM_COLORS.Blue,
        },
    })
    const color = useController({ control, name: 'color' }).field
    const save = handleSubmit(async details => {
        const stored = team
            ? await dispatch(editTeam(team.id, details))
            : await dispatch(addTeam(details))
        if (stored) {
            onClose()
        }
        if (typeof stored === 'string') {
            onAdded?.(stored)
        }
    })
    return (
        <FormDialog
            title={team ? 'Edit team' : 'New team'}
            testID="team-form"
            changed={formState.isDirty}
            onSave={save}
            onClose={onClose}>
            <FormTextField
                control={control}
                name="name"
                label="Name"
                testID="team-name"
                autoCapitalize="words"
                autoFocus={!team}
                onSubmitEditing={() => save()}
            />
            <FormTextField
                control={control}
                name="shortName"
                label="Short name"
                testID="team-short-name"
                hint="For the scoreboard. Left empty, it is made from the name."
                autoCapitalize="characters"
            />
            <SingleChoice
                title="Shirt colour"
                testID="team-color"
                choices={COLOR_CHOICES}
                value={color.value}
                onChange={color.onChange}
            />
        </FormDialog>
    )
}
