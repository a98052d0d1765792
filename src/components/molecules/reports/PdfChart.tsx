import { AppThemeContext } from '@handball/hooks/use-app-theme'
import { MatchReport } from '@handball/rules/reports/report'
import { PDF_THEME } from '@handball/services/reports/pdf-style'
import { ScoreFlowChart } from './ScoreFlowChart'
import { ReactElement, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

const SIZE = { width: 680, height: 290 }

const styles = StyleSheet.create({
    // Far enough out to clear a tablet's screen, wherever its parent lies.
    offScreen: {
        ...SIZE,
        position: 'absolute',
        left: -5 * SIZE.width,
        top: 0,
        backgroundColor: PDF_THEME.colors.background,
    },
})

interface Props {
    report: MatchReport
    /** The view can be captured from now on. */
    onReady: (holder: View | null) => void
}

/** The chart at the size and in the colours of the PDF, drawn where nobody sees it. */
export function PdfChart({ report, onReady }: Props): ReactElement {
    const holder = useRef<View>(null)
    return (
        <View
            ref={holder}
            aria-hidden
            collapsable={false}
            testID="paper-chart"
            style={styles.offScreen}
            onLayout={() => onReady(holder.current)}>
            <AppThemeContext value={PDF_THEME}>
                <ScoreFlowChart report={report} {...SIZE} />
            </AppThemeContext>
        </View>
    )
}
