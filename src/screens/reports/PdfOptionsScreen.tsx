import { ActivityIndicator } from 'react-native-paper'
import { AppText } from '@handball/components/atoms/AppText'
import { Explanation } from '@handball/components/molecules/Explanation'
import { OptionChip } from '@handball/components/atoms/OptionChip'
import { PDF_SECTIONS } from '@handball/types/match/match-log'
import { PdfChart } from '@handball/components/molecules/reports/PdfChart'
import { PdfPreview } from '@handball/components/molecules/reports/PdfPreview'
import { PillButton } from '@handball/components/atoms/PillButton'
import { RouteProps } from '@handball/types/routes'
import { SECTION_NAMES } from '@handball/wording/reports/report-wording'
import { SHARE_PDF_LABEL } from '@handball/services/reports/make-pdf'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { View } from 'react-native'
import { causeText } from '@handball/utils/text'
import { errorShown } from '@handball/store/notice-state'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { useMatchReport } from '@handball/hooks/reports/use-match-report'
import { usePdf } from '@handball/hooks/reports/use-pdf'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { ReactElement, useState } from 'react'
import {
    selectPdfSections,
    togglePdfSection,
} from '@handball/store/reports/choose-pdf-sections'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const useStyles = themedStyles(colors => ({
    preview: {
        flexGrow: 1,
        minHeight: 260,
        justifyContent: 'center',
        borderWidth: 1,
        borderColor: colors.line,
    },
}))

export function PdfOptionsScreen({
    route,
}: RouteProps<'PdfOptions'>): ReactElement {
    const styles = useStyles()
    const dispatch = useStoreDispatch()
    const report = useMatchReport()
    const { matchId } = route.params
    const sections = useStoreValue(state => selectPdfSections(state, matchId))
    const [chartHolder, setChartHolder] = useState<View | null>(null)
    const [sharing, setSharing] = useState(false)
    const { pdf, failed, retry } = usePdf(report, sections, chartHolder)
    const complainOf = (what: string) => (error: unknown) =>
        dispatch(errorShown(`${what} (${causeText(error)})`))
    async function share(): Promise<void> {
        setSharing(true)
        await pdf?.share().catch(complainOf('The PDF was not shared'))
        setSharing(false)
    }
    return (
        <ScreenFrame
            title="Export PDF"
            testID="pdf-options"
            footer={
                <PillButton
                    filled
                    icon="export-variant"
                    label={SHARE_PDF_LABEL}
                    testID="pdf-share"
                    disabled={!pdf}
                    busy={sharing}
                    onPress={share}
                />
            }>
            <Column>
                <AppText>
                    Page one has the score, top scorers, goalkeepers and team
                    totals. Add every section for the complete match sheet.
                </AppText>
                <WrapRow role="group" aria-label="Sections">
                    {PDF_SECTIONS.map(section => (
                        <OptionChip
                            key={section}
                            role="checkbox"
                            text={SECTION_NAMES[section]}
                            chosen={sections.includes(section)}
                            testID={`pdf-section-${section}`}
                            onPress={() =>
                                dispatch(togglePdfSection(matchId, section))
                            }
                        />
                    ))}
                </WrapRow>
            </Column>
            <View style={styles.preview} testID="pdf-preview">
                {pdf && (
                    <PdfPreview
                        pdf={pdf}
                        onError={complainOf('The preview cannot be shown')}
                    />
                )}
                {failed && (
                    <Explanation
                        icon="alert-circle-outline"
                        title="No PDF"
                        message="Try again, or leave a section out.">
                        <PillButton
                            label="Try again"
                            testID="pdf-retry"
                            onPress={retry}
                        />
                    </Explanation>
                )}
                {!pdf && !failed && (
                    <ActivityIndicator accessibilityLabel="Making the PDF" />
                )}
            </View>
            <PdfChart report={report} onReady={setChartHolder} />
        </ScreenFrame>
    )
}
