import { FigureGrid } from '@handball/types/reports/figure-grid'
import { MatchReport } from '@handball/rules/reports/report'
import { Side } from '@handball/types/match/match'
import { goalkeepingGrid } from '@handball/wording/reports/line-grids'
import { scoreText } from '@handball/wording/match/match-wording'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { Markup, markup } from './markup'
import {
    NAME_ROOM,
    noteMarkup,
    sideBySide,
    tableMarkup,
    teamMarkup,
} from './pdf-parts'
import {
    decisionText,
    occasionText,
    resultLines,
} from '@handball/wording/reports/report-wording'
import { scorersGrid, teamsGrid } from '@handball/wording/reports/report-grids'

// More would push the team totals off the page.
const KEEPERS_NAMED = 3

function scoreBox(report: MatchReport): Markup {
    const team = (side: Side): Markup =>
        markup`<td>${teamMarkup(report, side, NAME_ROOM.score)}</td>`
    const decision = decisionText(report)
    const breaks = resultLines(report).map(
        ({ name, score }, at) =>
            markup`${at > 0 ? ' · ' : ''}<span>${name} ${scoreText(score)}</span>`,
    )
    return markup`<div class="score"><table><tr>${team('home')}<td><b>${scoreText(report.score)}</b></td>${team('away')}</tr></table>
${decision && markup`<h3>${decision}</h3>`}<small>${breaks}</small></div>`
}

/** Those who faced the most shots. */
function busiestKeepers({ goalkeeping }: MatchReport, side: Side): FigureGrid {
    const lines = goalkeeping[side].lines
        .filter(({ player, from }) => player && from.all.faced > 0)
        .sort((one, other) => other.from.all.faced - one.from.all.faced)
        .slice(0, KEEPERS_NAMED)
    return {
        ...goalkeepingGrid({ ...goalkeeping[side], lines }, side),
        total: undefined,
    }
}

const tableOr = (grid: FigureGrid, empty: string): Markup =>
    grid.rows.length > 0 ? tableMarkup(grid) : noteMarkup(empty)

export function frontPage(report: MatchReport): Markup {
    const scorers = sideBySide(
        side =>
            markup`<h3>${teamMarkup(report, side)}</h3>${tableOr(scorersGrid(report, side), 'No goals by a known player.')}`,
    )
    const keepers = sideBySide(side =>
        tableOr(
            busiestKeepers(report, side),
            'No shots at a known goalkeeper.',
        ),
    )
    return markup`<section class="front"><h1>Match sheet</h1><p>${withNamesIsolated(occasionText(report.match, Date.now()))}</p>
${scoreBox(report)}
<h2>Top scorers</h2>${scorers}
<h2>In goal</h2>${keepers}
<h2>Team totals</h2>${tableMarkup(teamsGrid(report))}</section>`
}
