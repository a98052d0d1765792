const SAMPLE_SIZE = 100

const measured = new Map<string, number>()
const canvas = document.createElement('canvas').getContext('2d')!

/** A word's width in the page's bold font, in ems. */
export function emsOf(word: string): number {
    // The board's numerals are all equally wide, so a ticking clock is measured once.
    const shape = word.replace(/\d/g, '0')
    let ems = measured.get(shape)
    if (ems === undefined) {
        canvas.font = `700 ${SAMPLE_SIZE}px ${getComputedStyle(document.body).fontFamily}`
        ems = canvas.measureText(shape).width / SAMPLE_SIZE
        measured.set(shape, ems)
    }
    return ems
}
