import { AppText } from '@handball/components/atoms/AppText'
import { CsvSeparatorChoice } from '@handball/components/organisms/reports/CsvSeparatorChoice'
import { ExportBar } from '@handball/components/organisms/reports/ExportBar'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { RouteProps } from '@handball/types/routes'
import { ScreenFrame } from '@handball/components/molecules/ScreenFrame'
import { StyleSheet } from 'react-native'
import { SummaryFigures } from '@handball/components/organisms/reports/SummaryFigures'
import { SummaryScore } from '@handball/components/organisms/reports/SummaryScore'
import { WrapRow } from '@handball/components/atoms/Stacks'
import { resumeMatch } from '@handball/store/tagging/run-clock'
import { selectIsPro } from '@handball/store/selectors'
import { useDeleteMatch } from '@handball/hooks/match/use-delete-match'
import { useMatchReport } from '@handball/hooks/reports/use-match-report'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: 150 } })

export function SummaryScreen({
    navigation,
    route,
}: RouteProps<'Summary'>): ReactElement {
    const { matchId } = route.params
    const dispatch = useStoreDispatch()
    const isPro = useStoreValue(selectIsPro)
    const deleteMatch = useDeleteMatch(matchId)
    const report = useMatchReport()
    const { isSample, status } = report.match
    function openVideo(): void {
        if (isPro) {
            navigation.navigate('Video', { matchId })
        } else {
            navigation.navigate('Paywall', {
                lockedId: matchId,
                screen: 'Video',
            })
        }
    }
    async function reopen(): Promise<void> {
        if (await dispatch(resumeMatch(matchId))) {
            navigation.replace('Tagging', { matchId })
        }
    }
    return (
        <ScreenFrame
            title="Summary"
            testID="summary"
            footer={<ExportBar report={report} />}>
            <SummaryScore report={report} />
            <WrapRow>
                <PillButton
                    label={isSample ? 'All actions' : 'Edit actions'}
                    testID="open-editor"
                    style={styles.button}
                    onPress={() =>
                        navigation.navigate('ActionEditor', { matchId })
                    }
                />
                <PillButton
                    label={isPro ? 'Video' : 'Video (Pro)'}
                    testID="open-video"
                    style={styles.button}
                    onPress={openVideo}
                />
            </WrapRow>
            {report.actions.length === 0 && (
                <AppText testID="summary-empty">
                    Nothing is logged yet. Tag the match, or add actions under
                    Edit actions.
                </AppText>
            )}
            <SummaryFigures report={report} />
            <CsvSeparatorChoice />
            {status === 'finished' && !isSample && (
                <WrapRow>
                    <PillButton
                        label="Reopen match"
                        testID="summary-reopen"
                        style={styles.button}
                        onPress={reopen}
                    />
                    <PillButton
                        danger
                        label="Delete match"
                        testID="summary-delete"
                        style={styles.button}
                        onPress={deleteMatch}
                    />
                </WrapRow>
            )}
        </ScreenFrame>
    )
}
