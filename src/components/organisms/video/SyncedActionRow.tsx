import { AppIcon } from '@handball/components/atoms/AppIcon'
import { AppText } from '@handball/components/atoms/AppText'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { Tappable } from '@handball/components/atoms/Tappable'
import { clockText } from '@handball/utils/clock-text'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { FONT_SIZE, MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, memo } from 'react'
import { Text, View } from 'react-native'

const LINE_HEIGHT = 18
const BORDER = 2

/** Rows are of one height, so that the list can go to any of them without drawing the others. */
export const syncedRowHeight = (fontScale: number): number =>
    Math.ceil(3 * LINE_HEIGHT * fontScale) + 2 * BORDER + SPACE.xs

const useStyles = themedStyles(colors => ({
    row: {
        flexDirection: 'row',
        marginBottom: SPACE.xs,
        backgroundColor: colors.surface,
        borderWidth: BORDER,
        borderColor: colors.surface,
        borderRadius: RADIUS.md,
    },
    current: { borderColor: colors.accent },
    box: { width: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
    texts: { flex: 1, paddingRight: SPACE.sm, justifyContent: 'center' },
    text: { fontSize: FONT_SIZE.body - 1, lineHeight: LINE_HEIGHT },
}))

interface Props {
    syncedAction: SyncedAction
    text: string
    height: number
    ticked: boolean
    /** It was jumped to, or it is playing. */
    current: boolean
    onJump: (syncedAction: SyncedAction) => void
    onTick: (actionId: string) => void
}

export const SyncedActionRow = memo(
    ({
        syncedAction,
        text,
        height,
        ticked,
        current,
        onJump,
        onTick,
    }: Props): ReactElement => {
        const styles = useStyles()
        const { action, videoSec, syncPoint } = syncedAction
        const times = `${clockText(action.clockSec)} · ${
            videoSec === undefined
                ? 'not synced'
                : `video ${videoTimeText(videoSec)}`
        }`
        return (
            <View
                style={[
                    styles.row,
                    current && styles.current,
                    { height: height - SPACE.xs },
                ]}>
                <Tappable
                    role="checkbox"
                    aria-checked={ticked}
                    label={`Highlight ${text}, ${times}`}
                    testID="cue-select"
                    onPress={() => onTick(action.id)}
                    style={styles.box}>
                    <AppIcon
                        name={
                            ticked
                                ? 'checkbox-marked'
                                : 'checkbox-blank-outline'
                        }
                        color={styles.current.borderColor}
                    />
                </Tappable>
                <Tappable
                    label={`Jump to ${text}, ${times}`}
                    testID="cue"
                    selected={current}
                    onPress={() => onJump(syncedAction)}
                    style={styles.texts}>
                    <AppText
                        variant="strong"
                        numberOfLines={2}
                        style={styles.text}>
                        {text}
                    </AppText>
                    <AppText variant="caption" numberOfLines={1}>
                        <Text testID="cue-times">{times}</Text>
                        {syncPoint && ' · corrected'}
                    </AppText>
                </Tappable>
            </View>
        )
    },
)
