import { TapShieldProps } from './tap-shield-props'
import { ReactElement, useLayoutEffect } from 'react'

const FIXED = { position: 'fixed' } as const

// Left to the browser, a finger that lifts after the shield has gone clicks
// what lay beneath, and a mouse takes the focus from a field that just opened.
function keepFromBrowser(shield: HTMLElement | null): void {
    for (const type of ['touchstart', 'mousedown']) {
        shield?.addEventListener(
            type,
            event => event.cancelable && event.preventDefault(),
            { passive: false },
        )
    }
}

export function TapShield({ rect, ms, onOver }: TapShieldProps): ReactElement {
    useLayoutEffect(() => {
        // Unlike a timer, an animation ends in a frame, after the taps that
        // were waiting, and also while the page's timers are held. A delay
        // draws no frames meanwhile.
        const wait = new Animation(
            new KeyframeEffect(null, null, { delay: ms }),
        )
        wait.onfinish = onOver
        wait.play()
        return () => wait.cancel()
    }, [rect, ms, onOver])
    return (
        <div
            ref={keepFromBrowser}
            data-testid="tap-shield"
            style={{ ...FIXED, ...rect }}
        />
    )
}
