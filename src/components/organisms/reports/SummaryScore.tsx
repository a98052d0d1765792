import { AppText } from '@handball/components/atoms/AppText'
import { MatchReport } from '@handball/rules/reports/report'
import { SIDES } from '@handball/types/match/match'
import { SideName } from '@handball/components/molecules/match/SideName'
import { View } from 'react-native'
import { themedStyles } from '@handball/hooks/use-app-theme'
import { FONT_SIZE, RADIUS, SPACE } from '@handball/theme/tokens'
import { ReactElement, useState } from 'react'
import {
    firstHalfName,
    occasionText,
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
    half: { textAlign: 'right' },
}))

export function SummaryScore({
    report,
}: {
    report: MatchReport
}): ReactElement {
    const styles = useStyles()
    const [openedAt] = useState(Date.now)
    const { match, score, firstHalf } = report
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
            <AppText style={styles.half}>
                {firstHalfName(match)}{' '}
                <AppText variant="strong" testID="halftime-home">
                    {firstHalf.home}
                </AppText>
                –
                <AppText variant="strong" testID="halftime-away">
                    {firstHalf.away}
                </AppText>
            </AppText>
        </View>
    )
}
