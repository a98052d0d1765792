import { AppText } from '@handball/components/atoms/AppText'
import { ProgressBar } from 'react-native-paper'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'
import { StyleSheet, View } from 'react-native'

const styles = StyleSheet.create({
    bar: { height: 12, borderRadius: RADIUS.sm },
})

interface Props {
    title: string
    /** From 0 to 1. */
    share: number
}

/** Covers the screen, and cannot be dismissed. */
export function ProgressDialog({ title, share }: Props): ReactElement {
    const { colors } = useAppTheme()
    return (
        <Overlay>
            <DialogPanel title={title} testID="progress" onDismiss={() => {}}>
                <View>
                    <ProgressBar
                        progress={share}
                        aria-label={title}
                        aria-valuenow={Math.round(share * 100)}
                        style={[styles.bar, { backgroundColor: colors.line }]}
                    />
                </View>
                <AppText variant="caption">Keep the app open.</AppText>
            </DialogPanel>
        </Overlay>
    )
}
