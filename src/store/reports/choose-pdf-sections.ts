import { commit } from '@handball/store/commit'
import { Operation, StoreState } from '@handball/store/types'
import { PDF_SECTIONS, PdfSection } from '@handball/types/match/match-log'
import { selectMatchLog, selectSettings } from '@handball/store/selectors'

const NO_SECTIONS: PdfSection[] = []

export const selectPdfSections = (
    state: StoreState,
    matchId: string,
): PdfSection[] =>
    selectMatchLog(state, matchId).pdfSections ??
    selectSettings(state).pdfSections ??
    NO_SECTIONS

/** Not through `changeMatch`: the sample match remembers its sections too. */
export const togglePdfSection =
    (matchId: string, section: PdfSection): Operation<Promise<boolean>> =>
    (dispatch, getState) => {
        const matchLog = selectMatchLog(getState(), matchId)
        const chosen = selectPdfSections(getState(), matchId)
        const pdfSections = PDF_SECTIONS.filter(
            one => chosen.includes(one) !== (one === section),
        )
        return dispatch(
            commit(
                {
                    matchLogs: { [matchId]: { ...matchLog, pdfSections } },
                    settings: { ...selectSettings(getState()), pdfSections },
                },
                'the PDF sections',
            ),
        )
    }
