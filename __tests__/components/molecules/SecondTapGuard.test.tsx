import { PillButton } from '@handball/components/atoms/PillButton'
import { SecondTapGuard } from '@handball/components/molecules/SecondTapGuard'
import { StyleSheet, processColor } from 'react-native'
import { act, fireEvent, render, screen } from '@testing-library/react-native'

const pressed = jest.fn()
const LEFTS = { undo: 20, redo: 140, plus: 20 }

/** A touch as React Native hands it out: first to the views above the button. */
function tap(testId: string, pageX: number) {
    const taken = screen
        .getByTestId('second-tap-guard')
        .props.onStartShouldSetResponderCapture({
            nativeEvent: { pageX, pageY: 100 },
        })
    if (!taken) {
        const measure = give => give(0, 0, 116, 48, LEFTS[testId], 80)
        fireEvent.press(screen.getByTestId(testId), {
            currentTarget: { measure },
        })
    }
}

beforeEach(() => {
    jest.useFakeTimers()
    pressed.mockClear()
    render(
        <SecondTapGuard>
            <PillButton label="Undo" testID="undo" onPress={pressed} />
            <PillButton label="Redo" testID="redo" onPress={pressed} />
            <PillButton repeatable label="+1" testID="plus" onPress={pressed} />
        </SecondTapGuard>,
    )
})
afterEach(() => jest.useRealTimers())

it('takes a double tap anywhere on a button as one, even before the shield is drawn', () => {
    act(() => {
        tap('undo', 100)
        tap('undo', 30)
    })
    expect(pressed).toHaveBeenCalledTimes(1)
})

it('takes a second tap half a second later', () => {
    act(() => tap('undo', 100))
    act(() => jest.advanceTimersByTime(400))
    expect(screen.queryByTestId('tap-shield')).toBeNull()
    act(() => tap('undo', 100))
    expect(pressed).toHaveBeenCalledTimes(2)
})

it('leaves another spot live, and the first one again after it', () => {
    act(() => {
        tap('undo', 100)
        tap('redo', 144)
        tap('undo', 100)
    })
    expect(pressed).toHaveBeenCalledTimes(3)
})

it('counts every tap on a repeatable button', () => {
    act(() => {
        tap('plus', 100)
        tap('plus', 100)
    })
    expect(pressed).toHaveBeenCalledTimes(2)
})

it("gives the shield the background that stops Android's gesture-handler", () => {
    act(() => tap('undo', 100))
    const { backgroundColor } = StyleSheet.flatten(
        screen.getByTestId('tap-shield').props.style,
    )
    expect(processColor(backgroundColor)).toBeTruthy()
})
