import { Coordinates } from '@handball/utils/rects'
import { ViewProps } from 'react-native'
import { useEffect, useEffectEvent } from 'react'

/** Listens at the window, since the tagging buttons keep their touches from React. */
export function useLandings(
    onLanding: (point: Coordinates) => boolean,
): ViewProps {
    const land = useEffectEvent(onLanding)
    useEffect(() => {
        const listener = ({ clientX, clientY }: PointerEvent): void => {
            land({ x: clientX, y: clientY })
        }
        window.addEventListener('pointerdown', listener, true)
        return () => window.removeEventListener('pointerdown', listener, true)
    }, [])
    return {}
}
