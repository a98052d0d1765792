import { GestureResponderEvent } from 'react-native'
import { Rect } from '@handball/utils/rects'

/** Where the pressed button lies on the page. */
export function pressedRect(press?: GestureResponderEvent): Rect | undefined {
    let rect: Rect | undefined
    // The New Architecture answers at once.
    press?.currentTarget.measure((_x, _y, width, height, left, top) => {
        rect = { left, top, width, height }
    })
    return rect
}
