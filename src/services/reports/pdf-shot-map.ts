import { PDF_THEME } from './pdf-style'
import { ShotMapFigures } from '@handball/types/reports/shot-map'
import { courtLines } from '@handball/layout/court'
import { Markup, markup } from './markup'
import {
    ZonePlate,
    shotMapLayout,
} from '@handball/layout/reports/shot-map-layout'

// In the SVG's own units: it is scaled to half the page.
const WIDTH = 360

const { accent, background, line, mutedText, text } = PDF_THEME.colors

function plate({
    rect,
    label,
    text: figure,
    fontSize,
    shots,
}: ZonePlate): Markup {
    const { left, top, width, height } = rect
    const middle = left + width / 2
    return markup`<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="4" fill="${background}" stroke="${shots > 0 ? accent : line}"/>
<text x="${middle}" y="${top + 16}" font-size="${fontSize}" font-weight="700" fill="${text}">${figure}</text>
<text x="${middle}" y="${top + 29}" font-size="10" fill="${mutedText}">${label}</text>`
}

export function shotMapMarkup(figures: ShotMapFigures): Markup {
    const { height, court, plates } = shotMapLayout(figures, WIDTH)
    const { goal, goalArea, freeThrowLine } = courtLines(court)
    const { floor } = court
    const { unknown } = figures.from
    return markup`<svg viewBox="-1 0 ${WIDTH + 2} ${height + 1}" text-anchor="middle" role="img" aria-label="${figures.spoken}">
<g transform="translate(${floor.left} ${floor.top})" fill="none" stroke="${accent}">
<rect width="${floor.width}" height="${floor.height}"/><path d="${goalArea}"/><path d="${freeThrowLine}" stroke-dasharray="7 6"/><path d="${goal}" fill="${accent}"/>
</g>${plates.map(plate)}</svg>
<p class="note">${figures.legend} ${figures.total.text} · ${unknown.name} ${unknown.text}</p>`
}
