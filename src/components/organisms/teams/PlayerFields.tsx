import { FormTextField } from '@handball/components/atoms/FormTextField'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { POSITIONS } from '@handball/types/teams/team'
import { POSITION_NAMES } from '@handball/wording/match/match-wording'
import { ReactElement } from 'react'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { TypedPlayer } from '@handball/forms/teams/player-forms'
import { usualPosition } from '@handball/rules/teams/roster'
import { Control, useController, useWatch } from 'react-hook-form'

const POSITION_CHOICES = POSITIONS.map(value => ({
    value,
    text: value,
    label: POSITION_NAMES[value],
}))

interface Props {
    control: Control<TypedPlayer, unknown, LineUpPlayer>
    autoFocus?: boolean
    onSubmit: () => unknown
}

export function PlayerFields({
    control,
    autoFocus,
    onSubmit,
}: Props): ReactElement {
    const position = useController({ control, name: 'position' }).field
    const number = useWatch({ control, name: 'number' })
    return (
        <>
            <FormTextField
                control={control}
                name="number"
                label="Shirt number"
                testID="player-form-number"
                keyboardType="number-pad"
                autoFocus={autoFocus}
            />
            <FormTextField
                control={control}
                name="name"
                label="Name (optional)"
                testID="player-form-name"
                autoCapitalize="words"
                onSubmitEditing={() => onSubmit()}
            />
            <SingleChoice
                title="Position"
                testID="player-form-position"
                choices={POSITION_CHOICES}
                value={position.value ?? usualPosition(Number(number))}
                onChange={position.onChange}
            />
        </>
    )
}
