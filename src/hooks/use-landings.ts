import { Coordinates } from '@handball/utils/rects'
import { ViewProps } from 'react-native'

/**
 * Reports each finger that lands in the view that takes these props. Where
 * `onLanding` answers true, the touch is kept from the buttons inside: a phone
 * picks a touch's target at once, even while the last tap's result is not drawn.
 */
export const useLandings = (
    onLanding: (point: Coordinates) => boolean,
): ViewProps => ({
    onStartShouldSetResponderCapture: ({ nativeEvent }) =>
        onLanding({ x: nativeEvent.pageX, y: nativeEvent.pageY }),
})
