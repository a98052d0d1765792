import { MatchReport } from '@handball/rules/reports/report'
import { frontPage } from './pdf-front-page'
import { markup } from './markup'
import { matchTitle } from '@handball/wording/reports/report-wording'
import { sectionMarkup } from './pdf-sections'
import { PDF_SECTIONS, PdfSection } from '@handball/types/match/match-log'
import { PDF_STYLE, PDF_WIDTH_PX } from './pdf-style'

/** The whole document. It runs no script and loads nothing: the chart is a data URI. */
export function pdfHtml(
    report: MatchReport,
    sections: readonly PdfSection[],
    chartUri?: string,
): string {
    const rest = PDF_SECTIONS.filter(section =>
        sections.includes(section),
    ).flatMap(section => sectionMarkup(section, report, chartUri))
    return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=${PDF_WIDTH_PX}">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${matchTitle(report)}</title>${PDF_STYLE}</head>
<body>${frontPage(report)}${rest.length > 0 ? markup`<section class="rest">${rest}</section>` : undefined}</body></html>`
        .source
}
