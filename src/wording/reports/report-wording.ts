import { MatchReport } from '@handball/rules/reports/report'
import { Origin } from '@handball/types/reports/origins'
import { PdfSection } from '@handball/types/match/match-log'
import { Peak } from '@handball/rules/reports/score-flow'
import { clockText } from '@handball/utils/clock-text'
import { dateText } from '@handball/utils/date-text'
import { readClock } from '@handball/rules/match/clock'
import { BySide, Match } from '@handball/types/match/match'
import { Period, Stage, periodAfter } from '@handball/rules/match/periods'
import {
    ZONE_NAMES,
    scoreText,
    shootOutText,
} from '@handball/wording/match/match-wording'

export const NO_FIGURE = '–'

export const SECTION_NAMES: Record<PdfSection, string> = {
    players: 'Players',
    keepers: 'Goalkeepers',
    map: 'Shot map',
    chart: 'Score flow',
    log: 'Action log',
}

/** Each follows a team's name in the chart's legend. */
export const LEAD_NOTES = {
    home: ' leads above the line',
    away: ' leads below the line',
}

export const percentText = (part: number, whole: number): string =>
    whole > 0 ? `${Math.round((100 * part) / whole)} %` : NO_FIGURE

export const leadText = (lead?: Peak): string =>
    lead ? `+${lead.goals}` : NO_FIGURE

export const runText = (run?: Peak): string =>
    run ? String(run.goals) : NO_FIGURE

/** `12:05`, or `12:05–15:40`. */
export const spanText = ({ fromSec, toSec }: Peak): string =>
    [...new Set([fromSec, toSec])].map(clockText).join('–')

export interface ResultLine {
    /** It starts the test ids of its two figures. */
    key: string
    name: string
    score: BySide<number>
}

function breakAfter(
    match: Match,
    period: Period,
): Omit<ResultLine, 'score'> | undefined {
    const { number, stage, shortName } = period
    const next = periodAfter(match, number)
    if (!next || next.stage === 'shootOut') {
        return undefined
    }
    if (next.stage === 'regular') {
        // Until a period is over, its goals are not the score at the break yet.
        const isOver =
            match.period > number ||
            match.status === 'halftime' ||
            match.status === 'finished'
        const name =
            match.periodCount === 3 ? `After ${shortName}` : 'Half-time'
        if (number > 1) {
            return isOver ? { key: `after-${number}`, name } : undefined
        }
        return { key: 'halftime', name: isOver ? name : period.name }
    }
    if (next.stage === stage) {
        return undefined
    }
    return stage === 'regular'
        ? { key: 'fulltime', name: 'Full time' }
        : { key: 'extratime', name: 'After first extra time' }
}

/** The score at each break: half-time, and before each extra time. */
export const resultLines = ({
    match,
    periodScores,
}: MatchReport): ResultLine[] =>
    periodScores.flatMap(({ period, score }) => {
        const line = breakAfter(match, period)
        return line ? { ...line, score } : []
    })

/** `33–33, 4–3 on 7-metre throws`. Nothing for a match within regular time. */
export function decisionText({
    match,
    score,
    shootOutScore,
}: MatchReport): string | undefined {
    if (shootOutScore) {
        return `${scoreText(score)}, ${shootOutText(shootOutScore)}`
    }
    return match.extraHalfLengthsSec?.length
        ? `${scoreText(score)} ${match.status === 'finished' ? 'after' : 'in'} extra time`
        : undefined
}

export interface MatchPart {
    name: string
    periods: number[]
}

const STAGE_NAMES: Partial<Record<Stage, string>> = {
    extraTime: 'Extra time',
    secondExtraTime: '2nd extra time',
}

/** What the figures can be narrowed to. The short halves of an extra time go together. */
export function matchParts({ periodScores }: MatchReport): MatchPart[] {
    const parts = new Map<string, number[]>()
    for (const { period } of periodScores) {
        const name = STAGE_NAMES[period.stage] ?? period.shortName
        parts.set(name, [...(parts.get(name) ?? []), period.number])
    }
    return [...parts].map(([name, periods]) => ({ name, periods }))
}

/** `9 Jan 2027 · League · Not finished, at 12:05` */
export const occasionText = (match: Match, now: number): string =>
    [
        dateText(match.date),
        match.competition,
        match.status !== 'finished' &&
            `Not finished, at ${clockText(readClock(match, now).clockSec)}`,
    ]
        .filter(Boolean)
        .join(' · ')

const pairingText = ({ lineUps }: MatchReport): string =>
    `${lineUps.home.team.name} - ${lineUps.away.team.name}`

/** Names the match in the CSV and in file names, which then sort by date. */
export const matchTitle = (report: MatchReport): string =>
    `${report.match.date} ${pairingText(report)}`

export const ORIGIN_NAMES: Record<Origin, string> = {
    ...ZONE_NAMES,
    unknown: 'Unknown origin',
}
