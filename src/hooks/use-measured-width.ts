import { LayoutChangeEvent } from 'react-native'
import { useState } from 'react'

/** A view's width, and its `onLayout`. A good guess saves drawing it twice. */
export function useMeasuredWidth(
    guess: number,
): [number, (event: LayoutChangeEvent) => void] {
    const [width, setWidth] = useState(guess)
    // A covered screen measures 0 in a browser.
    return [
        width,
        ({ nativeEvent }) =>
            setWidth(Math.floor(nativeEvent.layout.width) || width),
    ]
}
