import { MatchReport } from '@handball/rules/reports/report'
import { Operation } from '@handball/store/types'
import { Season } from '@handball/rules/reports/season'
import { Settings } from '@handball/types/settings/settings'
import { Team } from '@handball/types/teams/team'
import { causeText } from '@handball/utils/text'
import { errorShown } from '@handball/store/notice-state'
import { matchCsv } from '@handball/wording/reports/match-csv'
import { matchTitle } from '@handball/wording/reports/report-wording'
import { seasonCsv } from '@handball/wording/reports/season-csv'
import { selectSettings } from '@handball/store/selectors'
import { shareTextFile } from '@handball/services/device/share'

const shareAs =
    (
        title: string,
        textWith: (separator: Settings['csvSeparator']) => string,
    ): Operation<Promise<void>> =>
    async (dispatch, getState) => {
        try {
            await shareTextFile({
                name: `${title}.csv`,
                mimeType: 'text/csv',
                text: textWith(selectSettings(getState()).csvSeparator),
            })
        } catch (error) {
            dispatch(errorShown(`The CSV was not shared (${causeText(error)})`))
        }
    }

export const shareCsv = (report: MatchReport): Operation<Promise<void>> =>
    shareAs(matchTitle(report), separator => matchCsv(report, separator))

export const shareSeasonCsv = (
    team: Team,
    season: Season,
): Operation<Promise<void>> =>
    shareAs(`${team.name} season`, separator => seasonCsv(season, separator))
