import { AppText } from '@handball/components/atoms/AppText'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { ReactElement } from 'react'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'

export interface Choice<Value> {
    value: Value
    text: string
    /** For a screen reader, where `text` is too short. */
    label?: string
    dot?: string
    /** Ends the chip's test id. By default, the value. */
    id?: string | number
}

interface Props<Value> {
    title: string
    choices: Choice<Value>[]
    value: Value
    onChange: (value: Value) => void
    /** Each chip's test id is this, a hyphen and its own id. */
    testID: string
}

/** One choice among a few. */
export function SingleChoice<Value>({
    title,
    choices,
    value,
    onChange,
    testID,
}: Props<Value>): ReactElement {
    return (
        <Column>
            <AppText variant="caption">{title}</AppText>
            <WrapRow role="radiogroup" aria-label={title}>
                {choices.map(choice => (
                    <OptionChip
                        key={String(choice.value)}
                        text={choice.text}
                        label={choice.label}
                        dot={choice.dot}
                        chosen={choice.value === value}
                        testID={`${testID}-${choice.id ?? String(choice.value)}`}
                        onPress={() => onChange(choice.value)}
                    />
                ))}
            </WrapRow>
        </Column>
    )
}
