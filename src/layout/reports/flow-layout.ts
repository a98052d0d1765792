import { Coordinates } from '@handball/utils/rects'
import { MatchActionType } from '@handball/types/match/action-types'
import { MatchReport } from '@handball/rules/reports/report'
import { sideOf } from '@handball/rules/match/sides'
import { traitsOf } from '@handball/rules/match/actions'
import { Period, periodsOf } from '@handball/rules/match/periods'
import { SIDES, Side } from '@handball/types/match/match'
import { leadText, runText } from '@handball/wording/reports/report-wording'

// Above and below the plot lie a lane for the lead's label and one for the run's.
const MARGIN = { left: 30, right: 14, lanes: 46, minutes: 20 }
const MIN_REACH = 2
const MAX_GRID_LINES = 7
const MIN_RUN_WIDTH = 3
const LABEL_HALF_WIDTH = 34
const MIN_MINUTE_GAP = 26
export const BADGE_SIZE = 14
const BADGE_LANE = BADGE_SIZE + 2
const LEGEND_LANE = 16

/** What can turn a match, and so is marked at its time. */
const BADGE_LETTERS: Partial<Record<MatchActionType, string>> = {
    timeout: 'T',
    redCard: 'R',
    blueCard: 'B',
}

export interface Label extends Coordinates {
    text: string
}

export interface Badge extends Label {
    type: MatchActionType
}

export interface SideMarks {
    side: Side
    /** The outline of the time that the team was ahead. */
    area: string
    lead?: { dot: Coordinates; label: Label }
    run?: Coordinates & { width: number; label: Label }
    badges: Badge[]
}

export interface FlowLayout {
    left: number
    right: number
    top: number
    bottom: number
    levelY: number
    /** Where one period ends and the next starts. */
    breakXs: number[]
    line: string
    goalLines: Label[]
    minutes: Label[]
    sides: SideMarks[]
    /** Explains the badges, if there are any. */
    legend?: Label
}

/** The ends of the match and of its periods come first, where not all have room. */
function minuteLabels(
    periods: Period[],
    xOf: (sec: number) => number,
    y: number,
): Label[] {
    const ends = periods.map(({ endSec }) => endSec)
    const thirds = periods.flatMap(({ startSec, endSec }) => {
        const third = (endSec - startSec) / 3
        return third % 300 === 0 ? [startSec + third, endSec - third] : []
    })
    const labels: Label[] = []
    for (const sec of [0, ...ends.slice(-1), ...ends, ...thirds]) {
        const x = xOf(sec)
        if (labels.every(other => Math.abs(other.x - x) >= MIN_MINUTE_GAP)) {
            labels.push({ x, y, text: `${Math.round(sec / 60)}′` })
        }
    }
    return labels.sort((one, other) => one.x - other.x)
}

/** Of two badges that would overlap, the earlier gives way to the left. */
function spreadOut(badges: Badge[]): Badge[] {
    let limit = Infinity
    return badges
        .map((badge, before) => ({
            ...badge,
            x: Math.max(badge.x, (before + 0.5) * BADGE_LANE),
        }))
        .reverse()
        .map(badge => {
            limit = Math.min(badge.x, limit - BADGE_LANE)
            return { ...badge, x: limit }
        })
        .reverse()
}

/** Where everything in the score flow chart goes. The home team's lead is up. */
export function flowLayout(
    { match, actions, flow }: MatchReport,
    width: number,
    height: number,
): FlowLayout {
    const { left } = MARGIN
    const right = width - MARGIN.right
    const marked = actions.filter(({ type }) => BADGE_LETTERS[type])
    const hasBadges = marked.length > 0
    const top = MARGIN.lanes + (hasBadges ? BADGE_LANE : 0)
    const foot = height - (hasBadges ? LEGEND_LANE : 0)
    const bottom = foot - MARGIN.minutes - top
    const up = Math.max(flow.lead.home?.goals ?? 0, MIN_REACH)
    const down = Math.max(flow.lead.away?.goals ?? 0, MIN_REACH)
    const periods = periodsOf(match).filter(({ stage }) => stage !== 'shootOut')
    const fullSec = periods.at(-1)?.endSec ?? 0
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
        const edge = side === 'home' ? top : bottom
        const marks: SideMarks = {
            side,
            area: `${pathOf(ahead => (ahead * sign > 0 ? ahead : 0))}V${yOf(0)}Z`,
            badges: spreadOut(
                marked
                    .filter(({ teamId }) => sideOf(match, teamId) === side)
                    .map(({ type, clockSec }) => ({
                        type,
                        text: BADGE_LETTERS[type] ?? '',
                        x: xOf(clockSec),
                        y: edge - sign * (MARGIN.lanes + BADGE_LANE / 2),
                    })),
            ),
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
            const y = edge - sign * 27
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
    const explained = Object.entries(BADGE_LETTERS).flatMap(
        ([type, letter]) => {
            const action = marked.find(one => one.type === type)
            return action
                ? `${letter}: ${traitsOf(action).name.toLowerCase()}`
                : []
        },
    )
    return {
        left,
        right,
        top,
        bottom,
        levelY: yOf(0),
        breakXs: periods.slice(1).map(({ startSec }) => xOf(startSec)),
        line: pathOf(ahead => ahead),
        goalLines,
        minutes: minuteLabels(periods, xOf, foot - MARGIN.minutes / 2),
        legend: hasBadges
            ? {
                  x: width / 2,
                  y: foot + LEGEND_LANE / 2,
                  text: explained.join(' · '),
              }
            : undefined,
        sides: SIDES.map(marksOf),
    }
}
