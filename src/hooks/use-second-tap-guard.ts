import { createContext, useCallback, useContext, useLayoutEffect } from 'react'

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

/** Shields the spot of a finger that has only just landed, as on a tagging button. */
export function useLandingShield(): () => void {
    const shieldSpot = useContext(ShieldSpotContext)
    return useCallback(
        () => shieldSpot(TAP_MS + DOUBLE_TAP_GAP_MS),
        [shieldSpot],
    )
}

/** For what appears under such a finger. */
export function useSecondTapGuard(shown = true): void {
    const shieldLanding = useLandingShield()
    useLayoutEffect(() => {
        if (shown) {
            shieldLanding()
        }
    }, [shieldLanding, shown])
}
