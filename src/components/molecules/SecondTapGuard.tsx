import { TapShield } from '@handball/components/atoms/TapShield'
import { useLandings } from '@handball/hooks/use-landings'
import {
    ButtonPlace,
    ShieldSpotContext,
} from '@handball/hooks/use-second-tap-guard'
import {
    Coordinates,
    Rect,
    around,
    holds,
    squareAround,
} from '@handball/utils/rects'
import { ReactElement, ReactNode, useCallback, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

/** How far the second tap may stray from the first, also off its button, in dp. */
const REACH = 18

const styles = StyleSheet.create({ fill: { flex: 1 } })

/**
 * On request, shields the button last touched for a moment. Every other spot
 * stays live, and a touch there ends the wait: what follows is no double tap.
 */
export function SecondTapGuard({
    children,
}: {
    children: ReactNode
}): ReactElement {
    const touched = useRef<Coordinates>(undefined)
    // Ahead of the state, for a second tap that comes before the next render.
    const shielded = useRef<Rect>(undefined)
    const [shield, setShield] = useState<{ rect: Rect; ms: number }>()

    const raise = useCallback((ms: number, button?: ButtonPlace) => {
        if (touched.current) {
            const spot = squareAround(touched.current, REACH)
            shielded.current = around(spot, button?.(touched.current) ?? spot)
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
