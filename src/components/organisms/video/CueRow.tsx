import { AppText } from '@handball/components/atoms/AppText'
import { Cue } from '@handball/rules/video-sync'
import { GlyphButton } from '@handball/components/atoms/GlyphButton'
import { Tappable } from '@handball/components/atoms/Tappable'
import { View } from 'react-native'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { clockText } from '@handball/utils/clock-text'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { videoTimeText } from '@handball/utils/video-time-text'
import { MIN_TARGET, RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, ReactNode, memo } from 'react'

const useStyles = themedStyles(colors => ({
    card: {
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
    cue: Cue
    text: string
    selected: boolean
    /** It was jumped to, or its clip is playing. */
    current: boolean
    /** Buttons below the text. */
    children?: ReactNode
    onJump: (cue: Cue) => void
    onToggle: (actionId: string) => void
}

export const CueRow = memo(
    ({
        cue,
        text,
        selected,
        current,
        children,
        ...on
    }: Props): ReactElement => {
        const styles = useStyles()
        const { action, videoSec } = cue
        const times = `${clockText(action.clockSec)} · ${
            videoSec === undefined
                ? 'not synced'
                : `video ${videoTimeText(videoSec)}`
        }`
        return (
            <View style={[styles.card, current && styles.current]}>
                <View style={styles.line}>
                    <GlyphButton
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
                        onPress={() => on.onJump(cue)}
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
