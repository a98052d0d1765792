import { THEMES } from '@handball/theme/themes'
import { markup } from './markup'

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 }
export const PDF_WIDTH_PX = Math.round((PDF_PAGE.width * 96) / 72)

/** The PDF is printed on white, whatever the app's theme. */
export const PDF_THEME = THEMES.light

const { accent, background, line, mutedText, surface, text } = PDF_THEME.colors

// iOS may leave backgrounds out, so lines and borders carry all meaning. It may
// also cut a table's row at a page's end, so tables are kept on one page.
export const PDF_STYLE = markup`<style>
@page { size: A4; margin: ${PDF_PAGE.margin}pt; @bottom-center { content: counter(page) ' / ' counter(pages); color: ${mutedText}; font: 8.5pt system-ui, sans-serif } }
body { text-rendering: geometricPrecision; margin: 0; color: ${text}; font: 9.5pt/1.3 system-ui, sans-serif; font-variant-numeric: tabular-nums; overflow-wrap: break-word; -webkit-text-size-adjust: none }
h1, h2, h3, p { margin: 0 }
h1 { color: ${accent}; font-size: 20pt }
h2 { padding-top: 14pt; color: ${accent}; font-size: 13pt }
h3 { padding: 6pt 0 2pt; font-size: 10.5pt }
small, .note { color: ${mutedText}; font-size: 8.5pt; white-space: pre-line }
.note { padding: 3pt 0 }
.whole, tr { page-break-inside: avoid }
.rest { page-break-before: always }
.dot { display: inline-block; margin-right: 5pt; border: 4pt solid; border-radius: 50% }
table { --figures: 60%; width: 100%; margin-bottom: 4pt; border-collapse: collapse }
th, td { padding: 1.5pt 2.5pt; border-bottom: 0.5pt solid ${line}; font-weight: 400; text-align: center; white-space: nowrap }
th:first-child { padding-left: 0; text-align: left; white-space: normal; word-break: break-word }
thead th { border-bottom: 1pt solid ${accent}; color: ${accent}; font-weight: 700 }
thead th + th { width: calc(var(--figures) / var(--columns)) }
.total > * { border-top: 1pt solid ${accent}; font-weight: 700 }
.front h2 { padding-top: 10pt }
.score { margin-top: 10pt; padding: 4pt 0 8pt; border: 1.5pt solid ${accent}; text-align: center }
.score table { margin: 0; table-layout: fixed }
.score td { padding: 0 6pt; border: 0; font-size: 14pt; font-weight: 700; white-space: normal }
.score td:nth-child(2) { width: 24% }
.score small span { white-space: nowrap }
.score b { color: ${accent}; font-size: 32pt; white-space: nowrap }
.score h3 { padding-top: 0; font-size: 12pt }
.score small { font-size: 11pt }
.half { display: inline-block; width: 48%; vertical-align: top }
.half table { --figures: 48%; font-size: 9pt; line-height: 1.15 }
.half + .half { margin-left: 3.9% }
img, svg { display: block; width: 100% }
.log { padding: 1.5pt 0 1.5pt 84pt; border-bottom: 0.5pt solid ${line}; font-size: 9pt; text-indent: -84pt; page-break-inside: avoid }
.log span { display: inline-block; width: 42pt; text-indent: 0 }
.goal { font-weight: 700 }
@media screen {
  html { background: ${surface} }
  section { min-height: ${PDF_PAGE.height - 2 * PDF_PAGE.margin}pt; padding: ${PDF_PAGE.margin}pt; background: ${background} }
  .rest { margin-top: 14pt }
}
</style>`
