/** Text in a place of fixed size. */
export interface BoardTextProps {
    /** On a phone. It grows on a tablet. */
    size: number
    color: string
    /** The text shrinks to fit this. With none, what is too long ends in an ellipsis. */
    width?: number
    /** With `width`, what all its lines must fit. */
    height?: number
    lines?: number
    testID?: string
    children: string | number
}

/** What a text leaves free of its `width`: a button's borders, and a little air. */
export const TEXT_MARGIN = 6
