import { ComponentType, ReactElement, useLayoutEffect } from 'react'
import { Notifier, NotifierRoot } from 'react-native-notifier'

/** Mount it only while needed: an idle notifier holds an empty panel that a screen reader finds. */
export function SlideIn({ Content }: { Content: ComponentType }): ReactElement {
    useLayoutEffect(() => {
        Notifier.showNotification({
            Component: Content,
            duration: 0,
            animationDuration: 150,
            swipeEnabled: false,
        })
    }, [Content])
    return <NotifierRoot />
}
