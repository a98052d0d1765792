import { MIN_TARGET } from '@handball/theme/tokens'
import { Rect } from '@handball/utils/rects'
import { BySide, SIDES, Side } from '@handball/types/match/match'

/** The most players that a team may name for a match. They never scroll. */
export const FULL_LINE_UP = 16
const SMALL_LINE_UP = 12
const SPARE_PLACES = 3

/**
 * How many tiles each team has a place for. There are places to spare, so that
 * an added number moves no tile. If they run out, both teams get a full grid.
 */
export function tilePlaces(
    players: BySide<number>,
    before?: BySide<number>,
): BySide<number> {
    const most = Math.max(players.home, players.away)
    const full = Math.max(most, FULL_LINE_UP)
    if (before) {
        return SIDES.every(side => players[side] <= before[side])
            ? before
            : { home: full, away: full }
    }
    const each = most + SPARE_PLACES <= SMALL_LINE_UP ? SMALL_LINE_UP : full
    const placesOf = (side: Side): number =>
        players[side] === 0 && most > 0 ? SPARE_PLACES : each
    return { home: placesOf('home'), away: placesOf('away') }
}

export interface TileGrid {
    area: Rect
    columns: number
    /** How many are in view. */
    rows: number
}

type Cells = Omit<TileGrid, 'area'>

/** Both teams share the rows that make their tiles the largest targets. */
export function tileGrids(
    areas: BySide<Rect>,
    places: BySide<number>,
): BySide<TileGrid> {
    const larger = places.home >= places.away ? 'home' : 'away'
    const { width, height } = areas[larger]
    const shortSide = ({ columns, rows }: Cells): number =>
        Math.min(width / columns, height / rows)
    // Of two grids with like tiles, the one with fewer empty cells wins.
    const merit = (cells: Cells): number =>
        shortSide(cells) / Math.sqrt(cells.columns * cells.rows)
    const bestFor = (count: number): Cells =>
        Array.from({ length: count }, (_, at) => ({
            columns: at + 1,
            // The one column of a team with no numbers holds its spare places.
            rows: Math.max(Math.ceil(count / (at + 1)), SPARE_PLACES),
        })).reduce((best, next) => (merit(next) > merit(best) ? next : best))

    let shown = places[larger]
    while (shown > FULL_LINE_UP && shortSide(bestFor(shown)) < MIN_TARGET) {
        shown--
    }
    const { columns, rows } = bestFor(shown)
    const gridIn = (area: Rect): TileGrid => ({
        area,
        columns: Math.max(1, Math.floor((columns * (area.width + 1)) / width)),
        rows,
    })
    return { home: gridIn(areas.home), away: gridIn(areas.away) }
}

/** Where each of a team's tiles lies in its area. Those below its edge are scrolled to. */
export function tileRects(
    { area, columns, rows }: TileGrid,
    count: number,
): Rect[] {
    // Half a row shows, so that a longer line-up looks as if it goes on.
    const rowsInView =
        count > columns * rows
            ? Math.floor(area.height / MIN_TARGET - 0.5) + 0.5
            : rows
    const [width, height] = [area.width / columns, area.height / rowsInView]
    return Array.from({ length: count }, (_, at) => ({
        left: (at % columns) * width,
        top: Math.floor(at / columns) * height,
        width,
        height,
    }))
}
