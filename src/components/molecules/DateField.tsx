import { DatePickerButton } from './DatePickerButton'
import { FormTextField } from '@handball/components/atoms/FormTextField'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { Control, FieldPath, FieldValues, useController } from 'react-hook-form'
import { StyleProp, StyleSheet, View, ViewStyle } from 'react-native'
import { dateText, isoDateOf, parseDateText } from '@handball/utils/date-text'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
    field: { flex: 1 },
    picker: { marginTop: SPACE.sm },
})

interface Props<Values extends FieldValues, Output> {
    control: Control<Values, unknown, Output>
    name: FieldPath<Values>
    label: string
    testID: string
    style?: StyleProp<ViewStyle>
}

/** A date that can be typed or picked. The form holds its text, for `parseDateText`. */
export function DateField<Values extends FieldValues, Output>({
    style,
    ...props
}: Props<Values, Output>): ReactElement {
    const { field } = useController({
        control: props.control,
        name: props.name,
    })
    return (
        <View style={[styles.row, style]}>
            <FormTextField {...props} style={styles.field} />
            <View style={styles.picker}>
                <DatePickerButton
                    date={
                        parseDateText(field.value).value ??
                        isoDateOf(Date.now())
                    }
                    label={`${props.label}: pick a day`}
                    testID={`${props.testID}-pick`}
                    onPick={date => field.onChange(dateText(date))}
                />
            </View>
        </View>
    )
}
