import { MIN_TARGET } from '@handball/theme/tokens'
import { Zone } from '@handball/types/match/action'
import {
    Coordinates,
    EVEN,
    Rect,
    cutColumns,
    cutRows,
} from '@handball/utils/rects'

export interface CourtLayout {
    /** The part of the court's place that is drawn as one. */
    floor: Rect
    zones: Record<Zone, Rect>
}

export const NEAR_ZONES = { LW: EVEN, L6: EVEN, C6: EVEN, R6: EVEN, RW: EVEN }
export const FAR_ZONES = { L9: EVEN, C9: EVEN, R9: EVEN }

/** The three origins that are no place on the court have a row behind the goal. */
export function courtLayout(court: Rect): CourtLayout {
    const { behind, floor } = cutRows(court, {
        behind: [MIN_TARGET, 1],
        floor: [2 * MIN_TARGET, 3.5],
    })
    const { near, far } = cutRows(floor, {
        near: [MIN_TARGET, 2.5],
        far: [MIN_TARGET, 1],
    })
    return {
        floor,
        zones: {
            ...cutColumns(behind, {
                breakthrough: EVEN,
                '7m': EVEN,
                fastbreak: EVEN,
            }),
            ...cutColumns(near, NEAR_ZONES),
            ...cutColumns(far, FAR_ZONES),
        },
    }
}

/**
 * SVG paths, as the shooter sees them, measured from the floor's corner.
 * The goal area leaves `labelHeight` of the near zones free.
 */
export function courtLines(
    { floor, zones }: CourtLayout,
    labelHeight = 0,
): Record<'goal' | 'goalArea' | 'freeThrowLine', string> {
    const { width } = floor
    const near = zones.C6.height
    const post = width * 0.425
    // Both lines are quarter arcs around the posts, joined in front of the goal.
    const arc = (reach: number, depth: number): string =>
        `M${post - reach} 0A${reach} ${depth} 0 0 0 ${post} ${depth}` +
        `H${width - post}A${reach} ${depth} 0 0 0 ${width - post + reach} 0`
    return {
        goal: `M${post} 0H${width - post}V5H${post}Z`,
        goalArea: arc(
            width * 0.235,
            Math.max(Math.min(near * 0.62, near - labelHeight), near * 0.3),
        ),
        freeThrowLine: arc(width * 0.66, near * 1.08),
    }
}

// How far down its zone a label lies: along the lines, as the players stand.
const SPOT_DEPTHS: Partial<Record<Zone, number>> = {
    LW: 0.34,
    L6: 0.66,
    C6: 0.74,
    R6: 0.66,
    RW: 0.34,
    L9: 0.42,
    C9: 0.58,
    R9: 0.42,
}

export function zoneSpot({ zones }: CourtLayout, zone: Zone): Coordinates {
    const { left, top, width, height } = zones[zone]
    return { x: left + width / 2, y: top + height * (SPOT_DEPTHS[zone] ?? 0.5) }
}
