import { BackHandler } from 'react-native'
import { useEffect, useEffectEvent } from 'react'

/** While mounted, Android's back button calls `onDismiss` and goes no further. */
export function useBackOrEscape(onDismiss: () => void): void {
    const dismiss = useEffectEvent(onDismiss)
    useEffect(() => {
        const listener = BackHandler.addEventListener(
            'hardwareBackPress',
            () => {
                dismiss()
                return true
            },
        )
        return () => listener.remove()
    }, [])
}
