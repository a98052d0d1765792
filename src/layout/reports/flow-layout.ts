import { MatchReport } from '@handball/rules/reports/report'
import { periodsOf } from '@handball/rules/match/periods'
import { SIDES, Side } from '@handball/types/match/match'
import { leadText, runText } from '@handball/wording/reports/report-wording'

// Above and below the plot lie a lane for the lead's label and one for the run's.
const MARGIN = { left: 30, right: 14, lanes: 46, minutes: 20 }
const MIN_REACH = 2
const MAX_GRID_LINES = 7
const MIN_RUN_WIDTH = 3
const LABEL_HALF_WIDTH = 34

export interface Point {
    x: number
    y: number
}

export interface Label extends Point {
    text: string
}

export interface SideMarks {
    side: Side
    /** The outline of the time that the team was ahead. */
    area: string
    lead?: { dot: Point; label: Label }
    run?: Point & { width: number; label: Label }
}

export interface FlowLayout {
    left: number
    right: number
    top: number
    bottom: number
    levelY: number
    halfX: number
    line: string
    goalLines: Label[]
    minutes: Label[]
    sides: SideMarks[]
}

/** Where everything in the score flow chart goes. The home team's lead is up. */
export function flowLayout(
    { match, actions, flow }: MatchReport,
    width: number,
    height: number,
): FlowLayout {
    const { left } = MARGIN
    const right = width - MARGIN.right
    const top = MARGIN.lanes
    const bottom = height - MARGIN.lanes - MARGIN.minutes
    const up = Math.max(flow.lead.home?.goals ?? 0, MIN_REACH)
    const down = Math.max(flow.lead.away?.goals ?? 0, MIN_REACH)
    const fullSec = periodsOf(match).at(-1)?.endSec ?? 0
    const endSec =
        match.status === 'finished'
            ? fullSec
            : Math.max(match.clockSec, actions.at(-1)?.clockSec ?? 0)

    const xOf = (sec: number): number =>
        left + (right - left) * Math.min(sec / fullSec, 1)
    const yOf = (ahead: number): number =>
        top + ((bottom - top) * (up - ahead)) / (up + down)
    const pathOf = (limit: (ahead: number) => number): string =>
        [
            `M${left} ${yOf(0)}`,
            ...flow.changes.map(
                ({ clockSec, score }) =>
                    `H${xOf(clockSec).toFixed(1)}V${yOf(limit(score.home - score.away)).toFixed(1)}`,
            ),
            `H${xOf(endSec)}`,
        ].join('')
    const labelAt = (x: number, y: number, text: string): Label => ({
        x: Math.min(
            Math.max(x, left + LABEL_HALF_WIDTH),
            width - LABEL_HALF_WIDTH,
        ),
        y,
        text,
    })

    function marksOf(side: Side): SideMarks {
        const sign = side === 'home' ? 1 : -1
        const [lead, run] = [flow.lead[side], flow.run[side]]
        const marks: SideMarks = {
            side,
            area: `${pathOf(ahead => (ahead * sign > 0 ? ahead : 0))}V${yOf(0)}Z`,
        }
        if (lead) {
            const dot = { x: xOf(lead.toSec), y: yOf(sign * lead.goals) }
            marks.lead = {
                dot,
                label: labelAt(
                    dot.x,
                    dot.y - sign * 14,
                    `Lead ${leadText(lead)}`,
                ),
            }
        }
        if (run) {
            const [from, to] = [xOf(run.fromSec), xOf(run.toSec)]
            const y = (side === 'home' ? top : bottom) - sign * 27
            marks.run = {
                x: from,
                y,
                width: Math.max(to - from, MIN_RUN_WIDTH),
                label: labelAt(
                    (from + to) / 2,
                    y - sign * 11,
                    `Run of ${runText(run)}`,
                ),
            }
        }
        return marks
    }

    const gap = Math.ceil((up + down) / MAX_GRID_LINES)
    const goalLines: Label[] = []
    for (let ahead = -Math.floor(down / gap) * gap; ahead <= up; ahead += gap) {
        goalLines.push({
            x: left - 6,
            y: yOf(ahead),
            text: ahead === 0 ? '0' : `+${Math.abs(ahead)}`,
        })
    }
    const parts = match.halfLengthSec % 900 === 0 ? 6 : 2
    return {
        left,
        right,
        top,
        bottom,
        levelY: yOf(0),
        halfX: xOf(match.halfLengthSec),
        line: pathOf(ahead => ahead),
        goalLines,
        minutes: Array.from({ length: parts + 1 }, (_, part) => {
            const sec = (fullSec * part) / parts
            return {
                x: xOf(sec),
                y: height - MARGIN.minutes / 2,
                text: `${Math.round(sec / 60)}′`,
            }
        }),
        sides: SIDES.map(marksOf),
    }
}
