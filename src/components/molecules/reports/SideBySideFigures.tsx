import { AppText } from '@handball/components/atoms/AppText'
import { ReactElement } from 'react'
import { spokenRow } from '@handball/wording/reports/report-grids'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useTeamPaints } from '@handball/hooks/match/use-match'
import { FONT_SIZE, SPACE } from '@handball/theme/tokens'
import { FigureCell, FigureGrid } from '@handball/types/reports/figure-grid'
import { SIDES, Side } from '@handball/types/match/match'
import { Text, View } from 'react-native'

const useStyles = themedStyles(colors => ({
    rows: { gap: SPACE.xs + 2 },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
    home: { flex: 1, minWidth: 56, alignItems: 'flex-start' },
    away: { flex: 1, minWidth: 56, alignItems: 'flex-end' },
    name: {
        flexShrink: 1,
        textAlign: 'center',
        color: colors.text,
        fontSize: FONT_SIZE.caption + 1,
    },
    figure: { fontSize: FONT_SIZE.body },
    nil: { color: colors.faintText, fontWeight: '400' },
    bar: {
        height: 4,
        marginTop: 2,
        flexDirection: 'row',
        gap: 2,
        backgroundColor: colors.surface,
    },
}))

/** A grid of the two teams: each figure between their values, above a bar that they share out. */
export function SideBySideFigures({
    grid,
}: {
    grid: FigureGrid
}): ReactElement {
    const styles = useStyles()
    const paints = useTeamPaints()
    const value = (side: Side, cell?: FigureCell): ReactElement => (
        <View style={styles[side]}>
            <AppText
                variant="lead"
                testID={cell?.testID}
                style={[styles.figure, cell?.nil && styles.nil]}>
                {cell?.text}
            </AppText>
            {cell?.detail !== undefined && (
                <AppText variant="caption">{cell.detail}</AppText>
            )}
        </View>
    )
    return (
        <View testID={`table-${grid.id}`} style={styles.rows}>
            {grid.rows.map(row => (
                <View
                    key={row.key}
                    accessible
                    role="group"
                    aria-label={spokenRow(grid, row)}>
                    <View style={styles.row}>
                        {value('home', row.cells[0])}
                        <Text style={styles.name}>{row.name}</Text>
                        {value('away', row.cells[1])}
                    </View>
                    <View style={styles.bar}>
                        {SIDES.map((side, at) => (
                            <View
                                key={side}
                                style={{
                                    // Rates whose sum is below 1 would not fill the bar.
                                    flexGrow:
                                        1000 *
                                        Math.max(row.cells[at]?.rank ?? 0, 0),
                                    backgroundColor: paints[side].mark,
                                }}
                            />
                        ))}
                    </View>
                </View>
            ))}
        </View>
    )
}
