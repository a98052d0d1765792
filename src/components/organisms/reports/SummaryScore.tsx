import { AppText } from '@handball/components/atoms/AppText'
import { MatchReport } from '@handball/rules/reports/report'
import { SIDES } from '@handball/types/match/match'
import { SideName } from '@handball/components/molecules/match/SideName'
import { View } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { FONT_SIZE, RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, useState } from 'react'
import {
    decisionText,
    occasionText,
    resultLines,
} from '@handball/wording/reports/report-wording'

const useStyles = themedStyles(colors => ({
    panel: {
        padding: SPACE.md,
        gap: SPACE.xs,
        backgroundColor: colors.surface,
        borderWidth: 1,
        borderColor: colors.accent,
        borderRadius: RADIUS.md,
    },
    score: { color: colors.accent, fontSize: FONT_SIZE.title + 6 },
    decision: { textAlign: 'right' },
    breaks: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'flex-end',
        columnGap: SPACE.lg,
    },
}))

export function SummaryScore({
    report,
}: {
    report: MatchReport
}): ReactElement {
    const styles = useStyles()
    const [openedAt] = useState(Date.now)
    const { match, score } = report
    const decision = decisionText(report)
    return (
        <View style={styles.panel}>
            <AppText variant="caption">
                {occasionText(match, openedAt)}
                {match.isSample && ' · Sample, read-only'}
            </AppText>
            {SIDES.map(side => (
                <SideName key={side} side={side} variant="lead">
                    <AppText
                        variant="lead"
                        testID={`score-${side}`}
                        style={styles.score}>
                        {score[side]}
                    </AppText>
                </SideName>
            ))}
            {decision !== undefined && (
                <AppText
                    variant="strong"
                    testID="result"
                    style={styles.decision}>
                    {decision}
                </AppText>
            )}
            <View style={styles.breaks}>
                {resultLines(report).map(line => (
                    <AppText key={line.key}>
                        {line.name}{' '}
                        <AppText variant="strong" testID={`${line.key}-home`}>
                            {line.score.home}
                        </AppText>
                        –
                        <AppText variant="strong" testID={`${line.key}-away`}>
                            {line.score.away}
                        </AppText>
                    </AppText>
                ))}
            </View>
        </View>
    )
}
