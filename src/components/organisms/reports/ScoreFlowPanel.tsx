import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { MatchReport } from '@handball/rules/reports/report'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { ScoreFlowChart } from '@handball/components/molecules/reports/ScoreFlowChart'
import { SideBySideFigures } from '@handball/components/molecules/reports/SideBySideFigures'
import { SideName } from '@handball/components/molecules/match/SideName'
import { peaksGrid } from '@handball/wording/reports/report-grids'
import { useIsTablet } from '@handball/hooks/use-is-tablet'
import { useMeasuredWidth } from '@handball/hooks/use-measured-width'
import {
    LEAD_NOTES,
    SECTION_NAMES,
} from '@handball/wording/reports/report-wording'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

const HEIGHT = { phone: 280, tablet: 440 }

const styles = StyleSheet.create({ chart: { overflow: 'hidden' } })

/** The chart between its legend's two lines, and the figures that it marks. */
export function ScoreFlowPanel({
    report,
}: {
    report: MatchReport
}): ReactElement {
    const [width, onLayout] = useMeasuredWidth(
        useWindowDimensions().width - 2 * SPACE.lg,
    )
    const height = useIsTablet() ? HEIGHT.tablet : HEIGHT.phone
    return (
        <Column>
            <AppText variant="heading">{SECTION_NAMES.chart}</AppText>
            <SideName side="home" variant="caption" suffix={LEAD_NOTES.home} />
            <View
                accessible
                role="img"
                aria-label="Chart of the goal difference over the match"
                testID="score-flow"
                style={styles.chart}
                onLayout={onLayout}>
                <ScoreFlowChart report={report} width={width} height={height} />
            </View>
            <SideName side="away" variant="caption" suffix={LEAD_NOTES.away} />
            <SideBySideFigures grid={peaksGrid(report)} />
        </Column>
    )
}
