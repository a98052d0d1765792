import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { DatePickerProps } from './date-picker-props'
import { View } from 'react-native'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { ReactElement, useRef } from 'react'

const UNSEEN = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    opacity: 0,
    pointerEvents: 'none',
} as const

/** Opens the browser's calendar, which needs a date input to hang from. */
export function DatePickerButton({
    date,
    onPick,
    ...props
}: DatePickerProps): ReactElement {
    const { name } = useAppTheme()
    const input = useRef<HTMLInputElement>(null)
    return (
        <View>
            <input
                ref={input}
                aria-hidden
                type="date"
                tabIndex={-1}
                value={date}
                onChange={({ target }) => target.value && onPick(target.value)}
                style={{ ...UNSEEN, colorScheme: name }}
            />
            <AppIconButton
                {...props}
                icon="calendar"
                onPress={() => {
                    // Safari on iOS opens it on focus instead.
                    input.current?.focus()
                    input.current?.showPicker()
                }}
            />
        </View>
    )
}
