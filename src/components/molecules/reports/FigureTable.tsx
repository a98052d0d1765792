import { AppIcon } from '@handball/components/atoms/AppIcon'
import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { Tappable } from '@handball/components/atoms/Tappable'
import { figureFontSize } from '@handball/layout/reports/figure-font-size'
import { tableLayout } from '@handball/layout/reports/table-layout'
import { useMeasuredWidth } from '@handball/hooks/use-measured-width'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { FONT_SIZE, MIN_TARGET, SPACE } from '@handball/theme/tokens'
import { FigureGrid, FigureRow } from '@handball/types/reports/figure-grid'
import { ReactElement, ReactNode, useState } from 'react'
import {
    ScrollView,
    StyleProp,
    Text,
    View,
    ViewStyle,
    useWindowDimensions,
} from 'react-native'
import { sortedRows, spokenRow } from '@handball/wording/reports/report-grids'
import { themedStyles, useAppTheme } from '@handball/hooks/use-app-theme'

const MAX_FONT_SCALE = 1.6

const useStyles = themedStyles(colors => ({
    table: { flexDirection: 'row' },
    names: { borderRightWidth: 1, borderColor: colors.line },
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
        paddingLeft: SPACE.sm,
        textAlign: 'left',
        color: colors.text,
        fontSize: FONT_SIZE.caption + 1,
    },
    head: {
        color: colors.accent,
        fontSize: FONT_SIZE.caption,
        fontWeight: '700',
    },
    figure: {
        color: colors.secondAccent,
        fontWeight: '700',
        fontVariant: ['tabular-nums'],
    },
    nil: { color: colors.faintText, fontWeight: '400' },
    detail: { color: colors.mutedText, fontSize: FONT_SIZE.caption - 1 },
    bold: { fontWeight: '700' },
    edge: {
        position: 'absolute',
        top: 0,
        right: 0,
        bottom: 0,
        pointerEvents: 'none',
        backgroundColor: `${colors.background}88`,
    },
    more: { justifyContent: 'center', backgroundColor: colors.background },
}))

const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }

interface Props {
    grid: FigureGrid
    /** Makes each row a button. */
    onOpenRow?: (row: FigureRow) => void
}

/** The names stay in place while the figures scroll sideways. A head sorts by its column. */
export function FigureTable({ grid, onOpenRow }: Props): ReactElement {
    const styles = useStyles()
    const { colors } = useAppTheme()
    const screen = useWindowDimensions()
    const [sortKey, setSortKey] = useState<string>()
    const [isAtEnd, setIsAtEnd] = useState(false)
    const [width, onLayout] = useMeasuredWidth(screen.width - 2 * SPACE.lg)
    const { columns, total } = grid
    const sorted = sortedRows(
        grid.rows,
        columns.findIndex(column => column.key === sortKey),
    )
    const rows = total ? [...sorted, total] : sorted
    const scale = Math.min(Math.max(screen.fontScale, 1), MAX_FONT_SCALE)
    const { nameWidth, columnWidth, beyond, cutWidth } = tableLayout(
        width,
        columns.length,
        scale,
    )
    // The two halves of a row are apart, so neither may take its height from its text.
    const rowStyle = [styles.row, { height: MIN_TARGET * scale }]

    const halfRows = (
        half: 'name' | 'figures',
        labelOf: (row: FigureRow) => string,
        contentOf: (row: FigureRow) => ReactNode,
    ): ReactElement[] =>
        rows.map((row, position) => {
            const style: StyleProp<ViewStyle> = [
                rowStyle,
                position % 2 === 0 && styles.stripe,
                row === total && styles.total,
            ]
            return onOpenRow ? (
                <Tappable
                    key={row.key}
                    label={labelOf(row)}
                    testID={`open-${half}-${grid.id}-${row.key}`}
                    onPress={() => onOpenRow(row)}
                    style={style}>
                    {contentOf(row)}
                </Tappable>
            ) : (
                <View
                    key={row.key}
                    accessible
                    role="group"
                    aria-label={labelOf(row)}
                    style={style}>
                    {contentOf(row)}
                </View>
            )
        })

    const names = halfRows(
        'name',
        row => row.name,
        row => (
            <Text
                {...oneLine}
                numberOfLines={2}
                testID={`name-${grid.id}-${row.key}`}
                style={[styles.name, row === total && styles.bold]}>
                {withNamesIsolated(row.name)}
            </Text>
        ),
    )

    const figures = halfRows(
        'figures',
        row => spokenRow(grid, row),
        row =>
            row.cells.map(({ text, detail, nil, testID }, at) => (
                <View key={at} style={styles.cell}>
                    <Text
                        {...oneLine}
                        testID={testID}
                        style={[
                            styles.figure,
                            {
                                fontSize: figureFontSize(
                                    text,
                                    columnWidth / scale,
                                ),
                            },
                            nil && styles.nil,
                        ]}>
                        {text}
                    </Text>
                    {detail !== undefined && (
                        <Text {...oneLine} style={styles.detail}>
                            {detail}
                        </Text>
                    )}
                </View>
            )),
    )

    const heads = columns.map(({ key, head, name }) => (
        <Tappable
            key={key}
            label={
                key === sortKey ? `Stop sorting by ${name}` : `Sort by ${name}`
            }
            testID={`sort-${grid.id}-${key}`}
            onPress={() => setSortKey(key === sortKey ? undefined : key)}
            style={[styles.cell, key === sortKey && styles.sorted]}>
            <Text {...oneLine} style={styles.head}>
                {head}
            </Text>
        </Tappable>
    ))

    return (
        <Column testID={`table-${grid.id}`}>
            <View style={styles.table} onLayout={onLayout}>
                <View style={[styles.names, { width: nameWidth }]}>
                    <View style={rowStyle}>
                        <Text
                            {...oneLine}
                            numberOfLines={2}
                            style={[styles.name, styles.head]}>
                            {grid.corner}
                        </Text>
                    </View>
                    {names}
                </View>
                <ScrollView
                    horizontal
                    persistentScrollbar
                    testID={`scroll-${grid.id}`}
                    scrollEventThrottle={50}
                    onScroll={({ nativeEvent }) =>
                        setIsAtEnd(
                            nativeEvent.contentOffset.x >
                                (beyond - 1) * columnWidth,
                        )
                    }
                    contentContainerStyle={[
                        styles.figures,
                        { width: Math.floor(columns.length * columnWidth) },
                    ]}>
                    <View style={rowStyle}>{heads}</View>
                    {figures}
                </ScrollView>
                {beyond > 0 && !isAtEnd && (
                    <View
                        testID={`more-${grid.id}`}
                        style={[styles.edge, { width: cutWidth }]}>
                        <View style={[rowStyle, styles.more]}>
                            <AppIcon
                                name="chevron-double-right"
                                color={colors.accent}
                            />
                        </View>
                    </View>
                )}
            </View>
            {grid.legend !== undefined && (
                <AppText variant="caption">{grid.legend}</AppText>
            )}
        </Column>
    )
}
