import { Coordinates } from '@handball/utils/rects'
import { TouchSurfaceProps } from './touch-surface-props'

export type SurfaceHandlers = Pick<
    TouchSurfaceProps,
    'onPress' | 'onSlide' | 'onLift'
>

interface Surface {
    handlers: { current: SurfaceHandlers }
    /** Set while a finger may slide from the button. */
    corner?: Coordinates
}

const surfaces = new WeakMap<EventTarget, Surface>()

const pointOf = (
    { corner }: Surface,
    { clientX, clientY }: PointerEvent,
): Coordinates | undefined =>
    corner && { x: clientX - corner.x, y: clientY - corner.y }

function end(surface: Surface, point?: Coordinates): void {
    surface.corner = undefined
    surface.handlers.current.onLift?.(point)
}

const ignore = (): void => undefined

const POINTER_EVENTS: Record<
    string,
    (surface: Surface, event: PointerEvent) => void
> = {
    pointerdown(surface, event) {
        const element = event.target as HTMLElement
        if (event.button !== 0) {
            return
        }
        if (surface.handlers.current.onSlide) {
            surface.corner = element.getBoundingClientRect()
            // A finger is captured by itself.
            if (event.pointerType !== 'touch') {
                element.setPointerCapture(event.pointerId)
            }
        }
        surface.handlers.current.onPress({ x: event.offsetX, y: event.offsetY })
    },
    pointermove(surface, event) {
        const point = pointOf(surface, event)
        if (point) {
            surface.handlers.current.onSlide?.(point)
        }
    },
    pointerup: (surface, event) => end(surface, pointOf(surface, event)),
    pointercancel: surface => end(surface),
    click(surface, event) {
        // A keyboard or a screen reader clicks with no pointer before it.
        if (event.detail === 0) {
            surface.handlers.current.onPress()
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
        const surface = event.target && surfaces.get(event.target)
        if (surface) {
            event.stopPropagation()
            handle(surface, event as PointerEvent)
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

export function listenToSurface(
    element: HTMLElement,
    handlers: Surface['handlers'],
): void {
    surfaces.set(element, { handlers })
    element.addEventListener('touchmove', keepFromBrowser, { passive: false })
    element.addEventListener('touchend', keepFromBrowser, { passive: false })
}
