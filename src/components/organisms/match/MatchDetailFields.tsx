import { AppText } from '@handball/components/atoms/AppText'
import { DateField } from '@handball/components/molecules/DateField'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { PERIOD_COUNTS } from '@handball/types/match/match'
import { ReactElement } from 'react'
import { SingleChoice } from '@handball/components/molecules/SingleChoice'
import { TypedMatchDetails } from '@handball/forms/match/match-form'
import { USUAL_PERIOD_COUNT } from '@handball/rules/match/periods'
import { countText } from '@handball/utils/text'
import { useController, useFormContext } from 'react-hook-form'
const PERIOD_CHOICES = PERIOD_COUNTS.map(value => ({
    value,
    text: value === USUAL_PERIOD_COUNT ? '2 halves' : String(value),
    label: countText(value, 'period'),
}))

/** For a form, given by `FormProvider`, that holds a match's details. */
export function MatchDetailFields({
    testID,
}: {
    testID: string
}): ReactElement {
    const { control } = useFormContext<TypedMatchDetails>()
    const { field, fieldState } = useController({
        control,
        name: 'periodCount',
    })
    return (
        <>
            <DateField
                control={control}
                name="date"
                label="Date"
                testID={`${testID}-date`}
            />
            <FormTextField
                control={control}
                name="competition"
                label="Competition (optional)"
                testID={`${testID}-competition`}
                autoCapitalize="words"
            />
            <SingleChoice
                title="Periods"
                testID={`${testID}-periods`}
                choices={PERIOD_CHOICES}
                value={field.value}
                onChange={field.onChange}
            />
            {fieldState.error && (
                <AppText variant="error" testID={`${testID}-periods-error`}>
                    {fieldState.error.message}
                </AppText>
            )}
            <FormTextField
                control={control}
                name="halfLengthSec"
                label={`${field.value === USUAL_PERIOD_COUNT ? 'Half' : 'Period'} length in minutes`}
                testID={`${testID}-half-length`}
                hint="As 30 or 12:30."
                keyboardType="numbers-and-punctuation"
            />
        </>
    )
}
