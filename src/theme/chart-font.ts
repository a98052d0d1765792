/** Left out, so that a phone takes its system typeface. */
export const CHART_FONT: string | undefined = undefined
