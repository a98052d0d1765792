import { SlideIn } from '@handball/components/atoms/gesture-parts'
import { noticeCleared } from '@handball/store/notice-state'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native'
import { CONTENT_WIDTH, FONT_SIZE, RADIUS, SPACE } from '@handball/theme/tokens'
import {
    ReactElement,
    createContext,
    useContext,
    useEffect,
    useState,
} from 'react'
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

interface Props {
    /** The screen has its own place for notices, which only a dialog hides. */
    screenShowsIt: boolean
    dialogOpen: boolean
}

const PlaceContext = createContext<Props>({
    screenShowsIt: false,
    dialogOpen: false,
})

function Banner(): ReactElement | null {
    const styles = useStyles()
    const notice = useStoreValue(state => state.notice)
    const { screenShowsIt, dialogOpen } = useContext(PlaceContext)
    const paddingTop =
        useSafeAreaInsets().top + (dialogOpen ? SPACE.xs : TITLE_BAR_HEIGHT)
    return (
        notice && (
            <View style={[styles.room, { paddingTop }]}>
                <View role="alert" style={[styles.banner, styles[notice.tone]]}>
                    <Text
                        testID={screenShowsIt ? 'notice-over-dialog' : 'notice'}
                        style={styles.text}>
                        {notice.text}
                    </Text>
                </View>
            </View>
        )
    )
}

/** Times the store's notice, and shows it wherever the screen cannot. */
export function NoticeHost(place: Props): ReactElement | null {
    const styles = useStyles()
    const dispatch = useStoreDispatch()
    const notice = useStoreValue(state => state.notice)
    // News that the screen showed before the dialog opened is not shown again.
    const [seen, setSeen] = useState(notice)
    if (!place.dialogOpen && seen !== notice) {
        setSeen(notice)
    }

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

    const hidden =
        place.dialogOpen && (notice !== seen || notice?.tone === 'error')
    return notice && (!place.screenShowsIt || hidden) ? (
        <PlaceContext value={place}>
            <View style={styles.untouchable}>
                <SlideIn Content={Banner} />
            </View>
        </PlaceContext>
    ) : null
}
