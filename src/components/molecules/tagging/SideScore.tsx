import { BoardText } from '@handball/components/atoms/tagging/BoardText'
import { ReactElement } from 'react'
import { Side } from '@handball/types/match/match'
import { selectScore } from '@handball/store/tagging/live-selectors'
import { useAppTheme } from '@handball/hooks/use-app-theme'
import { useStoreValue } from '@handball/hooks/use-store'
import { StyleSheet, View } from 'react-native'
import {
    useLineUps,
    useMatchId,
    useTeamPaints,
} from '@handball/hooks/match/use-match'

const styles = StyleSheet.create({
    block: {
        flex: 1,
        marginBottom: 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    stacked: { marginHorizontal: 8, borderBottomWidth: 4 },
    wide: { flex: 2.6, gap: 16, marginHorizontal: 16, borderBottomWidth: 4 },
    home: { flexDirection: 'row-reverse', justifyContent: 'flex-start' },
    away: { flexDirection: 'row', justifyContent: 'flex-start' },
    name: { flexShrink: 1, maxWidth: '100%' },
})

interface Props {
    side: Side
    size: number
    /** There is room for the full name beside the score. */
    wide: boolean
}

function Goals({ side, size }: Omit<Props, 'wide'>): ReactElement {
    const { colors } = useAppTheme()
    const matchId = useMatchId()
    const goals = useStoreValue(state => selectScore(state, matchId)[side])
    return (
        <BoardText testID={`score-${side}`} size={size} color={colors.accent}>
            {goals}
        </BoardText>
    )
}

export function SideScore({ side, size, wide }: Props): ReactElement {
    const { colors } = useAppTheme()
    const { team } = useLineUps()[side]
    const borderColor = useTeamPaints()[side].mark
    return (
        <View
            accessible
            style={[
                styles.block,
                wide ? [styles.wide, styles[side]] : styles.stacked,
                { borderColor },
            ]}>
            <Goals side={side} size={size} />
            <View style={styles.name}>
                <BoardText size={wide ? 18 : 13} color={colors.text}>
                    {wide ? team.name : team.shortName}
                </BoardText>
            </View>
        </View>
    )
}
