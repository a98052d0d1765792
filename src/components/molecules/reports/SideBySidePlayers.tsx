import { AppText } from '@handball/components/atoms/AppText'
import { ReactElement } from 'react'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useLineUps } from '@handball/hooks/match/use-match'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { FONT_SIZE, SPACE } from '@handball/theme/tokens'
import { LeaderRow, SideLists } from '@handball/wording/reports/leaders'
import { SIDES, Side } from '@handball/types/match/match'
import { Text, View } from 'react-native'

const useStyles = themedStyles(colors => ({
    sides: { flexDirection: 'row', gap: SPACE.lg },
    side: { flex: 1 },
    title: { color: colors.accent, fontWeight: '700' },
    row: { flexDirection: 'row', gap: SPACE.xs, paddingTop: 2 },
    name: {
        flex: 1,
        textAlign: 'left',
        color: colors.text,
        fontSize: FONT_SIZE.caption + 1,
    },
    nil: { color: colors.faintText },
    figure: { fontSize: FONT_SIZE.caption + 1 },
}))

const NOBODY: LeaderRow[] = [{ key: 'nobody', name: 'None' }]

/** The home team's players on the left, the away team's on the right. */
export function SideBySidePlayers({
    lists,
}: {
    lists: SideLists
}): ReactElement {
    const styles = useStyles()
    const lineUps = useLineUps()
    const column = (side: Side): ReactElement => {
        const rows = lists.rows[side].length > 0 ? lists.rows[side] : NOBODY
        return (
            <View
                key={side}
                accessible
                role="group"
                aria-label={[
                    lineUps[side].team.name,
                    ...rows.map(({ name, figure = '' }) => `${name} ${figure}`),
                ].join(', ')}
                testID={`leaders-${lists.key}-${side}`}
                style={styles.side}>
                {rows.map(({ key, name, figure }) => (
                    <View key={key} style={styles.row}>
                        <Text
                            numberOfLines={figure ? 1 : 2}
                            style={[
                                styles.name,
                                rows === NOBODY && styles.nil,
                            ]}>
                            {withNamesIsolated(name)}
                        </Text>
                        {figure !== undefined && (
                            <AppText variant="lead" style={styles.figure}>
                                {figure}
                            </AppText>
                        )}
                    </View>
                ))}
            </View>
        )
    }
    return (
        <View>
            <AppText variant="caption" role="heading">
                <Text style={styles.title}>{lists.title}</Text>
                {lists.legend && ` · ${lists.legend}`}
            </AppText>
            <View style={styles.sides}>{SIDES.map(column)}</View>
        </View>
    )
}
