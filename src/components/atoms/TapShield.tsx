import { TapShieldProps } from './tap-shield-props'
import { ReactElement, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    // On Android, gesture-handler passes touches through a view with no
    // background, and a wholly transparent one counts as none.
    shield: { position: 'absolute', backgroundColor: '#00000001' },
})

export function TapShield({ rect, ms, onOver }: TapShieldProps): ReactElement {
    useEffect(() => {
        const timer = setTimeout(onOver, ms)
        return () => clearTimeout(timer)
    }, [rect, ms, onOver])
    return <View testID="tap-shield" style={[styles.shield, rect]} />
}
