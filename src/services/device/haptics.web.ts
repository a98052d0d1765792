import type { Vibrate } from './contracts'

const PULSES_MS = { tick: [8], success: [20], warning: [30, 60, 30] }

export const vibrate: Vibrate = type => {
    // Chromium logs an error for a vibration before the page's first touch.
    if (navigator.userActivation?.hasBeenActive) {
        navigator.vibrate?.(PULSES_MS[type])
    }
}
