import { Markup, markup } from './markup'

// Lines break at spaces and hyphens, and anywhere in East Asian scripts.
const BREAKS = /[\s\-\u2e80-\ud7ff]/g

/** In em, and on the safe side: the bold letters of a wide font. */
const widthOf = (text: string): number =>
    0.68 * text.length +
    0.12 * text.replace(/[ \da-zß-ÿ]/g, '').length +
    0.34 * text.replace(/[^mw\u2e80-\ud7ff]/gi, '').length

/**
 * A name, set smaller if its whole words would not fit two lines of `roomEm`.
 * The PDF runs no script, so it cannot measure the device's font.
 */
export function fitted(name: string, roomEm: number): Markup {
    const neededEm = Math.min(
        widthOf(name),
        ...Array.from(name.matchAll(BREAKS), ({ index }) =>
            Math.max(
                widthOf(name.slice(0, index + 1).trim()),
                widthOf(name.slice(index + 1)),
            ),
        ),
    )
    return neededEm > roomEm
        ? markup`<span style="font-size: ${Math.floor((100 * roomEm) / neededEm)}%">${name}</span>`
        : markup`${name}`
}
