import { FONT_SIZE } from '@handball/theme/tokens'

// Of a wide font's bold digits.
const DIGIT_EM = 0.68

/** Smaller than usual where a season's `112/150` would not fit. */
export const figureFontSize = (figure: string, width: number): number =>
    Math.min(FONT_SIZE.body - 1, width / (figure.length * DIGIT_EM))
