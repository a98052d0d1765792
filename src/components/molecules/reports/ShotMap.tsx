import { AppText } from '@handball/components/atoms/AppText'
import { CourtLines } from '@handball/components/atoms/CourtLines'
import { ReactElement } from 'react'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { shotMapLayout } from '@handball/layout/reports/shot-map-layout'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useMeasuredWidth } from '@handball/hooks/use-measured-width'
import { MapFigure, ShotMapFigures } from '@handball/types/reports/shot-map'
import { RADIUS, SPACE } from '@handball/theme/tokens'
import { StyleSheet, Text, View, useWindowDimensions } from 'react-native'

const MAX_WIDTH = 480
// Any stronger, and the figures lose their contrast.
const FULL_HEAT = 0.36

const useStyles = themedStyles(colors => ({
    map: {
        width: '100%',
        maxWidth: MAX_WIDTH,
        alignSelf: 'center',
        gap: SPACE.xs,
    },
    floor: {
        position: 'absolute',
        backgroundColor: colors.surface,
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineColor: colors.line,
    },
    plate: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.background,
        borderWidth: 1,
        borderColor: colors.line,
        borderRadius: RADIUS.sm,
    },
    heat: { ...StyleSheet.absoluteFill, backgroundColor: colors.accent },
    figure: { color: colors.text, lineHeight: 17, fontWeight: '700' },
    nil: { color: colors.mutedText, fontWeight: '400' },
    label: { color: colors.text, fontSize: 11, lineHeight: 13 },
    notes: { justifyContent: 'space-between', rowGap: 0 },
    sum: { color: colors.text, fontWeight: '700' },
}))

interface Props {
    figures: ShotMapFigures
    /** Each figure's test id is this, a hyphen and its origin or `total`. */
    testID: string
}

/** The half court with a figure in each zone. The busier a zone, the stronger its tint. */
export function ShotMap({ figures, testID }: Props): ReactElement {
    const styles = useStyles()
    const [width, onLayout] = useMeasuredWidth(
        Math.min(useWindowDimensions().width - 2 * SPACE.lg, MAX_WIDTH),
    )
    const { height, court, plates } = shotMapLayout(figures, width)
    const note = (
        name: string,
        { text }: MapFigure,
        id: string,
    ): ReactElement => (
        <AppText variant="caption">
            {name}{' '}
            <Text testID={`${testID}-${id}`} style={styles.sum}>
                {text}
            </Text>
        </AppText>
    )
    const { unknown } = figures.from
    return (
        <View
            accessible
            role="img"
            aria-label={figures.spoken}
            testID={testID}
            style={styles.map}
            onLayout={onLayout}>
            <View style={{ height }}>
                <View style={[styles.floor, court.floor]}>
                    <CourtLines court={court} />
                </View>
                {plates.map(({ zone, rect, label, text, fontSize, heat }) => (
                    <View key={zone} style={[styles.plate, rect]}>
                        {heat > 0 && (
                            <View
                                style={[
                                    styles.heat,
                                    { opacity: heat * FULL_HEAT },
                                ]}
                            />
                        )}
                        <Text
                            allowFontScaling={false}
                            testID={`${testID}-${zone}`}
                            style={[
                                styles.figure,
                                { fontSize },
                                heat === 0 && styles.nil,
                            ]}>
                            {text}
                        </Text>
                        <Text
                            allowFontScaling={false}
                            style={[styles.label, heat === 0 && styles.nil]}>
                            {label}
                        </Text>
                    </View>
                ))}
            </View>
            <WrapRow style={styles.notes}>
                {note(figures.legend, figures.total, 'total')}
                {note(unknown.name, unknown, 'unknown')}
            </WrapRow>
        </View>
    )
}
