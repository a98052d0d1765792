import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { AppText } from '@handball/components/atoms/AppText'
import { MatchAction } from '@handball/types/match/action'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { timedActionText } from '@handball/wording/video/action-links'
import {
    Highlights,
    HighlightsPlace,
} from '@handball/hooks/video/use-highlights'
import { StyleSheet, View } from 'react-native'
import { useLineUps, useMatchLog } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    bar: { padding: SPACE.sm },
    name: { textAlign: 'center' },
    count: { flex: 1, textAlign: 'center' },
})

interface Props {
    place: HighlightsPlace
    /** The one on screen. */
    action?: MatchAction
    highlights: Highlights
}

/** Names the highlight that is playing, and moves between the clips. */
export function PlayingBar({
    place: { clips, at },
    action,
    highlights: { playFrom, stop },
}: Props): ReactElement {
    const { match } = useMatchLog()
    const lineUps = useLineUps()
    return (
        <View style={styles.bar}>
            <AppText
                variant="strong"
                numberOfLines={2}
                aria-live="polite"
                testID="highlight-name"
                style={styles.name}>
                {action && timedActionText(match, lineUps, action)}
            </AppText>
            <WrapRow>
                <AppIconButton
                    repeatable
                    icon="skip-previous"
                    label="Previous highlight"
                    testID="reel-previous"
                    onPress={() => playFrom({ clips, at: Math.max(0, at - 1) })}
                />
                <AppText
                    variant="caption"
                    testID="reel-place"
                    style={styles.count}>
                    Clip {at + 1} of {clips.length}
                </AppText>
                <AppIconButton
                    repeatable
                    icon="skip-next"
                    label="Next highlight"
                    testID="reel-next"
                    disabled={at === clips.length - 1}
                    onPress={() => playFrom({ clips, at: at + 1 })}
                />
                <PillButton label="Stop" testID="reel-stop" onPress={stop} />
            </WrapRow>
        </View>
    )
}
