import { MatchReport } from '@handball/rules/reports/report'
import Papa from 'papaparse'
import { Settings } from '@handball/types/settings/settings'
import { clockText } from '@handball/utils/clock-text'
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

// papaparse's own pattern lets a formula with a line break in it through.
const FORMULA = /^\s*[=+\-@]|^[\t\r]/

/** `00:25:30`, since a spreadsheet reads `25:30` as hours and minutes. */
const sheetClockText = (sec: number): string =>
    `${String(Math.floor(sec / 3600)).padStart(2, '0')}:${clockText(sec % 3600)}`

/** One row for each action. The mark at the start tells Excel that it is UTF-8. */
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
            sheetClockText(action.clockSec),
            lineUp.team.name,
            playerOf(lineUp, action.playerId)?.number,
            action.type,
            originOf(action),
        ]
    })
    return (
        Papa.BYTE_ORDER_MARK +
        Papa.unparse([COLUMNS, ...rows], {
            delimiter,
            newline: '\r\n',
            escapeFormulae: FORMULA,
            // A spreadsheet that expects the other separator must not split a name.
            quotes: (cell: unknown) => /[,;\t]/.test(String(cell)),
        })
    )
}
