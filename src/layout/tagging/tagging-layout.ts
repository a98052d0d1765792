import { BySide } from '@handball/types/match/match'
import { MIN_TARGET } from '@handball/theme/tokens'
import {
    ControlsLayout,
    SIDE_BY_SIDE,
    TIGHT_TARGET,
    sideBySideControls,
    stackedControls,
    stackedHeight,
    teamColumns,
    threeColumns,
} from './controls-layout'
import { EVEN, Rect, Share, cutColumns, cutRows } from '@handball/utils/rects'

export type LayoutName = 'bench' | 'live'

export interface Room {
    width: number
    height: number
    insets: { top: number; right: number; bottom: number; left: number }
    /** How much of the window lies above it, as a video does. */
    windowAbove?: number
}

interface ScoreboardLayout {
    scores: BySide<Rect>
    clock: Rect
}

interface Information extends ScoreboardLayout {
    back: Rect
    menu: Rect
    /** Each team's suspensions, or its throws in a shoot-out. */
    strips: BySide<Rect>
    status: Rect
    /** Where a notice goes that is too long for `status`. It covers no control. */
    longNotice: Rect
    /** These two are left out where they would squeeze the controls. */
    recent?: Rect
    layoutButton?: Rect
}

/** Every part has a fixed place, so nothing shifts under a thumb during play. */
export type TaggingLayout = Information & ControlsLayout & { textScale: number }

const ICON_BUTTON: Share = [MIN_TARGET, 0.06]
const HEADER: Share = [48, 1.5]
const STRIPS: Share = [28, 0.3]
const RECENT: Share = [MIN_TARGET, 0.9]
const STATUS: Share = [MIN_TARGET, 0.4]
const INFORMATION_HEIGHT = HEADER[0] + STRIPS[0] + RECENT[0] + STATUS[0]
/** Parts are left out before the targets shrink to less than this share of their size. */
const LEAST_SQUEEZE = 0.82

const textScaleOf = (...ratios: number[]): number =>
    Math.min(Math.max(Math.min(...ratios), 1), 1.5)

function scoreboardIn(rect: Rect): ScoreboardLayout {
    const gap: Share = [0, 0.06]
    const { home, clock, away } = cutColumns(rect, {
        home: EVEN,
        gap,
        clock: [Math.min(rect.width * 0.42, rect.height * 2.4), 0],
        secondGap: gap,
        away: EVEN,
    })
    return { scores: { home, away }, clock }
}

function headerIn(
    row: Rect,
): ScoreboardLayout & Pick<Information, 'back' | 'menu'> {
    const { back, scoreboard, menu } = cutColumns(row, {
        back: ICON_BUTTON,
        scoreboard: [0, 4],
        menu: ICON_BUTTON,
    })
    return { back, menu, ...scoreboardIn(scoreboard) }
}

/** Bench keeps all controls in the lower two-thirds, for one hand. Live Tagging has the log below. */
function upright(
    name: LayoutName,
    safe: Rect,
    { height, windowAbove = 0 }: Room,
    places: BySide<number>,
): TaggingLayout {
    const least = stackedHeight(safe.width)
    const third = Math.ceil((windowAbove + height) / 3) - windowAbove - safe.top
    const tight = TIGHT_TARGET / MIN_TARGET
    const above = Math.max(
        Math.min(third, safe.height - least * tight),
        INFORMATION_HEIGHT * tight,
    )
    const bench = cutRows(safe, {
        information: [above, 0],
        controls: [least * tight, 1],
    })
    const rows =
        name === 'bench'
            ? {
                  ...cutRows(bench.information, {
                      header: HEADER,
                      strips: STRIPS,
                      recent: RECENT,
                      status: STATUS,
                  }),
                  controls: bench.controls,
              }
            : cutRows(safe, {
                  header: HEADER,
                  strips: STRIPS,
                  status: STATUS,
                  controls: [least, 9],
                  recent: RECENT,
              })
    const { status, layoutButton } = cutColumns(rows.status, {
        status: [0, 4],
        layoutButton: ICON_BUTTON,
    })
    return {
        ...headerIn(rows.header),
        ...stackedControls(rows.controls, places),
        strips: teamColumns(rows.strips),
        recent: rows.recent,
        status,
        longNotice: status,
        layoutButton,
        textScale: textScaleOf(safe.width / 420, safe.height / 720),
    }
}

/** In part of a screen, such as below a video. */
function cramped(safe: Rect, places: BySide<number>): TaggingLayout {
    const { header, strips, status, controls } = cutRows(safe, {
        header: [MIN_TARGET, 0],
        strips: [20, 0],
        status: [30, 0],
        controls: [stackedHeight(safe.width), 1],
    })
    return {
        ...headerIn(header),
        ...stackedControls(controls, places),
        strips: teamColumns(strips),
        status,
        longNotice: status,
        textScale: 1,
    }
}

/** Live Tagging has a line-up under each thumb and the log below. Bench has the actions at the right. */
function onItsSide(
    name: LayoutName,
    safe: Rect,
    places: BySide<number>,
): TaggingLayout {
    const header: Share = [48, 0.8]
    const news: Share = [32, 0.3]
    const recent: Share = [MIN_TARGET, 0.5]
    const controls: Share = [SIDE_BY_SIDE.height, 6]
    const rows = cutRows(
        safe,
        name === 'bench'
            ? { header, recent, news, controls }
            : { header, news, controls, recent },
    )
    const padPlace = name === 'bench' ? 'right' : 'middle'
    const { pad: status, home, away } = threeColumns(rows.news, padPlace)
    const { back, scoreboard, layoutButton, menu } = cutColumns(rows.header, {
        back: ICON_BUTTON,
        balance: ICON_BUTTON,
        scoreboard: [0, 2.5],
        layoutButton: ICON_BUTTON,
        menu: ICON_BUTTON,
    })
    return {
        back,
        layoutButton,
        menu,
        ...scoreboardIn(scoreboard),
        ...sideBySideControls(rows.controls, places, padPlace),
        strips: { home, away },
        status,
        longNotice: rows.news,
        recent: rows.recent,
        textScale: textScaleOf(safe.width / 780, safe.height / 480),
    }
}

/** `places` is how many tiles each team's grid must hold. */
export function taggingLayout(
    name: LayoutName,
    room: Room,
    places: BySide<number>,
): TaggingLayout {
    const { insets } = room
    const width = room.width - insets.left - insets.right
    const height = room.height - insets.top - insets.bottom
    const safe = { left: insets.left, top: insets.top, width, height }
    const uprightFit = height / (INFORMATION_HEIGHT + stackedHeight(width))
    if (width > height && width / SIDE_BY_SIDE.width >= LEAST_SQUEEZE) {
        return onItsSide(name, safe, places)
    }
    return uprightFit >= LEAST_SQUEEZE
        ? upright(name, safe, room, places)
        : cramped(safe, places)
}
