import { createContext, useContext, useLayoutEffect } from 'react'

export const GuardSecondTapContext = createContext<() => void>(() => undefined)

/** As a dialog opens or closes under a finger, keeps a double tap off what is then there. */
export function useSecondTapGuard(wanted: boolean): void {
    const guard = useContext(GuardSecondTapContext)
    useLayoutEffect(() => {
        if (!wanted) {
            return undefined
        }
        guard()
        return guard
    }, [guard, wanted])
}
