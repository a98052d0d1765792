import { useEffect, useEffectEvent } from 'react'

const waiting: (() => void)[] = []

document.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
        waiting.at(-1)?.()
    }
})

/** While mounted, Escape calls the `onDismiss` that was mounted last. */
export function useBackOrEscape(onDismiss: () => void): void {
    const dismiss = useEffectEvent(onDismiss)
    useEffect(() => {
        const listener = (): void => dismiss()
        waiting.push(listener)
        return () => {
            waiting.splice(waiting.indexOf(listener), 1)
        }
    }, [])
}
