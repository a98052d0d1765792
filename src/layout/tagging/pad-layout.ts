import { BaseType } from '@handball/types/match/action-types'
import { MIN_TARGET } from '@handball/theme/tokens'
import {
    Coordinates,
    EVEN,
    Rect,
    cutColumns,
    cutRows,
    holds,
} from '@handball/utils/rects'
import {
    CourtLayout,
    FAR_ZONES,
    NEAR_ZONES,
    courtLayout,
} from '@handball/layout/court'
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

/** The action buttons, and the court that covers all but the shots while an origin is asked. */
export interface PadLayout extends CourtLayout {
    actions: Record<ButtonType | 'card', Rect>
    court: Rect
    /** There is room for words below codes such as "C6". */
    zonesHaveWords: boolean
}

/** With two rows only, the origins that are no place take the far corners and the side. */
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
    const { floor, zones } =
        court.height >= 3 * MIN_TARGET ? courtLayout(court) : lowCourt(court)
    return {
        floor,
        zones,
        zonesHaveWords: zones.C6.width >= 58 && zones.C6.height >= 48,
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

export const zoneAt = (
    { zones }: PadLayout,
    point: Coordinates,
): Zone | undefined => ZONES.find(zone => holds(zones[zone], point))
