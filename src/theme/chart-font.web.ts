/** A browser would draw the text of an SVG in a serif face. */
export const CHART_FONT: string | undefined = 'system-ui, sans-serif'
