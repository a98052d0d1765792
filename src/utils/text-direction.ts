// Hebrew, Arabic and their neighbours, with the spaces and hyphens between their words.
const RIGHT_TO_LEFT =
    /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc](?:[ .'-]*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc])*/g

/** Keeps a right-to-left name from turning round the figures beside it, as in "7#". */
export const withNamesIsolated = (text: string): string =>
    text.replace(RIGHT_TO_LEFT, '\u200e\u2067$&\u2069')
