import { Rect } from '@handball/utils/rects'

/** An unseen view that takes every touch in its rectangle for a moment. */
export interface TapShieldProps {
    rect: Rect
    ms: number
    onOver: () => void
}
