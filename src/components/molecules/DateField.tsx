import { FormTextField } from '@handball/components/atoms/FormTextField'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { Control, FieldPath, FieldValues } from 'react-hook-form'
import { StyleProp, StyleSheet, View, ViewStyle } from 'react-native'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.xs },
    field: { flex: 1 },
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
    return (
        <View style={[styles.row, style]}>
            <FormTextField {...props} style={styles.field} />
        </View>
    )
}
