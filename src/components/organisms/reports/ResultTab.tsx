import { AppText } from '@handball/components/atoms/AppText'
import { CsvSeparatorChoice } from './CsvSeparatorChoice'
import { Match } from '@handball/types/match/match'
import { MatchReport } from '@handball/rules/reports/report'
import { PillButton } from '@handball/components/atoms/PillButton'
import { ReactElement } from 'react'
import { SPACE } from '@handball/theme/tokens'
import { ScoreFlowPanel } from './ScoreFlowPanel'
import { SideBySidePlayers } from '@handball/components/molecules/reports/SideBySidePlayers'
import { SideBySideTeams } from '@handball/components/molecules/reports/SideBySideTeams'
import { SummaryScore } from './SummaryScore'
import { resumeMatch } from '@handball/store/tagging/run-clock'
import { selectIsPro } from '@handball/store/selectors'
import { useDeleteMatch } from '@handball/hooks/match/use-delete-match'
import { useNavigator } from '@handball/hooks/use-navigator'
import { Column, WrapRow } from '@handball/components/atoms/Stacks'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import { keeperLists, scorerLists } from '@handball/wording/reports/leaders'
import { useStoreDispatch, useStoreValue } from '@handball/hooks/use-store'

const TWO_COLUMNS = 700

const styles = StyleSheet.create({
    button: { flexGrow: 1 },
    columns: { flexDirection: 'row', gap: SPACE.xl },
    narrow: { flex: 2, minWidth: 330, gap: SPACE.lg },
    wide: { flex: 3, gap: SPACE.lg },
})

function ReviewButtons({ match }: { match: Match }): ReactElement {
    const navigator = useNavigator()
    const isPro = useStoreValue(selectIsPro)
    const matchId = match.id
    return (
        <WrapRow>
            <PillButton
                label={match.isSample ? 'All actions' : 'Edit actions'}
                testID="open-editor"
                style={styles.button}
                onPress={() => navigator.navigate('ActionEditor', { matchId })}
            />
            <PillButton
                label={isPro ? 'Video' : 'Video (Pro)'}
                testID="open-video"
                style={styles.button}
                onPress={() =>
                    isPro
                        ? navigator.navigate('Video', { matchId })
                        : navigator.navigate('Paywall', {
                              lockedId: matchId,
                              screen: 'Video',
                          })
                }
            />
        </WrapRow>
    )
}

function FinishedButtons({ matchId }: { matchId: string }): ReactElement {
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    const deleteMatch = useDeleteMatch(matchId)
    async function reopen(): Promise<void> {
        if (await dispatch(resumeMatch(matchId))) {
            navigator.replace('Tagging', { matchId })
        }
    }
    return (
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
    )
}

export function ResultTab({ report }: { report: MatchReport }): ReactElement {
    const { match, actions } = report
    const navigator = useNavigator()
    const { width, height } = useWindowDimensions()
    const isWide = width >= Math.max(height, TWO_COLUMNS)
    const chart = <ScoreFlowPanel report={report} />
    const main = (
        <>
            <SummaryScore report={report} />
            <ReviewButtons match={match} />
            {actions.length === 0 && (
                <AppText testID="summary-empty">
                    Nothing is logged yet. Tag the match, or add actions under
                    Edit actions.
                </AppText>
            )}
            {!isWide && chart}
            <Column>
                <SideBySideTeams />
                <SideBySidePlayers lists={scorerLists(report)} />
                <SideBySidePlayers lists={keeperLists(report)} />
            </Column>
            <CsvSeparatorChoice />
            {!match.isSample && (
                <PillButton
                    label="Match details"
                    testID="open-details"
                    onPress={() =>
                        navigator.navigate('MatchDetails', {
                            matchId: match.id,
                        })
                    }
                />
            )}
            {match.status === 'finished' && !match.isSample && (
                <FinishedButtons matchId={match.id} />
            )}
        </>
    )
    return isWide ? (
        <View style={styles.columns}>
            <View style={styles.narrow}>{main}</View>
            <View style={styles.wide}>{chart}</View>
        </View>
    ) : (
        main
    )
}
