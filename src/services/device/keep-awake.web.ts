import type { KeepScreenAwake } from './contracts'

// Refused on low battery or in a hidden page, and missing over plain http.
const requestLock = async (): Promise<WakeLockSentinel | undefined> =>
    navigator.wakeLock?.request('screen').catch(() => undefined)

export const keepScreenAwake: KeepScreenAwake = () => {
    let lock = requestLock()
    // The browser drops the lock whenever the page is hidden.
    const renew = (): void => {
        if (document.visibilityState === 'visible') {
            lock = requestLock()
        }
    }
    document.addEventListener('visibilitychange', renew)
    return () => {
        document.removeEventListener('visibilitychange', renew)
        void lock.then(held => held?.release())
    }
}
