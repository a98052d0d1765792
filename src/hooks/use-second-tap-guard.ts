import { createContext, useContext, useLayoutEffect } from 'react'

/** From the first tap's lift to the second's landing, as Android counts it. */
const DOUBLE_TAP_GAP_MS = 300
const TAP_MS = 100

/** Shields the spot last touched for so many milliseconds, once per touch. */
export const ShieldSpotContext = createContext<(ms: number) => void>(
    () => undefined,
)

export interface Repeatable {
    /** Quick taps all count, as on "+1 s". Otherwise a double tap acts once. */
    repeatable?: boolean
}

/** Makes a button's handler keep the rest of a double tap off whatever is then in its spot. */
export function useSinglePress(
    onPress: (() => unknown) | undefined,
    repeatable = false,
): () => void {
    const shieldSpot = useContext(ShieldSpotContext)
    return () => {
        if (!repeatable) {
            shieldSpot(DOUBLE_TAP_GAP_MS)
        }
        onPress?.()
    }
}

/** For what appears under a finger that has only just landed, as on a tagging button. */
export function useSecondTapGuard(shown = true): void {
    const shieldSpot = useContext(ShieldSpotContext)
    useLayoutEffect(() => {
        if (shown) {
            shieldSpot(TAP_MS + DOUBLE_TAP_GAP_MS)
        }
    }, [shieldSpot, shown])
}
