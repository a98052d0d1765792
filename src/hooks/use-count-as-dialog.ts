import { createContext, useContext, useLayoutEffect } from 'react'

export const CountDialogContext = createContext<(change: 1 | -1) => void>(
    () => undefined,
)

/** While mounted, the back swipe is off and notices show above everything. */
export function useCountAsDialog(): void {
    const count = useContext(CountDialogContext)
    useLayoutEffect(() => {
        count(1)
        return () => count(-1)
    }, [count])
}
