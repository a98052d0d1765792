import { Markup, markup } from './markup'

// Lines break at spaces and hyphens, and anywhere in East Asian scripts.
const BREAKS = /[\s\-\u2e80-\ud7ff]/

/** In em, and on the safe side: the bold letters of a wide font. */
const widthOf = (word: string): number =>
    0.68 * word.length +
    0.12 * word.replace(/[\da-zß-ÿ]/g, '').length +
    0.34 * word.replace(/[^mw]/gi, '').length

/**
 * A name, set smaller if its longest word would not fit a line of `roomEm`.
 * The PDF runs no script, so it cannot measure the device's font.
 */
export function fitted(name: string, roomEm: number): Markup {
    const widest = Math.max(...name.split(BREAKS).map(widthOf))
    return widest > roomEm
        ? markup`<span style="font-size: ${Math.floor((100 * roomEm) / widest)}%">${name}</span>`
        : markup`${name}`
}
