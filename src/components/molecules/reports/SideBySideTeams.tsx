import { AppText } from '@handball/components/atoms/AppText'
import { ColorDot } from '@handball/components/atoms/ColorDot'
import { SPACE } from '@handball/theme/tokens'
import { Side } from '@handball/types/match/match'
import { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useLineUps, useTeamPaints } from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    home: { flex: 1, textAlign: 'left' },
    away: { flex: 1, textAlign: 'right' },
})

/** Says which team is on the left and which on the right. Its children stand between them. */
export function SideBySideTeams({
    children,
}: {
    children?: ReactNode
}): ReactElement {
    const lineUps = useLineUps()
    const paints = useTeamPaints()
    const name = (side: Side): ReactElement => (
        <AppText variant="strong" numberOfLines={1} style={styles[side]}>
            {lineUps[side].team.shortName}
        </AppText>
    )
    return (
        <View style={styles.row}>
            <ColorDot color={paints.home.mark} />
            {name('home')}
            {children}
            {name('away')}
            <ColorDot color={paints.away.mark} />
        </View>
    )
}
