export interface FigureCell {
    text: string
    /** Smaller, beside or below the text: `3/4` for `75 %`. */
    detail?: string
    /** What its column sorts by. */
    rank?: number
    /** Nothing happened here, so it recedes. */
    nil?: boolean
    testID?: string
}

export interface FigureRow {
    key: string
    name: string
    /** One for each column. */
    cells: FigureCell[]
}

export interface FigureColumn {
    key: string
    head: string
    /** In full, where `head` is short for it. */
    name: string
}

/** A table's content, which the screen and the PDF each draw in their way. */
export interface FigureGrid {
    id: string
    /** The head of the name column. */
    corner: string
    columns: FigureColumn[]
    rows: FigureRow[]
    total?: FigureRow
    /** Explains short heads. */
    legend?: string
}
