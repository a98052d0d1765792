import { MatchReport } from '@handball/rules/reports/report'
import { PDF_THEME } from './pdf-style'
import { bySide } from '@handball/rules/match/sides'
import { fitted } from './fitted'
import { teamPaints } from '@handball/theme/team-paint'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { FigureGrid, FigureRow } from '@handball/types/reports/figure-grid'
import { Markup, markup } from './markup'
import { SIDES, Side } from '@handball/types/match/match'

/** The room for a name in each place, in em of its own type. */
export const NAME_ROOM = { score: 12, row: 15, heading: 22 }

export const noteMarkup = (text: string): Markup =>
    markup`<p class="note">${withNamesIsolated(text)}</p>`

const row = ({ name, cells }: FigureRow, className = ''): Markup =>
    markup`<tr class="${className}"><th>${fitted(withNamesIsolated(name), NAME_ROOM.row)}</th>${cells.map(
        ({ text, detail }) =>
            markup`<td>${text}${detail && markup`<small> (${detail})</small>`}</td>`,
    )}</tr>`

export const tableMarkup = ({
    corner,
    columns,
    rows,
    total,
    legend,
}: FigureGrid): Markup =>
    markup`<table style="--columns: ${columns.length}"><thead><tr><th>${corner}</th>${columns.map(({ head }) => markup`<th>${head}</th>`)}</tr></thead>
<tbody>${rows.map(one => row(one))}${total && row(total, 'total')}</tbody></table>
${legend && noteMarkup(legend)}`

/** A team's name after its colour. */
export function teamMarkup(
    { lineUps }: MatchReport,
    side: Side,
    roomEm = NAME_ROOM.heading,
): Markup {
    const paints = teamPaints(
        bySide(one => lineUps[one].team.color),
        PDF_THEME,
    )
    return markup`<span class="dot" style="color: ${paints[side].mark}"></span><bdi>${fitted(lineUps[side].team.name, roomEm)}</bdi>`
}

/** Each team on its half of the page. */
export const sideBySide = (content: (side: Side) => Markup): Markup[] =>
    SIDES.map(side => markup`<div class="half">${content(side)}</div>`)
