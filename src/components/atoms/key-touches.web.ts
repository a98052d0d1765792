import { Point } from '@handball/utils/rects'
import { TouchSurfaceProps } from './touch-surface-props'

export type KeyHandlers = Pick<
    TouchSurfaceProps,
    'onPress' | 'onSlide' | 'onLift'
>

interface Key {
    handlers: { current: KeyHandlers }
    /** Set while a finger may slide from the key. */
    corner?: Point
}

const keys = new WeakMap<EventTarget, Key>()

const pointOf = (
    { corner }: Key,
    { clientX, clientY }: PointerEvent,
): Point | undefined =>
    corner && { x: clientX - corner.x, y: clientY - corner.y }

function end(key: Key, point?: Point): void {
    key.corner = undefined
    key.handlers.current.onLift?.(point)
}

const ignore = (): void => undefined

const POINTER_EVENTS: Record<string, (key: Key, event: PointerEvent) => void> =
    {
        pointerdown(key, event) {
            const element = event.target as HTMLElement
            if (event.button !== 0) {
                return
            }
            if (key.handlers.current.onSlide) {
                key.corner = element.getBoundingClientRect()
                // A finger is captured by itself.
                if (event.pointerType !== 'touch') {
                    element.setPointerCapture(event.pointerId)
                }
            }
            key.handlers.current.onPress(pointOf(key, event))
        },
        pointermove(key, event) {
            const point = pointOf(key, event)
            if (point) {
                key.handlers.current.onSlide?.(point)
            }
        },
        pointerup: (key, event) => end(key, pointOf(key, event)),
        pointercancel: key => end(key),
        click(key, event) {
            // A keyboard or a screen reader clicks with no pointer before it.
            if (event.detail === 0) {
                key.handlers.current.onPress()
            }
        },
        pointerover: ignore,
        pointerout: ignore,
        gotpointercapture: ignore,
        lostpointercapture: ignore,
        touchstart: ignore,
    }

// A touch is ten events. Taken at the document, none costs a pass through React and its responders.
for (const [type, handle] of Object.entries(POINTER_EVENTS)) {
    const listener = (event: Event): void => {
        const key = event.target && keys.get(event.target)
        if (key) {
            event.stopPropagation()
            handle(key, event as PointerEvent)
        }
    }
    document.addEventListener(type, listener, { capture: true, passive: true })
}

// Left to the browser, a touch ends in a click on whatever it has just opened,
// and a quick slide counts as a fling, which swallows the next click.
function keepFromBrowser(event: Event): void {
    event.stopPropagation()
    if (event.cancelable) {
        event.preventDefault()
    }
}

export function listenToKey(
    element: HTMLElement,
    handlers: Key['handlers'],
): void {
    keys.set(element, { handlers })
    element.addEventListener('touchmove', keepFromBrowser, { passive: false })
    element.addEventListener('touchend', keepFromBrowser, { passive: false })
}
