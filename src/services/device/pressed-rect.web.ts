import { GestureResponderEvent } from 'react-native'
import { Rect } from '@handball/utils/rects'

export function pressedRect(press?: GestureResponderEvent): Rect | undefined {
    // A press by the keyboard comes from the document.
    const button: unknown = press?.currentTarget
    return button instanceof Element
        ? button.getBoundingClientRect()
        : undefined
}
