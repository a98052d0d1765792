const COLUMN_WIDTH = 52
const NAME_WIDTH = { least: 100, roomy: 140, most: 260 }
/** The edge cuts through a column, which shows that the table goes on. */
const CUT_COLUMN = 0.55

export interface TableLayout {
    nameWidth: number
    columnWidth: number
    /** How many columns need scrolling to. */
    beyond: number
    /** What shows of the first of those. */
    cutWidth: number
}

/** The width at which a table shows all of its columns. */
export const wholeTableWidth = (columns: number): number =>
    NAME_WIDTH.roomy + columns * COLUMN_WIDTH

export function tableLayout(
    width: number,
    columns: number,
    fontScale: number,
): TableLayout {
    const columnWidth = COLUMN_WIDTH * fontScale
    const spare = width - columns * columnWidth
    if (spare >= NAME_WIDTH.least) {
        const nameWidth = Math.min(spare, width / 2, NAME_WIDTH.most)
        return {
            nameWidth,
            columnWidth: (width - nameWidth) / columns,
            beyond: 0,
            cutWidth: 0,
        }
    }
    const whole = Math.floor(
        (width - NAME_WIDTH.least) / columnWidth - CUT_COLUMN,
    )
    return {
        nameWidth: width - (whole + CUT_COLUMN) * columnWidth,
        columnWidth,
        beyond: columns - whole,
        cutWidth: CUT_COLUMN * columnWidth,
    }
}
