const LINE_HEIGHT = 1.17
const SMALLEST_SIZE = 8
const STEP = 0.5

export interface TextBox {
    width: number
    height: number
    lines: number
}

/** Words are never broken: one that is wider than a line needs endless lines. */
function linesNeeded(
    text: string,
    lineEms: number,
    emsOf: (word: string) => number,
): number {
    let lines = 0
    for (const paragraph of text.split('\n')) {
        let used = Infinity
        for (const word of paragraph.split(' ')) {
            const ems = emsOf(word)
            used += emsOf(' ') + ems
            if (used > lineEms) {
                lines += ems > lineEms ? Infinity : 1
                used = ems
            }
        }
    }
    return lines
}

/** The largest font size up to `size` at which a text fits. `emsOf` gives a word's width. */
export function fittedSize(
    text: string,
    size: number,
    { width, height, lines }: TextBox,
    emsOf: (word: string) => number,
): number {
    // One line that is a little smaller reads better than a stray word on a second.
    const fitsOneLine = linesNeeded(text, width / (size * 0.8), emsOf) === 1
    const fits = (tried: number): boolean =>
        linesNeeded(text, width / tried, emsOf) <=
        Math.min(fitsOneLine ? 1 : lines, height / tried / LINE_HEIGHT)
    let fitted = size
    while (fitted > SMALLEST_SIZE && !fits(fitted)) {
        fitted -= STEP
    }
    return fitted
}
