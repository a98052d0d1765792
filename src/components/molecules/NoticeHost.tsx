import { noticeCleared } from '@handball/store/notice-state'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native'
import { CONTENT_WIDTH, FONT_SIZE, RADIUS, SPACE } from '@handball/theme/tokens'
import { Notifier, NotifierRoot } from 'react-native-notifier'
import { ReactElement, createContext, useContext, useEffect } from 'react'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const SHOWN_MS = { info: 3000, error: 8000 }
const READING_MS_PER_LETTER = 50
const TITLE_BAR_HEIGHT = 56

const useStyles = themedStyles(colors => ({
    untouchable: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    room: { alignItems: 'center', paddingHorizontal: SPACE.lg },
    banner: {
        width: '100%',
        maxWidth: CONTENT_WIDTH,
        padding: SPACE.md,
        borderRadius: RADIUS.md,
    },
    info: { backgroundColor: colors.secondAccent },
    error: { backgroundColor: colors.error },
    text: { color: colors.onFill, fontSize: FONT_SIZE.body, fontWeight: '600' },
}))

const WantedContext = createContext(true)

function Banner(): ReactElement | null {
    const styles = useStyles()
    const notice = useStoreValue(state => state.notice)
    const paddingTop = useSafeAreaInsets().top + TITLE_BAR_HEIGHT
    return useContext(WantedContext) && notice ? (
        <View style={[styles.room, { paddingTop }]}>
            <View role="alert" style={[styles.banner, styles[notice.tone]]}>
                <Text testID="notice" style={styles.text}>
                    {notice.text}
                </Text>
            </View>
        </View>
    ) : null
}

// Until its first notice the library draws its own empty card, which a screen
// reader can focus and which uses a deprecated view.
class BannerNotifier extends NotifierRoot {
    state = { Component: Banner, swipeEnabled: false, componentProps: {} }
}

/** Times the store's notice, and shows it unless the screen has its own place for it. */
export function NoticeHost({ banner }: { banner: boolean }): ReactElement {
    const styles = useStyles()
    const dispatch = useStoreDispatch()
    const notice = useStoreValue(state => state.notice)
    const shown = banner && notice !== null

    useEffect(() => {
        if (!notice) {
            return undefined
        }
        AccessibilityInfo.announceForAccessibility(notice.text)
        const timer = setTimeout(
            () => dispatch(noticeCleared()),
            SHOWN_MS[notice.tone] + notice.text.length * READING_MS_PER_LETTER,
        )
        return () => clearTimeout(timer)
    }, [dispatch, notice])

    useEffect(() => {
        if (!shown) {
            return undefined
        }
        Notifier.showNotification({ duration: 0, animationDuration: 150 })
        return () => Notifier.clearQueue(true)
    }, [shown])

    return (
        <View style={styles.untouchable}>
            <WantedContext value={banner}>
                <BannerNotifier Component={Banner} swipeEnabled={false} />
            </WantedContext>
        </View>
    )
}
