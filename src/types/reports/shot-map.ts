import { Origin } from './origins'

export interface MapFigure {
    name: string
    /** Goals or saves. */
    made: number
    shots: number
    /** `3/5`, or a dash for no shots. */
    text: string
}

/** A shot map's content, which the screen and the PDF each draw in their way. */
export interface ShotMapFigures {
    /** `Goals/shots` */
    legend: string
    from: Record<Origin, MapFigure>
    total: MapFigure
    /** The whole map in words. */
    spoken: string
}
