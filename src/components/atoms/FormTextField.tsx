import { AppText } from './AppText'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { TextInput } from 'react-native-paper'
import { Control, FieldPath, FieldValues, useController } from 'react-hook-form'
import {
    StyleProp,
    StyleSheet,
    TextInputProps,
    View,
    ViewStyle,
} from 'react-native'

const styles = StyleSheet.create({
    field: { gap: SPACE.xs },
    // Text scrolls through padding, where it would run into the label.
    lines: { marginTop: SPACE.md, paddingTop: SPACE.xs },
})

interface Props<Values extends FieldValues, Output> extends Pick<
    TextInputProps,
    | 'autoCapitalize'
    | 'autoFocus'
    | 'keyboardType'
    | 'multiline'
    | 'numberOfLines'
    | 'onSubmitEditing'
    | 'placeholder'
    | 'selectTextOnFocus'
> {
    control: Control<Values, unknown, Output>
    name: FieldPath<Values>
    label: string
    testID: string
    hint?: string
    style?: StyleProp<ViewStyle>
}

/** An outlined input of a react-hook-form form, with its error below it. */
export function FormTextField<Values extends FieldValues, Output>({
    control,
    name,
    hint,
    style,
    ...props
}: Props<Values, Output>): ReactElement {
    const { field, fieldState } = useController({ control, name })
    const problem = fieldState.error?.message
    return (
        <View style={[styles.field, style]}>
            <TextInput
                {...props}
                ref={field.ref}
                mode="outlined"
                contentStyle={props.multiline && styles.lines}
                aria-label={props.label}
                autoComplete="off"
                autoCorrect={false}
                disableFullscreenUI
                value={field.value}
                onChangeText={field.onChange}
                onBlur={field.onBlur}
                error={problem !== undefined}
            />
            {problem !== undefined ? (
                <AppText variant="error" testID={`${props.testID}-error`}>
                    {problem}
                </AppText>
            ) : (
                hint !== undefined && (
                    <AppText variant="caption">{hint}</AppText>
                )
            )}
        </View>
    )
}
