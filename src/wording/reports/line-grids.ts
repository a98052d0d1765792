// Tables of players' and keepers' lines, of one match or of many. A figure's
// test id is the given prefix, the shirt number and the figure's key.
import { LineUpPlayer } from '@handball/types/match/line-up'
import { ORIGIN_NAMES } from './report-wording'
import {
    BoxScore,
    PlayerLine,
    Tally,
    topScorers,
} from '@handball/rules/reports/box-score'
import {
    Figure,
    KEEPER_FIGURES,
    SHOOTING_FIGURES,
    countCell,
    playerFigures,
    rateCell,
} from './figures'
import {
    FigureCell,
    FigureGrid,
    FigureRow,
} from '@handball/types/reports/figure-grid'
import { Goalkeeping, KeeperLine } from '@handball/rules/reports/goalkeeping'
import { ORIGINS, Origin } from '@handball/types/reports/origins'
import { numberText, playerText } from '@handball/wording/match/match-wording'

const TOP_SCORERS = 5
export const TOTAL_ROW = { key: 'total', name: 'Total' }
const MATCHES = { key: 'matches', head: 'MP', name: 'Matches played' }

type Line = PlayerLine | KeeperLine

/** The key of a line's row or column. */
export const lineKey = (line: Line): string =>
    line.player?.id ?? ('tally' in line ? 'team' : 'empty')

const keeperText = (player?: LineUpPlayer): string =>
    player ? playerText(player) : 'Nobody in goal, or not recorded'

const keeperId = (prefix: string, { player }: KeeperLine): string =>
    `${prefix}-${player?.number ?? 'empty'}`

const cellsOf = <Source>(
    figures: Figure<Source>[],
    source: Source,
    prefix: string,
): FigureCell[] =>
    figures.map(({ key, cell }) => ({
        ...cell(source),
        testID: `${prefix}-${key}`,
    }))

const playerRow = (
    figures: Figure<Tally>[],
    line: PlayerLine,
    prefix: string,
): FigureRow => ({
    key: lineKey(line),
    name: playerText(line.player),
    cells: cellsOf(
        figures,
        line.tally,
        `${prefix}-${line.player?.number ?? 'team'}`,
    ),
})

/** Lines that sum several matches start with how many. */
function withMatches(
    grid: FigureGrid,
    lines: Line[],
    prefix: string,
): FigureGrid {
    if (lines.every(line => line.matches === undefined)) {
        return grid
    }
    const widened = (row: FigureRow, line?: Line): FigureRow => ({
        ...row,
        cells: [
            line?.player
                ? {
                      ...countCell(line.matches ?? 0),
                      testID: `${prefix}-${line.player.number}-matches`,
                  }
                : { text: '', rank: -1 },
            ...row.cells,
        ],
    })
    return {
        ...grid,
        columns: [MATCHES, ...grid.columns],
        rows: grid.rows.map((row, at) => widened(row, lines[at])),
        total: grid.total && widened(grid.total),
    }
}

export function boxScoreGrid(
    { lines, total }: BoxScore,
    prefix: string,
    overall: Tally = total,
): FigureGrid {
    const figures = playerFigures(overall)
    const grid = withMatches(
        {
            id: `${prefix}-players`,
            corner: 'Player',
            columns: figures,
            rows: lines.map(line => playerRow(figures, line, prefix)),
            total: {
                ...TOTAL_ROW,
                cells: cellsOf(figures, total, `${prefix}-total`),
            },
        },
        lines,
        prefix,
    )
    return {
        ...grid,
        legend: grid.columns
            .filter(({ head, name }) => head !== name)
            .map(({ head, name }) => `${head}: ${name.toLowerCase()}`)
            .join(' · '),
    }
}

export const topScorersGrid = (box: BoxScore, prefix: string): FigureGrid => ({
    id: `${prefix}-scorers`,
    corner: 'Player',
    columns: SHOOTING_FIGURES,
    rows: topScorers(box, TOP_SCORERS).map(line =>
        playerRow(SHOOTING_FIGURES, line, prefix),
    ),
})

export const goalkeepingGrid = (
    { lines, total }: Goalkeeping,
    prefix: string,
): FigureGrid =>
    withMatches(
        {
            id: `${prefix}-keepers`,
            corner: 'Goalkeeper',
            columns: KEEPER_FIGURES,
            rows: lines.map(line => ({
                key: lineKey(line),
                name: keeperText(line.player),
                cells: cellsOf(
                    KEEPER_FIGURES,
                    line.from.all,
                    keeperId(prefix, line),
                ),
            })),
            total: {
                ...TOTAL_ROW,
                cells: cellsOf(
                    KEEPER_FIGURES,
                    total.from.all,
                    `${prefix}-total`,
                ),
            },
        },
        lines,
        `${prefix}-keeper`,
    )

/** A row for each origin and a column for each keeper, which suits a phone. */
export function savesByOriginGrid(
    { lines, total }: Goalkeeping,
    prefix: string,
    origins: readonly Origin[] = ORIGINS,
): FigureGrid {
    const cell = (line: KeeperLine, origin: Origin | 'all'): FigureCell => {
        const { saves, faced } = line.from[origin]
        const id = line === total ? `${prefix}-total` : keeperId(prefix, line)
        return {
            ...rateCell(saves, faced),
            detail: faced > 0 ? `${saves}/${faced}` : undefined,
            testID: `${id}-${origin}`,
        }
    }
    // Keepers who faced no shot come last, where a phone may hide them.
    const shown = [
        ...lines.filter(line => line.from.all.faced > 0),
        total,
        ...lines.filter(line => line.from.all.faced === 0),
    ]
    return {
        id: `${prefix}-origins`,
        corner: 'Saves by origin',
        columns: shown.map(line =>
            line === total
                ? { key: 'total', head: 'All', name: 'All' }
                : {
                      key: lineKey(line),
                      head: line.player ? numberText(line.player) : 'None',
                      name: keeperText(line.player),
                  },
        ),
        rows: origins.map(origin => ({
            key: origin,
            name: ORIGIN_NAMES[origin],
            cells: shown.map(line => cell(line, origin)),
        })),
        total: { ...TOTAL_ROW, cells: shown.map(line => cell(line, 'all')) },
    }
}
