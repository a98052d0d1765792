import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { DatePickerProps } from './date-picker-props'
import { PillButton } from '@handball/components/atoms/PillButton'
import dayjs from 'dayjs'
import { isoDateOf } from '@handball/utils/date-text'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import DateTimePicker, {
    DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { ReactElement, useState } from 'react'

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } })

/** Opens the system's calendar: a dialog on Android, and on iOS a view that needs one around it. */
export function DatePickerButton({
    date,
    onPick,
    ...props
}: DatePickerProps): ReactElement {
    const { name, colors } = useAppTheme()
    const [shown, setShown] = useState(false)
    const picking = {
        value: dayjs(date).toDate(),
        onValueChange: (_: unknown, picked: Date): void =>
            onPick(isoDateOf(picked.getTime())),
    }
    const open = (): void => {
        Keyboard.dismiss()
        if (Platform.OS === 'android') {
            DateTimePickerAndroid.open(picking)
        } else {
            setShown(true)
        }
    }
    const close = (): void => setShown(false)
    return (
        <>
            <AppIconButton {...props} icon="calendar" onPress={open} />
            {shown && (
                <Overlay>
                    <DialogPanel
                        title={props.label}
                        onDismiss={close}
                        buttons={
                            <PillButton
                                filled
                                label="Done"
                                testID="calendar-done"
                                onPress={close}
                            />
                        }>
                        <DateTimePicker
                            {...picking}
                            display="inline"
                            themeVariant={name}
                            accentColor={colors.accent}
                            testID="calendar"
                            style={styles.calendar}
                        />
                    </DialogPanel>
                </Overlay>
            )}
        </>
    )
}
