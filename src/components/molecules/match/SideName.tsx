import { AppText } from '@handball/components/atoms/AppText'
import { ColorDot } from '@handball/components/atoms/ColorDot'
import { SPACE } from '@handball/theme/tokens'
import { Side } from '@handball/types/match/match'
import { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLineUps, useTeamPaints } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    words: { flex: 1, flexDirection: 'row' },
    name: { flexShrink: 1, textAlign: 'left' },
    suffix: { flexShrink: 0, maxWidth: '75%' },
})

interface Props {
    side: Side
    variant: 'lead' | 'strong' | 'caption'
    /** Follows the name, in a text of its own, so that a right-to-left name cannot turn it round. */
    suffix?: string
    /** Drawn at the end of the line. */
    children?: ReactNode
}

/** A team of the open match, with its colour. */
export const SideName = ({
    side,
    variant,
    suffix,
    children,
}: Props): ReactElement => (
    <View style={styles.row}>
        <ColorDot color={useTeamPaints()[side].mark} />
        <View style={styles.words}>
            <AppText
                variant={variant}
                numberOfLines={suffix ? 1 : undefined}
                style={styles.name}>
                {useLineUps()[side].team.name}
            </AppText>
            {suffix !== undefined && (
                <AppText variant={variant} style={styles.suffix}>
                    {suffix}
                </AppText>
            )}
        </View>
        {children}
    </View>
)
