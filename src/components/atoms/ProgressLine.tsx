import { ProgressBar } from 'react-native-paper'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    bar: { height: 12, borderRadius: RADIUS.sm },
})

interface Props {
    label: string
    /** From 0 to 1. */
    share: number
}

export function ProgressLine({ label, share }: Props): ReactElement {
    const { colors } = useAppTheme()
    return (
        <View>
            <ProgressBar
                progress={share}
                aria-label={label}
                aria-valuenow={Math.round(share * 100)}
                style={[styles.bar, { backgroundColor: colors.line }]}
            />
        </View>
    )
}
