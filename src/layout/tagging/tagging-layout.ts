import { BySide } from '@handball/types/match/match'
import { MIN_TARGET } from '@handball/theme/tokens'
import {
    Point,
    Rect,
    Share,
    cutColumns,
    cutRows,
    holds,
} from '@handball/utils/rects'
import { TappedType, ZONES, Zone } from '@handball/types/match/action'

export type LayoutName = 'bench' | 'live'

export interface Room {
    width: number
    height: number
    insets: { top: number; right: number; bottom: number; left: number }
}

/** The keys below or between the rosters. The court covers the four rarer actions. */
interface Pad {
    actions: Record<TappedType, Rect>
    court: Rect
    /** The part of `court` that is drawn as one. */
    floor: Rect
    zones: Record<Zone, Rect>
    undo: Rect
    clockButton: Rect
    redo: Rect
}

interface Information {
    back: Rect
    scoreboard: Rect
    layoutButton: Rect
    menu: Rect
    suspensions: BySide<Rect>
    status: Rect
    recent: Rect
}

type Controls = Pad & { rosters: BySide<Rect> }

/** Every part has a fixed place, so nothing shifts under a thumb during play. */
export type TaggingLayout = Information & Controls & { textScale: number }

const EVEN: Share = [0, 1]
const GAP: Share = [4, 0]
const ICON_BUTTON: Share = [MIN_TARGET, 0.1]
// Four by five holds sixteen players, Team, the keeper and the key for new numbers.
const ROSTER_WIDTH = 4 * MIN_TARGET
const ROSTER_HEIGHT = 5 * MIN_TARGET
const PAD_WIDTH = 6 * MIN_TARGET + 12
const PAD_HEIGHT = 4 * MIN_TARGET
const CONTROLS_HEIGHT = ROSTER_HEIGHT + PAD_HEIGHT

const INFORMATION_ROWS = {
    header: [52, 1.2],
    suspensions: [24, 0.3],
    recent: [48, 1.2],
    status: [MIN_TARGET, 0.4],
} as const

const halves = (rect: Rect): BySide<Rect> => {
    const { home, away } = cutColumns(rect, {
        home: EVEN,
        gap: GAP,
        away: EVEN,
    })
    return { home, away }
}

function padIn(rect: Rect): Pad {
    const { court, shots, steps } = cutRows(rect, {
        court: [2 * MIN_TARGET, 3],
        shots: [MIN_TARGET, 1.6],
        steps: [MIN_TARGET, 0.7],
    })
    const rarer = cutRows(court, { upper: EVEN, lower: EVEN })
    const { floor, side } = cutColumns(court, {
        floor: [5 * MIN_TARGET, 4],
        side: [MIN_TARGET + 12, 1],
    })
    const { near, far } = cutRows(floor, {
        near: [MIN_TARGET, 1.6],
        far: [MIN_TARGET, 1],
    })
    return {
        actions: {
            ...cutColumns(shots, { miss: EVEN, goal: [0, 1.25], save: EVEN }),
            ...cutColumns(rarer.lower, { turnover: EVEN, interception: EVEN }),
            ...cutColumns(rarer.upper, { foul: EVEN, suspension: EVEN }),
        },
        court,
        floor,
        zones: {
            ...cutColumns(near, {
                LW: EVEN,
                L6: EVEN,
                C6: EVEN,
                R6: EVEN,
                RW: EVEN,
            }),
            ...cutColumns(far, { L9: EVEN, C9: EVEN, R9: EVEN }),
            ...cutRows(side, {
                '7m': EVEN,
                breakthrough: EVEN,
                fastbreak: EVEN,
            }),
        },
        ...cutColumns(steps, { undo: EVEN, clockButton: EVEN, redo: EVEN }),
    }
}

function stackedControls(rect: Rect): Controls {
    const { rosters, pad } = cutRows(rect, {
        rosters: [ROSTER_HEIGHT, 5],
        pad: [PAD_HEIGHT, 5.3],
    })
    return { ...padIn(pad), rosters: halves(rosters) }
}

const narrowInformation = (
    rows: Record<keyof typeof INFORMATION_ROWS, Rect>,
): Information => ({
    ...cutColumns(rows.header, {
        back: ICON_BUTTON,
        scoreboard: [0, 2],
        menu: ICON_BUTTON,
    }),
    ...cutColumns(rows.status, { status: [0, 2.1], layoutButton: ICON_BUTTON }),
    suspensions: halves(rows.suspensions),
    recent: rows.recent,
})

