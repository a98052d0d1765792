import { TouchSurfaceProps } from './touch-surface-props'
import { View } from 'react-native'
import { listenToSurface } from './surface-touches.web'
import { ReactElement, useLayoutEffect, useRef } from 'react'

// page.css makes these take every touch inside their rectangle.
const DATA_SET = { touch: true }

export function TouchSurface(props: TouchSurfaceProps): ReactElement {
    const { label, testID, selected, style, children } = props
    const view = useRef<View>(null)
    const handlers = useRef(props)
    useLayoutEffect(() => {
        handlers.current = props
    })
    useLayoutEffect(
        () => listenToSurface(view.current as unknown as HTMLElement, handlers),
        [],
    )
    const browserProps: object = { dataSet: DATA_SET, 'aria-pressed': selected }
    return (
        <View
            ref={view}
            role="button"
            aria-label={label}
            testID={testID}
            style={style}
            {...browserProps}>
            {children}
        </View>
    )
}
