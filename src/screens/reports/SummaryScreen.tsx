import { AppIconButton } from '@handball/components/atoms/AppIconButton'
import { ExportBar } from '@handball/components/organisms/reports/ExportBar'
import { FigureTabs } from '@handball/components/organisms/reports/FigureTabs'
import { ReportFrame } from '@handball/components/organisms/reports/ReportFrame'
import { ResultTab } from '@handball/components/organisms/reports/ResultTab'
import { RouteProps } from '@handball/types/routes'
import { TabStrip } from '@handball/components/molecules/TabStrip'
import { useMatchReport } from '@handball/hooks/reports/use-match-report'
import { ReactElement, useState } from 'react'

const TABS = {
    result: 'Result',
    teams: 'Teams',
    players: 'Players',
    keepers: 'Keepers',
}

export function SummaryScreen({
    navigation,
    route,
}: RouteProps<'Summary'>): ReactElement {
    const report = useMatchReport()
    const [tab, setTab] = useState<keyof typeof TABS>('result')
    const [scope, setScope] = useState<string>()
    return (
        <ReportFrame
            title="Summary"
            testID="summary"
            page={tab}
            tools={
                <AppIconButton
                    icon="view-dashboard-outline"
                    label="At a glance"
                    testID="summary-glance"
                    onPress={() => navigation.navigate('Glance', route.params)}
                />
            }
            tabs={<TabStrip titles={TABS} value={tab} onChange={setTab} />}
            buttons={<ExportBar report={report} />}>
            {tab === 'result' ? (
                <ResultTab report={report} />
            ) : (
                <FigureTabs
                    report={report}
                    tab={tab}
                    scope={scope}
                    onScope={setScope}
                />
            )}
        </ReportFrame>
    )
}
