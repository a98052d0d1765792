import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { Tappable } from '@handball/components/atoms/Tappable'
import { sortedRows } from '@handball/wording/reports/report-grids'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { FONT_SIZE, MIN_TARGET, SPACE } from '@handball/theme/tokens'
import { FigureGrid, FigureRow } from '@handball/types/reports/figure-grid'
import { ReactElement, useState } from 'react'
import {
    ScrollView,
    StyleProp,
    Text,
    View,
    ViewStyle,
    useWindowDimensions,
} from 'react-native'

const MAX_FONT_SCALE = 1.6
const ROW_HEIGHT = 40
const COLUMN_WIDTH = 54

const useStyles = themedStyles(colors => ({
    table: { flexDirection: 'row' },
    names: {
        width: '40%',
        maxWidth: 240,
        borderRightWidth: 1,
        borderColor: colors.line,
    },
    figures: { flexGrow: 1, flexDirection: 'column' },
    row: { flexDirection: 'row', alignItems: 'center' },
    stripe: { backgroundColor: colors.surface },
    total: { borderTopWidth: 1, borderColor: colors.accent },
    cell: {
        flex: 1,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
    },
    sorted: { borderBottomWidth: 3, borderColor: colors.accent },
    name: {
        flex: 1,
        paddingHorizontal: SPACE.sm,
        textAlign: 'left',
        color: colors.text,
        fontSize: FONT_SIZE.caption + 1,
    },
    head: {
        color: colors.accent,
        fontSize: FONT_SIZE.caption + 1,
        fontWeight: '700',
    },
    figure: {
        color: colors.secondAccent,
        fontSize: FONT_SIZE.body - 1,
        fontVariant: ['tabular-nums'],
    },
    detail: { color: colors.mutedText, fontSize: FONT_SIZE.caption - 1 },
    bold: { fontWeight: '700' },
}))

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }

/** The names stay in place while the figures scroll sideways. A head sorts by its column. */
export function FigureTable({ grid }: { grid: FigureGrid }): ReactElement {
    const styles = useStyles()
    const [sortKey, setSortKey] = useState<string>()
    const { columns, total } = grid
    const sortable =
        grid.rows.length > 1 &&
        total !== undefined &&
        grid.rows[0]?.cells[0]?.rank !== undefined
    const sorted = sortedRows(
        grid.rows,
        columns.findIndex(column => column.key === sortKey),
    )
    const rows = total ? [...sorted, total] : sorted

    // The two halves of a row are apart, so neither may take its height from its text.
    const scale = Math.min(
        Math.max(useWindowDimensions().fontScale, 1),
        MAX_FONT_SCALE,
    )
    const headStyle = [styles.row, { height: MIN_TARGET * scale }]
    const rowStyle = (
        row: FigureRow,
        position: number,
    ): StyleProp<ViewStyle> => [
        styles.row,
        { height: ROW_HEIGHT * scale },
        position % 2 === 0 && styles.stripe,
        row === total && styles.total,
    ]
    const spoken = ({ name, cells }: FigureRow): string =>
        [
            name,
            ...cells.map(({ text, detail = '' }, at) =>
                `${columns[at]?.name} ${text} ${detail}`.trim(),
            ),
        ].join(', ')

    const heads = columns.map(({ key, head, name }) => {
        const text = (
            <Text {...oneLine} style={styles.head}>
                {head}
            </Text>
        )
        return sortable ? (
            <Tappable
                key={key}
                label={
                    key === sortKey
                        ? `Stop sorting by ${name}`
                        : `Sort by ${name}`
                }
                testID={`sort-${grid.id}-${key}`}
                onPress={() => setSortKey(key === sortKey ? undefined : key)}
                style={[styles.cell, key === sortKey && styles.sorted]}>
                {text}
            </Tappable>
        ) : (
            <View key={key} style={styles.cell}>
                {text}
            </View>
        )
    })

    return (
        <Column testID={`table-${grid.id}`}>
            <View style={styles.table}>
                <View style={styles.names}>
                    <View style={headStyle}>
                        <Text {...oneLine} style={[styles.name, styles.head]}>
                            {grid.corner}
                        </Text>
                    </View>
                    {rows.map((row, position) => (
                        <View key={row.key} style={rowStyle(row, position)}>
                            <Text
                                {...oneLine}
                                numberOfLines={2}
                                testID={`name-${grid.id}`}
                                style={[
                                    styles.name,
                                    row === total && styles.bold,
                                ]}>
                                {row.name}
                            </Text>
                        </View>
                    ))}
                </View>
                <ScrollView
                    horizontal
                    persistentScrollbar
                    contentContainerStyle={[
                        styles.figures,
                        { width: columns.length * COLUMN_WIDTH * scale },
                    ]}>
                    <View style={headStyle}>{heads}</View>
                    {rows.map((row, position) => (
                        <View
                            key={row.key}
                            accessible
                            role="group"
                            aria-label={spoken(row)}
                            style={rowStyle(row, position)}>
                            {row.cells.map(({ text, detail, testID }, at) => (
                                <View key={at} style={styles.cell}>
                                    <Text
                                        {...oneLine}
                                        testID={testID}
                                        style={[
                                            styles.figure,
                                            row === total && styles.bold,
                                        ]}>
                                        {text}
                                    </Text>
                                    {detail !== undefined && (
                                        <Text
                                            {...oneLine}
                                            style={styles.detail}>
                                            {detail}
                                        </Text>
                                    )}
                                </View>
                            ))}
                        </View>
                    ))}
                </ScrollView>
            </View>
            {grid.legend !== undefined && (
                <AppText variant="caption">{grid.legend}</AppText>
            )}
        </Column>
    )
}
