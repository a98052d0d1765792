import type { KeepScreenAwake } from './contracts'
import {
    activateKeepAwake,
    deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake'

// The phone has one switch, and a screen may close after the next has opened.
const holders = new Set<symbol>()

export const keepScreenAwake: KeepScreenAwake = () => {
    const holder = Symbol()
    holders.add(holder)
    activateKeepAwake()
    return () => {
        if (holders.delete(holder) && holders.size === 0) {
            deactivateKeepAwake()
        }
    }
}
