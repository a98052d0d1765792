import { MatchReport } from '@handball/rules/reports/report'
import { ORIGINS } from '@handball/types/reports/origins'
import { Peak } from '@handball/rules/reports/score-flow'
import { playerText } from '@handball/wording/match/match-wording'
import {
    EFFICIENCY,
    Figure,
    SAVES,
    SAVE_RATE,
    TURNOVERS,
    figureOf,
    teamFigures,
} from './figures'
import {
    FigureColumn,
    FigureGrid,
    FigureRow,
} from '@handball/types/reports/figure-grid'
import { SIDES, Side } from '@handball/types/match/match'
import {
    boxScoreGrid,
    goalkeepingGrid,
    savesByOriginGrid,
    topScorersGrid,
} from './line-grids'
import { leadText, runText, spanText } from './report-wording'

export function playersGrid(
    { box, overall }: MatchReport,
    side: Side,
): FigureGrid {
    const grid = boxScoreGrid(box[side], `stat-${side}`, overall)
    const disqualified = box[side].lines
        .filter(({ player, tally }) => player && tally.disqualifications > 0)
        .map(line => playerText(line.player))
    return {
        ...grid,
        id: `players-${side}`,
        legend:
            disqualified.length > 0
                ? `Disqualified: ${disqualified.join(', ')}\n${grid.legend}`
                : grid.legend,
    }
}

export const scorersGrid = ({ box }: MatchReport, side: Side): FigureGrid =>
    topScorersGrid(box[side], `top-${side}`)

export const keepersGrid = (
    { goalkeeping }: MatchReport,
    side: Side,
): FigureGrid => goalkeepingGrid(goalkeeping[side], `gk-${side}`)

/** For paper: a match with no breakthrough has no row for it. */
export const originsGrid = (
    { goalkeeping, overall }: MatchReport,
    side: Side,
): FigureGrid =>
    savesByOriginGrid(
        goalkeeping[side],
        `gk-${side}`,
        ORIGINS.filter(
            origin =>
                origin !== 'breakthrough' || overall.from[origin].shots > 0,
        ),
    )

const teamColumns = ({ lineUps }: MatchReport): FigureColumn[] =>
    SIDES.map(side => ({
        key: side,
        head: lineUps[side].team.shortName,
        name: lineUps[side].team.name,
    }))

const teamRow = <Source>(
    { key, name, cell }: Figure<Source>,
    sourceOf: (side: Side) => Source,
): FigureRow => ({
    key,
    name,
    cells: SIDES.map(side => ({
        ...cell(sourceOf(side)),
        testID: `${key}-${side}`,
    })),
})

export const teamsGrid = (report: MatchReport): FigureGrid => ({
    id: 'teams',
    corner: '',
    columns: teamColumns(report),
    rows: [
        ...teamFigures(report.overall).map(one =>
            teamRow(one, side => report.box[side].total),
        ),
        ...[SAVES, SAVE_RATE].map(one =>
            teamRow(one, side => report.goalkeeping[side].total.from.all),
        ),
    ],
})

export const glanceGrid = (report: MatchReport): FigureGrid => ({
    id: 'glance',
    corner: '',
    columns: teamColumns(report),
    rows: [
        ...[EFFICIENCY, TURNOVERS].map(one =>
            teamRow(one, side => report.box[side].total),
        ),
        teamRow(SAVE_RATE, side => report.goalkeeping[side].total.from.all),
    ],
})

const peakRow = (
    { flow }: MatchReport,
    key: 'lead' | 'run',
    name: string,
    textOf: (peak?: Peak) => string,
): FigureRow =>
    teamRow(
        figureOf<Peak | undefined>(key, name, name, peak => ({
            text: textOf(peak),
            detail: peak && spanText(peak),
            rank: peak?.goals,
            nil: !peak,
        })),
        side => flow[key][side],
    )

export const peaksGrid = (report: MatchReport): FigureGrid => ({
    id: 'peaks',
    corner: '',
    columns: teamColumns(report),
    rows: [
        peakRow(report, 'lead', 'Biggest lead', leadText),
        peakRow(report, 'run', 'Best run', runText),
    ],
})

/** The highest first; equals keep their order. */
export const sortedRows = (rows: FigureRow[], column: number): FigureRow[] =>
    rows
        .map((row, position) => ({
            row,
            position,
            rank: row.cells[column]?.rank ?? 0,
        }))
        .sort(
            (one, other) =>
                other.rank - one.rank || one.position - other.position,
        )
        .map(({ row }) => row)

/** A row as a screen reader says it. */
export const spokenRow = (
    { columns }: FigureGrid,
    { name, cells }: FigureRow,
): string =>
    [
        name,
        ...cells.map(({ text, detail = '' }, at) =>
            `${columns[at]?.name} ${text} ${detail}`.trim(),
        ),
    ].join(', ')
