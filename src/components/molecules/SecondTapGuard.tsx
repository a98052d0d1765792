import { ShieldSpotContext } from '@handball/hooks/use-second-tap-guard'
import { TapShield } from '@handball/components/atoms/TapShield'
import { useLandings } from '@handball/hooks/use-landings'
import { Point, Rect, holds } from '@handball/utils/rects'
import { ReactElement, ReactNode, useCallback, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** How far the second tap strays from the first, in dp. */
const REACH = 18

const styles = StyleSheet.create({ fill: { flex: 1 } })

const spotAround = ({ x, y }: Point): Rect => ({
    left: x - REACH,
    top: y - REACH,
    width: 2 * REACH,
    height: 2 * REACH,
})

/**
 * On request, shields the spot last touched for a moment. Every other spot
 * stays live, and a touch there ends the wait: what follows is no double tap.
 */
export function SecondTapGuard({
    children,
}: {
    children: ReactNode
}): ReactElement {
    const touched = useRef<Point>(undefined)
    // Ahead of the state, for a second tap that comes before the next render.
    const shielded = useRef<Rect>(undefined)
    const [shield, setShield] = useState<{ rect: Rect; ms: number }>()

    const raise = useCallback((ms: number) => {
        if (touched.current) {
            shielded.current = spotAround(touched.current)
            touched.current = undefined
            setShield({ rect: shielded.current, ms })
        }
    }, [])
    const lower = useCallback(() => {
        if (shielded.current) {
            shielded.current = undefined
            setShield(undefined)
        }
    }, [])
    const landings = useLandings(point => {
        if (shielded.current && holds(shielded.current, point)) {
            return true
        }
        touched.current = point
        lower()
        return false
    })

    return (
        <View testID="second-tap-guard" style={styles.fill} {...landings}>
            <ShieldSpotContext value={raise}>{children}</ShieldSpotContext>
            {shield && <TapShield {...shield} onOver={lower} />}
        </View>
    )
}
