/** Dates are as `2027-01-09`. */
export interface DatePickerProps {
    date: string
    label: string
    testID: string
    onPick: (date: string) => void
}
