import { AppText } from './AppText'
import { DialogScroll } from './DialogScroll'
import { WrapRow } from './Stacks'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useBackOrEscape } from '@handball/hooks/use-back-or-escape'
import { useCountAsDialog } from '@handball/hooks/use-count-as-dialog'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ALMOST_CLEAR, RADIUS, SPACE } from '@handball/theme/tokens'
import {
    KeyboardAvoidingView,
    Pressable,
    StyleSheet,
    View,
    useWindowDimensions,
} from 'react-native'
import { Portal, ThemeProvider, useTheme } from 'react-native-paper'
import { ReactElement, ReactNode, useMemo } from 'react'
import {
    useSecondTapGuard,
    useSinglePress,
} from '@handball/hooks/use-second-tap-guard'

/** With less height than this, in dp, the content gets the padding's room. */
const SHORT = 420

const useStyles = themedStyles(colors => ({
    beside: { ...StyleSheet.absoluteFill, backgroundColor: ALMOST_CLEAR },
    backdrop: { flex: 1, backgroundColor: colors.backdrop },
    room: {
        flex: 1,
        margin: SPACE.md,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    // Within reach of the thumb that holds the phone.
    low: { justifyContent: 'flex-end' },
    panel: {
        width: '100%',
        maxWidth: 560,
        flexShrink: 1,
        paddingVertical: SPACE.lg,
        gap: SPACE.md,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
    tightRoom: { marginVertical: SPACE.xs },
    tightPanel: { paddingVertical: SPACE.sm, gap: SPACE.sm },
    inset: { paddingHorizontal: SPACE.md },
    body: { paddingHorizontal: SPACE.md, gap: SPACE.md },
    buttons: { paddingHorizontal: SPACE.md, justifyContent: 'flex-end' },
}))

interface Props {
    title: string
    children?: ReactNode
    /** They stay in view below the scrolling content. */
    buttons?: ReactNode
    /** Called by Android's back button, Escape and a tap beside the panel. */
    onDismiss: () => void
    low?: boolean
    /** Above this height of the window nothing is dimmed or hidden. The panel is then low. */
    clearAbove?: number
    /** A tap beside the panel does nothing: it must be answered. */
    insistent?: boolean
    testID?: string
}

/** The dialog itself. Wrap it, with the state of its form, in `Overlay`. */
export function DialogPanel({
    title,
    children,
    buttons,
    onDismiss,
    clearAbove = 0,
    low = clearAbove > 0,
    insistent,
    testID,
}: Props): ReactElement {
    const styles = useStyles()
    const { top, right, bottom, left } = useSafeAreaInsets()
    const tight = useWindowDimensions().height - clearAbove < SHORT
    const paper = useTheme()
    // An outlined input cuts its label out of the line with the background colour.
    const onPanel = useMemo(
        () => ({
            ...paper,
            colors: {
                ...paper.colors,
                background: paper.colors.surfaceVariant,
            },
        }),
        [paper],
    )
    useBackOrEscape(onDismiss)
    useSecondTapGuard()
    useCountAsDialog()
    const pressBeside = useSinglePress(onDismiss)
    const safe = {
        paddingTop: Math.max(top, clearAbove),
        paddingRight: right,
        paddingBottom: bottom,
        paddingLeft: left,
    }
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={StyleSheet.absoluteFill}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                style={styles.beside}
                // Without its event, so that the shield does not cover the whole screen.
                onPress={insistent ? undefined : () => pressBeside()}>
                <View
                    testID="backdrop"
                    style={[styles.backdrop, { marginTop: clearAbove }]}
                />
            </Pressable>
            <View
                style={[
                    styles.room,
                    low && styles.low,
                    tight && styles.tightRoom,
                    safe,
                ]}>
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    testID={testID}
                    style={[styles.panel, tight && styles.tightPanel]}>
                    <AppText variant="heading" style={styles.inset}>
                        {title}
                    </AppText>
                    <ThemeProvider theme={onPanel}>
                        <DialogScroll contentContainerStyle={styles.body}>
                            {children}
                        </DialogScroll>
                    </ThemeProvider>
                    {buttons && (
                        <WrapRow style={styles.buttons}>{buttons}</WrapRow>
                    )}
                </View>
            </View>
        </KeyboardAvoidingView>
    )
}

/**
 * Draws above the whole screen. There is no fade, during which taps would be
 * lost. Keep a form's state inside it, or the cursor jumps while typing.
 */
export const Overlay = ({
    children,
}: {
    children: ReactNode
}): ReactElement => <Portal>{children}</Portal>
