import { ALMOST_CLEAR } from '@handball/theme/tokens'
import { TapShieldProps } from './tap-shield-props'
import { ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    shield: { position: 'absolute', backgroundColor: ALMOST_CLEAR },
})

export function TapShield({ rect, ms, onOver }: TapShieldProps): ReactElement {
    useEffect(() => {
        const timer = setTimeout(onOver, ms)
        return () => clearTimeout(timer)
    }, [rect, ms, onOver])
    return <View testID="tap-shield" style={[styles.shield, rect]} />
}
