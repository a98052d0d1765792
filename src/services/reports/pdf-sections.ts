import { MatchAction } from '@handball/types/match/action'
import { MatchReport } from '@handball/rules/reports/report'
import { PdfSection } from '@handball/types/match/match-log'
import { clockText } from '@handball/utils/clock-text'
import { periodsOf } from '@handball/rules/match/periods'
import { shotMapMarkup } from './pdf-shot-map'
import { shotMapOf } from '@handball/wording/reports/shot-maps'
import { withNamesIsolated } from '@handball/utils/text-direction'
import { BySide, SIDES, Side } from '@handball/types/match/match'
import {
    LEAD_NOTES,
    SECTION_NAMES,
} from '@handball/wording/reports/report-wording'
import { Markup, markup } from './markup'
import { actionText, scoreText } from '@handball/wording/match/match-wording'
import { isShootOutThrow, shootOutScoreOf } from '@handball/rules/match/actions'
import {
    keepersGrid,
    originsGrid,
    peaksGrid,
    playersGrid,
} from '@handball/wording/reports/report-grids'
import { noteMarkup, sideBySide, tableMarkup, teamMarkup } from './pdf-parts'

/** A section's blocks. None is cut by a page's end. */
type Section = (report: MatchReport, chartUri?: string) => Markup[]

const teamHeading = (report: MatchReport, side: Side): Markup =>
    markup`<h3>${teamMarkup(report, side)}</h3>`

const players: Section = report =>
    SIDES.map(
        side =>
            markup`${teamHeading(report, side)}${tableMarkup(playersGrid(report, side))}`,
    )

const keepers: Section = report =>
    SIDES.map(
        side =>
            markup`${teamHeading(report, side)}${tableMarkup(keepersGrid(report, side))}${tableMarkup(originsGrid(report, side))}`,
    )

const map: Section = report => [
    markup`${sideBySide(side => markup`${teamHeading(report, side)}${shotMapMarkup(shotMapOf(report.box[side].total))}`)}`,
]

const chart: Section = (report, chartUri) => [
    markup`<p class="note">${teamMarkup(report, 'home')}${LEAD_NOTES.home}</p>
<img src="${chartUri}" alt="${SECTION_NAMES.chart}">
<p class="note">${teamMarkup(report, 'away')}${LEAD_NOTES.away}</p>
${tableMarkup(peaksGrid(report))}`,
]

/** The score after each goal, by its id. A shoot-out counts its own. */
function runningScores({
    match,
    actions,
    flow,
}: MatchReport): Map<string, BySide<number> | undefined> {
    const throws = actions.filter(action => action.type === 'shootOutGoal')
    return new Map([
        ...flow.changes.map(
            ({ actionId, score }) => [actionId, score] as const,
        ),
        ...throws.map(
            ({ id }, at) =>
                [id, shootOutScoreOf(match, throws.slice(0, at + 1))] as const,
        ),
    ])
}

const log: Section = report => {
    const { match, lineUps, actions } = report
    const scores = runningScores(report)
    const line = (action: MatchAction): Markup => {
        const score = scores.get(action.id)
        const time = isShootOutThrow(action) ? '' : clockText(action.clockSec)
        return markup`<p class="log ${score && 'goal'}"><span>${time}</span><span>${score && scoreText(score)}</span>${withNamesIsolated(actionText(match, lineUps, action))}</p>`
    }
    return periodsOf(match).flatMap(({ number, name }) => {
        const [first = noteMarkup('No actions.'), ...others] = actions
            .filter(action => action.period === number)
            .map(line)
        return [markup`<h3>${name}</h3>${first}`, ...others]
    })
}

const SECTIONS: Record<PdfSection, Section> = {
    players,
    keepers,
    map,
    chart,
    log,
}

/** The heading goes inside the first block, so that it stays with its text. */
export const sectionMarkup = (
    section: PdfSection,
    report: MatchReport,
    chartUri?: string,
): Markup[] =>
    SECTIONS[section](report, chartUri).map(
        (block, at) =>
            markup`<div class="whole">${at === 0 ? markup`<h2>${SECTION_NAMES[section]}</h2>` : ''}${block}</div>`,
    )
