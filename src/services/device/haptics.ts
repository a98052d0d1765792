import type { Vibrate } from './contracts'
import { trigger } from 'react-native-haptic-feedback'

const FEEDBACK = {
    tick: 'impactLight',
    success: 'notificationSuccess',
    warning: 'notificationWarning',
} as const

// The library catches native errors itself, and obeys the phone's settings.
export const vibrate: Vibrate = type => trigger(FEEDBACK[type])
