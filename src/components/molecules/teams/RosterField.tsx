import { FormTextField } from '@handball/components/atoms/FormTextField'
import { ReactElement } from 'react'
import { Control, FieldPath, FieldValues, useWatch } from 'react-hook-form'

const MOST_LINES_SHOWN = 5

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>
    name: FieldPath<Values>
    testID: string
    /** What the text was understood as. */
    understand: (text: string) => string
    /** While the field is empty. */
    hint?: string
    autoFocus?: boolean
}

/** Takes shirt numbers in a line, or a pasted roster. */
export function RosterField<Values extends FieldValues, Output>({
    understand,
    hint = 'As 1 4 7 12, or one player a line: 7 Ada Berg LW. Numbers 1, 12 and 16 become keepers.',
    ...props
}: Props<Values, Output>): ReactElement {
    const text: string = useWatch({ control: props.control, name: props.name })
    return (
        <FormTextField
            {...props}
            multiline
            label="Numbers or a pasted roster"
            numberOfLines={text.split('\n', MOST_LINES_SHOWN).length}
            // The number pads of iOS have no space bar.
            keyboardType="numbers-and-punctuation"
            hint={text.trim() ? understand(text) : hint}
        />
    )
}
