import { BaseType } from '@handball/types/match/action-types'
import { MIN_TARGET } from '@handball/theme/tokens'
import {
    EVEN,
    Point,
    Rect,
    cutColumns,
    cutRows,
    holds,
} from '@handball/utils/rects'
import { ZONES, Zone } from '@handball/types/match/action'

/** The types of action that have a button of their own. */
export const BUTTON_TYPES = [
    'goal',
    'miss',
    'save',
    'turnover',
    'interception',
    'foul',
    'suspension',
] as const satisfies BaseType[]
export type ButtonType = (typeof BUTTON_TYPES)[number]

interface CourtLayout {
    /** The part of the court's place that is drawn as one. */
    floor: Rect
    zones: Record<Zone, Rect>
}

/** The action buttons, and the court that covers all but the shots while an origin is asked. */
export interface PadLayout extends CourtLayout {
    actions: Record<ButtonType | 'card', Rect>
    court: Rect
}

const NEAR_ZONES = { LW: EVEN, L6: EVEN, C6: EVEN, R6: EVEN, RW: EVEN }
const FAR_ZONES = { L9: EVEN, C9: EVEN, R9: EVEN }

/** The three origins that are no place on the court have a row behind the goal. */
function tallCourt(court: Rect): CourtLayout {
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

/** With two rows only, those three take the far corners and the side. */
function lowCourt(court: Rect): CourtLayout {
    const { floor, side } = cutColumns(court, { floor: [0, 5], side: EVEN })
    const { near, far } = cutRows(floor, { near: EVEN, far: EVEN })
    return {
        floor,
        zones: {
            ...cutColumns(near, NEAR_ZONES),
            ...cutColumns(far, {
                breakthrough: EVEN,
                ...FAR_ZONES,
                fastbreak: EVEN,
            }),
            '7m': side,
        },
    }
}

export function padLayout(court: Rect, shots: Rect): PadLayout {
    const { upper, lower } = cutRows(court, { upper: EVEN, lower: EVEN })
    return {
        ...(court.height >= 3 * MIN_TARGET ? tallCourt : lowCourt)(court),
        court,
        actions: {
            ...cutColumns(upper, {
                foul: EVEN,
                suspension: [0, 1.4],
                card: [0, 0.85],
            }),
            ...cutColumns(lower, { turnover: EVEN, interception: EVEN }),
            ...cutColumns(shots, { miss: EVEN, goal: [0, 1.25], save: EVEN }),
        },
    }
}

export const zoneAt = ({ zones }: PadLayout, point: Point): Zone | undefined =>
    ZONES.find(zone => holds(zones[zone], point))
