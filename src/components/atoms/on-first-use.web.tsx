import { ComponentType, ReactElement, useLayoutEffect, useState } from 'react'

/** A component whose code runs when it is first drawn. `lazy` would hold it back for 300 ms. */
export function onFirstUse<Props extends object>(
    load: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
    let Loaded: ComponentType<Props> | undefined
    return function Later(props: Props): ReactElement | undefined {
        const [, setReady] = useState(Loaded !== undefined)
        useLayoutEffect(() => {
            load().then(
                component => {
                    Loaded = component
                    setReady(true)
                },
                error =>
                    setReady(() => {
                        throw error
                    }),
            )
        }, [])
        return Loaded && <Loaded {...props} />
    }
}
