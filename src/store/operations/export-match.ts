import { MatchReport } from '@handball/rules/report'
import { Operation } from '@handball/store/types'
import { causeText } from '@handball/utils/text'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { matchCsv } from '@handball/rules/match-csv'
import { matchTitle } from '@handball/rules/report-wording'
import { shareTextFile } from '@handball/services/device/share'
import { PDF_SECTIONS, PdfSection } from '@handball/types/record'
import { selectRecord, selectSettings } from '@handball/store/selectors'

export const shareCsv =
    (report: MatchReport): Operation<Promise<void>> =>
    async (dispatch, getState) => {
        try {
            await shareTextFile({
                name: `${matchTitle(report)}.csv`,
                mimeType: 'text/csv',
                text: matchCsv(report, selectSettings(getState()).csvSeparator),
            })
        } catch (error) {
            dispatch(errorShown(`The CSV was not shared (${causeText(error)})`))
        }
    }

/** Not through `changeMatch`: the sample match remembers its sections too. */
export const togglePdfSection =
    (matchId: string, section: PdfSection): Operation<Promise<boolean>> =>
    (dispatch, getState) => {
        const record = selectRecord(getState(), matchId)
        const chosen = record.pdfSections ?? []
        const pdfSections = PDF_SECTIONS.filter(
            one => chosen.includes(one) !== (one === section),
        )
        return dispatch(
            commit(
                { records: { [matchId]: { ...record, pdfSections } } },
                'the PDF sections',
            ),
        )
    }
