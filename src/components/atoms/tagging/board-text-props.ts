/** Text in a place of fixed size. */
export interface BoardTextProps {
    /** On a phone. It grows on a tablet. */
    size: number
    color: string
    lines?: 1 | 2
    testID?: string
    children: string | number
}
