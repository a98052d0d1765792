import { FigureGrid } from '@handball/types/reports/figure-grid'
import { topScorers } from '@handball/rules/reports/box-score'
import { Figure, countCell, figureOf } from './figures'
import { Season, SeasonResults } from '@handball/rules/reports/season'
import { boxScoreGrid, goalkeepingGrid } from './line-grids'

const result = (
    key: keyof SeasonResults,
    head: string,
    name = head,
): Figure<SeasonResults> =>
    figureOf(key, head, name, results => countCell(results[key]))

export const RESULT_FIGURES = [
    result('won', 'Won'),
    result('drawn', 'Drawn'),
    result('lost', 'Lost'),
    result('goalsFor', 'For', 'Goals for'),
    result('goalsAgainst', 'Against', 'Goals against'),
]

/** Tells those who have left from those who wear their numbers now. */
function withLeavers(grid: FigureGrid, { box }: Season): FigureGrid {
    const players = box.lines.flatMap(line => line.player ?? [])
    const rows = grid.rows.map(row => {
        const player = players.find(({ id }) => id === row.key)
        if (!player || player.active) {
            return row
        }
        const keepsNumber =
            players.find(({ number }) => number === player.number) === player
        return {
            ...row,
            name: `Former ${row.name}`,
            cells: keepsNumber
                ? row.cells
                : row.cells.map(cell => ({ ...cell, testID: undefined })),
        }
    })
    return { ...grid, rows }
}

/** The top scorer comes first. */
export function seasonPlayersGrid(season: Season): FigureGrid {
    const { lines, total } = season.box
    const ranked = new Set([...topScorers(season.box, lines.length), ...lines])
    return withLeavers(
        boxScoreGrid({ lines: [...ranked], total }, 'season'),
        season,
    )
}

export const seasonKeepersGrid = (season: Season): FigureGrid =>
    withLeavers(goalkeepingGrid(season.goalkeeping, 'season'), season)
