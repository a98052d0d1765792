import { Coordinates } from '@handball/utils/rects'
import { ReactNode } from 'react'
import { StyleProp, ViewStyle } from 'react-native'

/**
 * A button that acts when a finger lands on it. Each follows its own finger, so
 * two thumbs that overlap in time both count, which `Pressable` cannot do.
 * What it does is its feedback, so it has no pressed look of its own.
 * Points are measured from the button's top left corner.
 */
export interface TouchSurfaceProps {
    label: string
    testID: string
    selected?: boolean
    style: StyleProp<ViewStyle>
    children: ReactNode
    /** With no point, the button was worked by a screen reader or a keyboard. */
    onPress: (point?: Coordinates) => void
    onSlide?: (point: Coordinates) => void
    /** With no point, the system took the touch away. */
    onLift?: (point?: Coordinates) => void
}
