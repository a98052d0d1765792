import { MatchReport } from '@handball/rules/reports/report'
import { Settings } from '@handball/types/settings/settings'
import { clockText } from '@handball/utils/clock-text'
import { csvText } from './csv-text'
import { matchTitle } from './report-wording'
import { originOf } from '@handball/rules/match/actions'
import { playerOf } from '@handball/rules/teams/roster'
import { sideOf } from '@handball/rules/match/sides'

const COLUMNS = [
    'match',
    'period',
    'clock',
    'team',
    'player number',
    'type',
    'origin',
]

/** `00:25:30`, since a spreadsheet reads `25:30` as hours and minutes. */
const spreadsheetTime = (sec: number): string =>
    `${String(Math.floor(sec / 3600)).padStart(2, '0')}:${clockText(sec % 3600)}`

/** One row for each action. */
export function matchCsv(
    report: MatchReport,
    delimiter: Settings['csvSeparator'],
): string {
    const title = matchTitle(report)
    const rows = report.actions.map(action => {
        const lineUp = report.lineUps[sideOf(report.match, action.teamId)]
        return [
            title,
            action.period,
            spreadsheetTime(action.clockSec),
            lineUp.team.name,
            playerOf(lineUp, action.playerId)?.number,
            action.type,
            originOf(action),
        ]
    })
    return csvText([COLUMNS, ...rows], delimiter)
}
