import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { FigureTable } from '@handball/components/molecules/reports/FigureTable'
import { MatchReport } from '@handball/rules/reports/report'
import { SIDES } from '@handball/types/match/match'
import { ScoreFlowChart } from '@handball/components/molecules/reports/ScoreFlowChart'
import { SideName } from '@handball/components/molecules/match/SideName'
import {
    LEAD_NOTES,
    SECTION_NAMES,
} from '@handball/wording/reports/report-wording'
import { ReactElement, memo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import {
    keepersGrid,
    originsGrid,
    peaksGrid,
    playersGrid,
    teamsGrid,
} from '@handball/wording/reports/report-grids'

const CHART_HEIGHT = 250
// Until it is measured: what fits the narrowest phone.
const FIRST_WIDTH = 288

const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT } })

interface Props {
    report: MatchReport
}

function ScoreFlow({ report }: Props): ReactElement {
    const [width, setWidth] = useState(FIRST_WIDTH)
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
                // A covered screen measures 0 in a browser.
                onLayout={({ nativeEvent }) =>
                    setWidth(nativeEvent.layout.width || width)
                }>
                <ScoreFlowChart
                    report={report}
                    width={width}
                    height={CHART_HEIGHT}
                />
            </View>
            <SideName side="away" variant="caption" suffix={LEAD_NOTES.away} />
            <FigureTable grid={peaksGrid(report)} />
        </Column>
    )
}

export const SummaryFigures = memo(({ report }: Props): ReactElement => (
    <>
        <ScoreFlow report={report} />
        <Column>
            <AppText variant="heading">Team totals</AppText>
            <FigureTable grid={teamsGrid(report)} />
        </Column>
        <AppText variant="heading">{SECTION_NAMES.players}</AppText>
        {SIDES.map(side => (
            <View key={side}>
                <SideName side={side} variant="strong" />
                <FigureTable grid={playersGrid(report, side)} />
            </View>
        ))}
        <AppText variant="heading">{SECTION_NAMES.keepers}</AppText>
        {SIDES.map(side => (
            <View key={side}>
                <SideName side={side} variant="strong" />
                <FigureTable grid={keepersGrid(report, side)} />
                <FigureTable grid={originsGrid(report, side)} />
            </View>
        ))}
    </>
))
