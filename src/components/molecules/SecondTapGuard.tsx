import { GuardSecondTapContext } from '@handball/hooks/use-second-tap-guard'
import { Point } from '@handball/utils/rects'
import { GestureResponderEvent, StyleSheet, View } from 'react-native'
import {
    ReactElement,
    ReactNode,
    useCallback,
    useEffect,
    useRef,
    useState,
} from 'react'

const GUARD_MS = 300
const REACH = 18

const styles = StyleSheet.create({
    fill: { flex: 1 },
    cover: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
})

/** On request, covers the spot last touched for a moment. Every other spot stays live. */
export function SecondTapGuard({
    children,
}: {
    children: ReactNode
}): ReactElement {
    const touched = useRef<Point | undefined>(undefined)
    const [covered, setCovered] = useState<Point>()
    const guard = useCallback(() => setCovered(touched.current), [])
    useEffect(() => {
        const timer =
            covered && setTimeout(() => setCovered(undefined), GUARD_MS)
        return () => clearTimeout(timer)
    }, [covered])
    const noteTouch = ({ nativeEvent }: GestureResponderEvent): boolean => {
        touched.current = { x: nativeEvent.pageX, y: nativeEvent.pageY }
        return false
    }
    return (
        <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>
            <GuardSecondTapContext value={guard}>
                {children}
            </GuardSecondTapContext>
            {covered && (
                <View
                    collapsable={false}
                    style={[
                        styles.cover,
                        { left: covered.x - REACH, top: covered.y - REACH },
                    ]}
                />
            )}
        </View>
    )
}
