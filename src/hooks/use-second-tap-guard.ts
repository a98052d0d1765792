import { GestureResponderEvent } from 'react-native'
import { pressedRect } from '@handball/services/device/pressed-rect'
import { Coordinates, Rect, squareAround } from '@handball/utils/rects'
import { createContext, useCallback, useContext, useLayoutEffect } from 'react'

/** From the first tap's lift to the second's landing, as Android counts it. */
const DOUBLE_TAP_GAP_MS = 300
const TAP_MS = 100
/** How far apart its taps can land, as Android counts it, in dp. */
const DOUBLE_TAP_SLOP = 100

/** Gives the touched button's place on the page, from where the finger landed. */
export type ButtonPlace = (touched: Coordinates) => Rect | undefined

/** Shields the spot last touched and its button for so many milliseconds, once per touch. */
export const ShieldSpotContext = createContext<
    (ms: number, button?: ButtonPlace) => void
>(() => undefined)

export interface Repeatable {
    /** Quick taps all count, as on "+1 s". Otherwise a double tap acts once. */
    repeatable?: boolean
}

/** Makes a button's handler keep the rest of a double tap off whatever is then in its spot. */
export function useSinglePress(
    onPress: (() => unknown) | undefined,
    repeatable = false,
): (press?: GestureResponderEvent) => void {
    const shieldSpot = useContext(ShieldSpotContext)
    return press => {
        if (!repeatable) {
            shieldSpot(DOUBLE_TAP_GAP_MS, () => pressedRect(press))
        }
        onPress?.()
    }
}

/** Shields the spot of a finger that has only just landed, as on a tagging button. */
export function useLandingShield(): (button?: ButtonPlace) => void {
    const shieldSpot = useContext(ShieldSpotContext)
    return useCallback(
        button => shieldSpot(TAP_MS + DOUBLE_TAP_GAP_MS, button),
        [shieldSpot],
    )
}

/** For what appears under such a finger. */
export function useSecondTapGuard(shown = true): void {
    const shieldLanding = useLandingShield()
    useLayoutEffect(() => {
        if (shown) {
            shieldLanding(touched => squareAround(touched, DOUBLE_TAP_SLOP))
        }
    }, [shieldLanding, shown])
}