/** One hand: all controls in the lower two-thirds, or on its side, at the right. */
function benchIn(safe: Rect, room: Room): Information & Controls {
    const bottom = safe.top + safe.height
    const top = Math.min(Math.ceil(room.height / 3), bottom - CONTROLS_HEIGHT)
    const { information, controls } =
        room.width > room.height
            ? cutColumns(safe, {
                  information: [280, 1],
                  controls: [2 * ROSTER_WIDTH + GAP[0], 2.5],
              })
            : cutRows(safe, {
                  information: [Math.max(top - safe.top, 130), 0],
                  controls: EVEN,
              })
    // On its side the column is far taller than these rows need.
    const used = {
        ...information,
        height: Math.min(information.height, information.width),
    }
    return {
        ...narrowInformation(cutRows(used, INFORMATION_ROWS)),
        ...stackedControls(controls),
    }
}

/** Score on top, log below, and where it fits, a roster under each thumb. */
function liveIn(safe: Rect): Information & Controls {
    if (safe.width < 2 * (ROSTER_WIDTH + GAP[0]) + PAD_WIDTH) {
        const { header, suspensions, status, recent } = INFORMATION_ROWS
        const rows = cutRows(safe, {
            header,
            suspensions,
            status,
            controls: [CONTROLS_HEIGHT, 14],
            recent,
        })
        return { ...narrowInformation(rows), ...stackedControls(rows.controls) }
    }
    const { header, news, middle, recent } = cutRows(safe, {
        header: [48, 0.8],
        news: [34, 0.25],
        middle: [ROSTER_HEIGHT, 6],
        recent: [MIN_TARGET, 0.7],
    })
    const columns = {
        home: [ROSTER_WIDTH, 1],
        leftGap: GAP,
        centre: [PAD_WIDTH, 1.5],
        rightGap: GAP,
        away: [ROSTER_WIDTH, 1],
    } as const
    const [above, below] = [
        cutColumns(news, columns),
        cutColumns(middle, columns),
    ]
    return {
        ...cutColumns(header, {
            back: ICON_BUTTON,
            balance: ICON_BUTTON,
            scoreboard: [0, 4],
            layoutButton: ICON_BUTTON,
            menu: ICON_BUTTON,
        }),
        suspensions: { home: above.home, away: above.away },
        status: above.centre,
        recent,
        ...padIn(below.centre),
        rosters: { home: below.home, away: below.away },
    }
}

export function taggingLayout(name: LayoutName, room: Room): TaggingLayout {
    const { width, height, insets } = room
    const safe = {
        left: insets.left,
        top: insets.top,
        width: width - insets.left - insets.right,
        height: height - insets.top - insets.bottom,
    }
    const shortSide = Math.min(width, height)
    return {
        ...(name === 'bench' ? benchIn(safe, room) : liveIn(safe)),
        textScale: Math.min(Math.max(shortSide / 560, 1), 1.45),
    }
}

export const zoneAt = (
    { zones }: TaggingLayout,
    point: Point,
): Zone | undefined => ZONES.find(zone => holds(zones[zone], point))

export interface TileGrid {
    columns: number
    width: number
    height: number
    /** The tiles do not fit at the smallest size. */
    scrolls: boolean
}

/** The grid that gives `count` tiles the longest short side. */
export function tileGrid(rect: Rect, count: number): TileGrid {
    const gridOf = (columns: number): TileGrid => ({
        columns,
        width: rect.width / columns,
        height: rect.height / Math.ceil(count / columns),
        scrolls: false,
    })
    const shortSide = (grid: TileGrid): number =>
        Math.min(grid.width, grid.height)
    const mostColumns = Math.max(1, Math.floor(rect.width / MIN_TARGET))
    const best = Array.from({ length: mostColumns }, (_, at) =>
        gridOf(at + 1),
    ).reduce((one, other) => (shortSide(other) > shortSide(one) ? other : one))
    if (best.height >= MIN_TARGET) {
        return best
    }
    // Half a row shows, so that the roster looks as if it goes on.
    const rows = Math.max(1, Math.floor(rect.height / MIN_TARGET - 0.5)) + 0.5
    return { ...gridOf(mostColumns), height: rect.height / rows, scrolls: true }
}
