import { MatchReport } from '@handball/rules/reports/report'
import { actionText } from '@handball/wording/match/match-wording'
import { bySide } from '@handball/rules/match/sides'
import { clockText } from '@handball/utils/clock-text'
import { fitted } from './fitted'
import { teamPaints } from '@handball/theme/team-paint'
import { BySide, SIDES } from '@handball/types/match/match'
import { FigureGrid, FigureRow } from '@handball/types/reports/figure-grid'
import {
    LEAD_NOTES,
    SECTION_NAMES,
    matchTitle,
    occasionText,
    resultLines,
} from '@handball/wording/reports/report-wording'
import { Markup, markup } from './markup'
import { PDF_SECTIONS, PdfSection } from '@handball/types/match/match-log'
import { PDF_STYLE, PDF_THEME, PDF_WIDTH_PX } from './pdf-style'
import {
    keepersGrid,
    originsGrid,
    peaksGrid,
    playersGrid,
    scorersGrid,
    teamsGrid,
} from '@handball/wording/reports/report-grids'

interface Sheet {
    report: MatchReport
    /** Each team's name after its colour. */
    names: BySide<Markup>
    chartUri?: string
}

const scoreText = ({ home, away }: BySide<number>): string => `${home}–${away}`

const row = ({ name, cells }: FigureRow, className = ''): Markup =>
    markup`<tr class="${className}"><th>${fitted(name, 15)}</th>${cells.map(
        ({ text, detail }) =>
            markup`<td>${text}${detail && markup` <small>(${detail})</small>`}</td>`,
    )}</tr>`

const table = ({ corner, columns, rows, total, legend }: FigureGrid): Markup =>
    markup`<table style="--columns: ${columns.length}"><thead><tr><th>${corner}</th>${columns.map(({ head }) => markup`<th>${head}</th>`)}</tr></thead>
<tbody>${rows.map(one => row(one))}${total && row(total, 'total')}</tbody></table>
${legend && markup`<p class="note">${legend}</p>`}`

/** Each team's name after its colour, for lines of `roomEm`. */
function teamNames({ lineUps }: MatchReport, roomEm: number): BySide<Markup> {
    const paints = teamPaints(
        bySide(side => lineUps[side].team.color),
        PDF_THEME,
    )
    return bySide(
        side =>
            markup`<span class="dot" style="color: ${paints[side].mark}"></span><bdi>${fitted(lineUps[side].team.name, roomEm)}</bdi>`,
    )
}

const heading = (section: PdfSection): Markup =>
    markup`<h2>${SECTION_NAMES[section]}</h2>`

/** Not cut by a page's end. A heading goes inside, so that it stays with its text. */
const whole = (...parts: (Markup | Markup[] | undefined)[]): Markup =>
    markup`<div class="whole">${parts.map(part => markup`${part}`)}</div>`

function frontPage({ report, names }: Sheet): Markup {
    const large = teamNames(report, 12)
    const scorers = SIDES.map(side => {
        const grid = scorersGrid(report, side)
        return markup`<div class="half"><h3>${names[side]}</h3>${
            grid.rows.length > 0
                ? table(grid)
                : markup`<p class="note">No goals by a known player.</p>`
        }</div>`
    })
    return markup`<section class="front"><h1>Match sheet</h1><p>${occasionText(report.match, Date.now())}</p>
<table class="score"><tr><td>${large.home}</td>
<td><b>${scoreText(report.score)}</b><small>${resultLines(report)
        .map(({ name, score }) => `${name} ${scoreText(score)}`)
        .join(' · ')}</small></td>
<td>${large.away}</td></tr></table>
<h2>Top scorers</h2>${scorers}
<h2>Team totals</h2>${table(teamsGrid(report))}</section>`
}

const players = ({ report, names }: Sheet): Markup[] =>
    SIDES.map(side =>
        whole(
            side === 'home' ? heading('players') : undefined,
            markup`<h3>${names[side]}</h3>`,
            table(playersGrid(report, side)),
        ),
    )

const keepers = ({ report, names }: Sheet): Markup[] =>
    SIDES.map(side =>
        whole(
            side === 'home' ? heading('keepers') : undefined,
            markup`<h3>${names[side]}</h3>`,
            table(keepersGrid(report, side)),
            table(originsGrid(report, side)),
        ),
    )

const chart = ({ report, names, chartUri }: Sheet): Markup[] => [
    whole(
        heading('chart'),
        markup`<p class="note">${names.home}${LEAD_NOTES.home}</p>
<img src="${chartUri}" alt="${SECTION_NAMES.chart}">
<p class="note">${names.away}${LEAD_NOTES.away}</p>`,
        table(peaksGrid(report)),
    ),
]

const HALVES: [number, string][] = [
    [1, 'First half'],
    [2, 'Second half'],
]

function log({ report }: Sheet): Markup[] {
    const { match, lineUps, actions, flow } = report
    const scores = new Map(
        flow.changes.map(step => [step.actionId, scoreText(step.score)]),
    )
    return HALVES.flatMap(([period, name]) => {
        const [first = markup`<p class="note">No actions.</p>`, ...others] =
            actions
                .filter(action => action.period === period)
                .map(action => {
                    const score = scores.get(action.id)
                    return markup`<p class="log ${score && 'goal'}"><span>${clockText(action.clockSec)}</span><span>${score}</span>${actionText(match, lineUps, action)}</p>`
                })
        return [
            whole(
                period === 1 ? heading('log') : undefined,
                markup`<h3>${name}</h3>`,
                first,
            ),
            ...others,
        ]
    })
}

const SECTIONS: Record<PdfSection, (sheet: Sheet) => Markup[]> = {
    players,
    keepers,
    chart,
    log,
}

/** The whole document. It runs no script and loads nothing: the chart is a data URI. */
export function pdfHtml(
    report: MatchReport,
    sections: readonly PdfSection[],
    chartUri?: string,
): string {
    const names = teamNames(report, 22)
    const sheet = { report, names, chartUri }
    const rest = PDF_SECTIONS.filter(section =>
        sections.includes(section),
    ).flatMap(section => SECTIONS[section](sheet))
    return markup`<!doctype html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=${PDF_WIDTH_PX}">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${matchTitle(report)}</title>${PDF_STYLE}</head>
<body>${frontPage(sheet)}${rest.length > 0 ? markup`<section class="rest">${rest}</section>` : undefined}</body></html>`
        .source
}
