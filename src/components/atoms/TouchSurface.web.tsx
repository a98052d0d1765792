import { Point } from '@handball/utils/rects'
import { TouchSurfaceProps } from './touch-surface-props'
import { View } from 'react-native'
import {
    MouseEvent,
    PointerEvent,
    ReactElement,
    TouchEvent,
    useRef,
} from 'react'

// page.css switches off scrolling and text selection for these, and dims them.
const DATA_SETS = { plain: { touch: 'plain' }, dims: { touch: 'dims' } }

// Otherwise a click follows, and lands on whatever the touch has just opened.
function preventClick(event: TouchEvent): void {
    if (event.cancelable) {
        event.preventDefault()
    }
}

// Otherwise a quick slide counts as a fling, and Chromium swallows the next click to stop it.
function preventFling(element: HTMLElement | null): void {
    element?.addEventListener(
        'touchmove',
        event => event.cancelable && event.preventDefault(),
        { passive: false },
    )
}

export function TouchSurface({
    label,
    testID,
    selected,
    dims,
    style,
    children,
    onPress,
    onSlide,
    onLift,
}: TouchSurfaceProps): ReactElement {
    const corner = useRef<Point | undefined>(undefined)
    const pointOf = ({ clientX, clientY }: PointerEvent): Point | undefined =>
        corner.current && {
            x: clientX - corner.current.x,
            y: clientY - corner.current.y,
        }
    const end = (point?: Point): void => {
        corner.current = undefined
        onLift?.(point)
    }
    const browserProps: object = {
        ref: preventFling,
        dataSet: dims ? DATA_SETS.dims : DATA_SETS.plain,
        'aria-pressed': selected,
        onPointerDown(event: PointerEvent) {
            if (event.button !== 0) {
                return
            }
            if (onSlide) {
                corner.current = event.currentTarget.getBoundingClientRect()
                // A finger is captured by itself.
                if (event.pointerType !== 'touch') {
                    event.currentTarget.setPointerCapture(event.pointerId)
                }
            }
            onPress(pointOf(event))
        },
        onPointerMove(event: PointerEvent) {
            const point = pointOf(event)
            if (point) {
                onSlide?.(point)
            }
        },
        onPointerUp: (event: PointerEvent) => end(pointOf(event)),
        onPointerCancel: () => end(),
        onTouchEnd: preventClick,
        onClick(event: MouseEvent) {
            // A keyboard or a screen reader clicks with no pointer before it.
            if (event.detail === 0) {
                onPress()
            }
        },
    }
    return (
        <View
            role="button"
            aria-label={label}
            testID={testID}
            style={style}
            {...browserProps}>
            {children}
        </View>
    )
}
