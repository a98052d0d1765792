import { AppText } from '@handball/components/atoms/AppText'
import { RADIUS } from '@handball/theme/tokens'
import { ReactElement } from 'react'
import { View } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { DialogPanel, Overlay } from '@handball/components/atoms/DialogPanel'

const useStyles = themedStyles(colors => ({
    track: {
        height: 12,
        overflow: 'hidden',
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.sm,
    },
    done: { height: '100%', backgroundColor: colors.accent },
}))

interface Props {
    title: string
    /** From 0 to 1. */
    share: number
}

/** Covers the screen, and cannot be dismissed. */
export function ProgressDialog({ title, share }: Props): ReactElement {
    const styles = useStyles()
    const percent = Math.round(share * 100)
    return (
        <Overlay>
            <DialogPanel title={title} testID="progress" onDismiss={() => {}}>
                <View
                    accessible
                    role="progressbar"
                    aria-label={title}
                    aria-valuemin={0}
                    aria-valuemax={100}
                    aria-valuenow={percent}
                    style={styles.track}>
                    <View style={[styles.done, { width: `${percent}%` }]} />
                </View>
                <AppText variant="caption">Keep the app open.</AppText>
            </DialogPanel>
        </Overlay>
    )
}
