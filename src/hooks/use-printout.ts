import { MatchReport } from '@handball/rules/report'
import { PdfSection } from '@handball/types/record'
import { Printout } from '@handball/services/pdf/contracts'
import type { View } from 'react-native'
import { captureChart } from '@handball/services/pdf/capture-chart'
import { causeText } from '@handball/utils/text'
import { errorShown } from '@handball/store/notice-state'
import { makePrintout } from '@handball/services/pdf/printout'
import { matchSheetHtml } from '@handball/services/pdf/match-sheet'
import { matchTitle } from '@handball/rules/report-wording'
import { useStoreDispatch } from './use-store'
import { useEffect, useState } from 'react'

interface Outcome {
    printout?: Printout
    failed?: boolean
}

/** The PDF of exactly these sections; while it is being made, no outcome. */
export function usePrintout(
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
            const html = matchSheetHtml(
                report,
                sections,
                chart && (await captureChart(chart)),
            )
            return makePrintout({ title: matchTitle(report), html })
        })()
        making.then(
            printout => wanted && setOutcome({ printout }),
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
                printout => printout.discard(),
                () => undefined,
            )
        }
    }, [dispatch, report, sections, chart, attempt])

    return { ...outcome, retry: () => setAttempt(attempt + 1) }
}
