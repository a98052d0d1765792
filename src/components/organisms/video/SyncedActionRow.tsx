import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { SyncedAction } from '@handball/rules/video/video-sync'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { clockText } from '@handball/utils/clock-text'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { videoTimeText } from '@handball/utils/video/video-time-text'
import { MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, ReactNode, memo } from 'react'

const useStyles = themedStyles(colors => ({
    panel: {
        backgroundColor: colors.surface,
        borderWidth: 2,
        borderColor: colors.surface,
        borderRadius: RADIUS.md,
    },
    current: { borderColor: colors.accent },
    line: { flexDirection: 'row' },
    texts: {
        flex: 1,
        minHeight: MIN_TARGET,
        paddingVertical: SPACE.xs,
        paddingRight: SPACE.sm,
        justifyContent: 'center',
    },
    tools: { padding: SPACE.sm, paddingTop: 0, justifyContent: 'flex-end' },
}))

interface Props {
    syncedAction: SyncedAction
    text: string
    selected: boolean
    /** It was jumped to, or its clip is playing. */
    current: boolean
    /** Buttons below the text. */
    children?: ReactNode
    onJump: (syncedAction: SyncedAction) => void
    onToggle: (actionId: string) => void
}

export const SyncedActionRow = memo(
    ({
        syncedAction,
        text,
        selected,
        current,
        children,
        ...on
    }: Props): ReactElement => {
        const styles = useStyles()
        const { action, videoSec } = syncedAction
        const times = `${clockText(action.clockSec)} · ${
            videoSec === undefined
                ? 'not synced'
                : `video ${videoTimeText(videoSec)}`
        }`
        return (
            <View style={[styles.panel, current && styles.current]}>
                <View style={styles.line}>
                    <AppIconButton
                        role="checkbox"
                        aria-checked={selected}
                        icon={
                            selected
                                ? 'checkbox-marked'
                                : 'checkbox-blank-outline'
                        }
                        label={`Select ${text}, ${times}`}
                        testID="cue-select"
                        onPress={() => on.onToggle(action.id)}
                    />
                    <Tappable
                        label={`Jump to ${text}, ${times}`}
                        testID="cue"
                        onPress={() => on.onJump(syncedAction)}
                        style={styles.texts}>
                        <AppText variant="strong">{text}</AppText>
                        <AppText variant="caption" testID="cue-times">
                            {times}
                        </AppText>
                    </Tappable>
                </View>
                {children && <WrapRow style={styles.tools}>{children}</WrapRow>}
            </View>
        )
    },
)
