import { AppText } from '@handball/components/atoms/AppText'
import { Column } from '@handball/components/atoms/Stacks'
import { Panes } from '@handball/components/molecules/reports/Panes'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { ReportFrame } from '@handball/components/organisms/reports/ReportFrame'
import { RouteProps } from '@handball/types/routes'
import { SPACE } from '@handball/theme/tokens'
import { SideBySideFigures } from '@handball/components/molecules/reports/SideBySideFigures'
import { SideBySidePlayers } from '@handball/components/molecules/reports/SideBySidePlayers'
import { SideBySideTeams } from '@handball/components/molecules/reports/SideBySideTeams'
import { StyleSheet } from 'react-native'
import { TeamShotMaps } from '@handball/components/organisms/reports/TeamShotMaps'
import { glanceGrid } from '@handball/wording/reports/report-grids'
import { useIsTablet } from '@handball/hooks/use-is-tablet'
import { useMatchReport } from '@handball/hooks/reports/use-match-report'
import { useSecondTapGuard } from '@handball/hooks/use-second-tap-guard'
import {
    keeperLists,
    scorerLists,
    suspensionLists,
} from '@handball/wording/reports/leaders'
import { scoreText, shootOutText } from '@handball/wording/match/match-wording'

const PANE_WIDTH = 288

const styles = StyleSheet.create({
    figures: { gap: SPACE.md },
    centred: { textAlign: 'center' },
})

/** What a coach wants in a time-out or at half-time, on one screen. */
export function GlanceScreen({
    navigation,
}: RouteProps<'Glance'>): ReactElement {
    // The back arrow appears where the home team's score was touched.
    useSecondTapGuard()
    const report = useMatchReport()
    const isTablet = useIsTablet()
    const decision = report.shootOutScore && shootOutText(report.shootOutScore)
    return (
        <ReportFrame
            title="At a glance"
            testID="glance"
            buttons={
                <PillButton
                    filled
                    label="Back to the match"
                    testID="glance-close"
                    onPress={() => navigation.goBack()}
                />
            }>
            <Panes paneWidth={PANE_WIDTH}>
                <Column style={styles.figures}>
                    <SideBySideTeams>
                        <AppText variant="title" testID="glance-score">
                            {scoreText(report.score)}
                        </AppText>
                    </SideBySideTeams>
                    {decision !== undefined && (
                        <AppText variant="strong" style={styles.centred}>
                            {decision}
                        </AppText>
                    )}
                    <SideBySideFigures grid={glanceGrid(report)} />
                    <SideBySidePlayers lists={scorerLists(report)} />
                    <SideBySidePlayers lists={keeperLists(report)} />
                    <SideBySidePlayers lists={suspensionLists(report)} />
                </Column>
                <TeamShotMaps report={report} oneAtATime={!isTablet} />
            </Panes>
        </ReportFrame>
    )
}
