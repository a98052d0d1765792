import { Match } from '@handball/types/match/match'
import { MatchReport } from '@handball/rules/reports/report'
import { Origin } from '@handball/types/reports/origins'
import { PdfSection } from '@handball/types/match/match-log'
import { Peak } from '@handball/rules/reports/score-flow'
import { ZONE_NAMES } from '@handball/wording/match/match-wording'
import { clockText } from '@handball/utils/clock-text'
import { dateText } from '@handball/utils/date-text'
import { readClock } from '@handball/rules/match/clock'

export const NO_FIGURE = '–'

export const SECTION_NAMES: Record<PdfSection, string> = {
    players: 'Players',
    keepers: 'Goalkeepers',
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

/** Until the half is over, its goals are not the half-time score yet. */
export const firstHalfName = ({ period, status }: Match): string =>
    period === 2 || status === 'halftime' || status === 'finished'
        ? 'Half-time'
        : 'First half'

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
