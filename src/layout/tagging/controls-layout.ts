import { BySide } from '@handball/types/match/match'
import { MIN_TARGET } from '@handball/theme/tokens'
import { EVEN, Rect, Share, cutColumns, cutRows } from '@handball/utils/rects'
import { FULL_LINE_UP, TileGrid, tileGrids } from './tile-grid'
import { PadLayout, padLayout } from './pad-layout'

type TeamButtons = Record<'team' | 'keeper' | 'timeout' | 'add', Rect>
type MatchButtons = Record<'undo' | 'clockButton' | 'redo', Rect>

/** All that a thumb works during play. */
export interface ControlsLayout extends PadLayout, MatchButtons {
    tiles: BySide<TileGrid>
    /** A row of their own, so that no line-up moves them. */
    teamButtons: BySide<TeamButtons>
}

const TEAM_WIDTH = 4 * MIN_TARGET
const PAD_WIDTH = 6 * MIN_TARGET
const GAP = 6
/** What a target may shrink to on a small screen before anything else gives way. */
export const TIGHT_TARGET = 40

export const SIDE_BY_SIDE = {
    width: 2 * TEAM_WIDTH + PAD_WIDTH,
    height: 5 * MIN_TARGET,
}

const gapOf = (spare: number): Share => [
    Math.min(Math.max(Math.floor(spare), 0), GAP),
    0,
]

/** Six tiles abreast hold a full line-up in three rows. */
const tilesAbreast = (width: number): number =>
    width >= 12 * TIGHT_TARGET ? 6 : 4

const tilesHeight = (width: number): number =>
    Math.ceil(FULL_LINE_UP / tilesAbreast(width)) * MIN_TARGET

/** The least height of `stackedControls`. */
export const stackedHeight = (width: number): number =>
    tilesHeight(width) + 5 * MIN_TARGET

/** The court has a third row where all else can spare it. */
const courtHeight = (spare: number): number =>
    (spare >= MIN_TARGET ? 3 : 2) * MIN_TARGET

const ALIKE = { home: 1, away: 1 }

/** A team with no numbers keeps one column to the other's four. */
function teamWidths({ home, away }: BySide<number>): BySide<number> {
    if (home === away) {
        return ALIKE
    }
    return home > away ? { home: 1.6, away: 0.4 } : { home: 0.4, away: 1.6 }
}

export function teamColumns(
    rect: Rect,
    widths: BySide<number> = ALIKE,
): BySide<Rect> {
    const gap = gapOf(rect.width - 2 * tilesAbreast(rect.width) * TIGHT_TARGET)
    return cutColumns(rect, {
        home: [0, widths.home],
        gap,
        away: [0, widths.away],
    })
}

function teamButtonsIn(rows: BySide<Rect>): BySide<TeamButtons> {
    const shares = { team: EVEN, keeper: EVEN, timeout: EVEN, add: EVEN }
    return {
        home: cutColumns(rows.home, shares),
        away: cutColumns(rows.away, shares),
    }
}

const matchButtonsIn = (row: Rect): MatchButtons =>
    cutColumns(row, { undo: EVEN, clockButton: [0, 0.9], redo: EVEN })

/** Both line-ups above the action buttons. */
export function stackedControls(
    rect: Rect,
    places: BySide<number>,
): ControlsLayout {
    // Three rows of tiles are for want of height only.
    const tiles =
        rect.height >= 10 * MIN_TARGET
            ? 4 * MIN_TARGET
            : tilesHeight(rect.width)
    const rows = cutRows(rect, {
        tiles: [tiles, 6],
        teamButtons: [MIN_TARGET, 0.8],
        court: [courtHeight(rect.height - stackedHeight(rect.width)), 4.5],
        shots: [MIN_TARGET, 3.4],
        matchButtons: [MIN_TARGET, 1],
    })
    return {
        ...padLayout(rows.court, rows.shots),
        ...matchButtonsIn(rows.matchButtons),
        tiles: tileGrids(teamColumns(rows.tiles, teamWidths(places)), places),
        teamButtons: teamButtonsIn(teamColumns(rows.teamButtons)),
    }
}

export type PadPlace = 'middle' | 'right'

/** A column for each team and one for the pad. */
export function threeColumns(
    rect: Rect,
    padPlace: PadPlace,
    widths: BySide<number> = ALIKE,
): BySide<Rect> & { pad: Rect } {
    const gap = gapOf((rect.width - 14 * TIGHT_TARGET) / 2)
    const home: Share = [TEAM_WIDTH * widths.home, widths.home]
    const away: Share = [TEAM_WIDTH * widths.away, widths.away]
    const pad: Share = [PAD_WIDTH, 1.5]
    return padPlace === 'middle'
        ? cutColumns(rect, { home, gap, pad, secondGap: gap, away })
        : cutColumns(rect, { home, gap, away, secondGap: gap, pad })
}

/** The line-ups beside the action buttons. */
export function sideBySideControls(
    rect: Rect,
    places: BySide<number>,
    padPlace: PadPlace,
): ControlsLayout {
    const rows = cutRows(rect, {
        upper: [4 * MIN_TARGET, 11],
        lower: [MIN_TARGET, 1],
    })
    const upper = threeColumns(rows.upper, padPlace, teamWidths(places))
    const lower = threeColumns(rows.lower, padPlace)
    const { court, shots } = cutRows(upper.pad, {
        court: [courtHeight(upper.pad.height - 3 * MIN_TARGET - 8), 3],
        shots: [MIN_TARGET, 1.5],
    })
    return {
        ...padLayout(court, shots),
        ...matchButtonsIn(lower.pad),
        tiles: tileGrids(upper, places),
        teamButtons: teamButtonsIn(lower),
    }
}
