import { MatchReport } from '@handball/rules/reports/report'
import { PdfFile } from '@handball/services/reports/contracts'
import { PdfSection } from '@handball/types/match/match-log'
import type { View } from 'react-native'
import { captureChart } from '@handball/services/reports/capture-chart'
import { causeText } from '@handball/utils/text'
import { errorShown } from '@handball/store/notice-state'
import { makePdf } from '@handball/services/reports/make-pdf'
import { matchTitle } from '@handball/wording/reports/report-wording'
import { pdfHtml } from '@handball/services/reports/pdf-html'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useEffect, useState } from 'react'

interface Outcome {
    pdf?: PdfFile
    failed?: boolean
}

/** The PDF of exactly these sections; while it is being made, no outcome. */
export function usePdf(
    report: MatchReport,
    sections: PdfSection[],
    chartHolder: View | null,
): Outcome & { retry: () => void } {
    const dispatch = useStoreDispatch()
    const [outcome, setOutcome] = useState<Outcome>({})
    const [attempt, setAttempt] = useState(0)
    const chart = sections.includes('chart') ? chartHolder : undefined

    useEffect(() => {
        if (chart === null) {
            return undefined
        }
        let wanted = true
        const making = (async () => {
            const html = pdfHtml(
                report,
                sections,
                chart && (await captureChart(chart)),
            )
            return makePdf({ title: matchTitle(report), html })
        })()
        making.then(
            pdf => wanted && setOutcome({ pdf }),
            error => {
                if (wanted) {
                    setOutcome({ failed: true })
                    dispatch(
                        errorShown(
                            `The PDF was not made (${causeText(error)})`,
                        ),
                    )
                }
            },
        )
        return () => {
            wanted = false
            setOutcome({})
            making.then(
                pdf => pdf.discard(),
                () => undefined,
            )
        }
    }, [dispatch, report, sections, chart, attempt])

    return { ...outcome, retry: () => setAttempt(attempt + 1) }
}
