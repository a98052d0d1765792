import { AppTheme } from './themes'
import a11yPlugin from 'colord/plugins/a11y'
import labPlugin from 'colord/plugins/lab'
import mixPlugin from 'colord/plugins/mix'
import { BySide, Side } from '@handball/types/match/match'
import { colord, extend } from 'colord'

extend([a11yPlugin, labPlugin, mixPlugin])

/** Tiles closer than this (CIEDE2000, 0 to 1) are mistaken at a glance. */
export const MIN_TILE_DIFFERENCE = 0.16

const SPARE_COLORS = ['#c62828', '#1565c0', '#2e7d32', '#ffffff', '#111111']
// Muted, so that the full accent always means "selected", on yellow teams too.
const TILE_STRENGTH = { dark: 0.55, light: 0.45 }
const MIN_MARK_CONTRAST = 3

export interface TeamPaint {
    /** For dots, stripes and chart areas: stands out from the background. */
    mark: string
    tile: string
    onTile: string
}

/** Black or white: one of them reaches 4.5:1 on any colour. */
export const inkOn = (color: string): string =>
    colord(color).contrast('#000000') >= colord(color).contrast('#ffffff')
        ? '#000000'
        : '#ffffff'

function paintOf(color: string, { name, colors }: AppTheme): TeamPaint {
    const ground = name === 'dark' ? colors.surface : colors.background
    const tile = colord(ground).mix(color, TILE_STRENGTH[name]).toHex()
    let mark = colord(color).toHex()
    while (colord(mark).contrast(colors.background) < MIN_MARK_CONTRAST) {
        mark = colord(mark).mix(colors.text, 0.1).toHex()
    }
    return { mark, tile, onTile: inkOn(tile) }
}

/** As on court, the away team changes its colour when both are alike. */
export function teamPaints(
    teamColors: Record<Side, string>,
    theme: AppTheme,
): BySide<TeamPaint> {
    const home = paintOf(teamColors.home, theme)
    const own = paintOf(teamColors.away, theme)
    const differs = (paint: TeamPaint): boolean =>
        (['tile', 'mark'] as const).every(
            part =>
                colord(home[part]).delta(paint[part]) >= MIN_TILE_DIFFERENCE,
        )
    const spare = (): TeamPaint | undefined =>
        SPARE_COLORS.map(color => paintOf(color, theme)).find(differs)
    return { home, away: differs(own) ? own : (spare() ?? own) }
}
