import { ORIGINS } from '@handball/types/reports/origins'
import { RESULT_FIGURES } from './season-grids'
import { Season } from '@handball/rules/reports/season'
import { Settings } from '@handball/types/settings/settings'
import { csvText } from './csv-text'
import {
    KeeperLine,
    emptyKeeperLine,
} from '@handball/rules/reports/goalkeeping'
import { Tally, emptyTally } from '@handball/rules/reports/box-score'

type Row = Record<string, string | number | undefined>

const playCounts = (tally: Tally): Row => ({
    goals: tally.goals,
    shots: tally.shots,
    turnovers: tally.turnovers,
    interceptions: tally.interceptions,
    fouls: tally.fouls,
    suspensions: tally.suspensions,
    'yellow cards': tally.yellowCards,
    disqualifications: tally.disqualifications,
})

const originCounts = ({ from }: Tally): Row =>
    Object.fromEntries(
        ORIGINS.flatMap(origin => [
            [`${origin} goals`, from[origin].goals],
            [`${origin} shots`, from[origin].shots],
        ]),
    )

const countsOf = (
    tally: Tally,
    keeper: KeeperLine = emptyKeeperLine(),
): Row => ({
    ...playCounts(tally),
    saves: keeper.from.all.saves,
    'shots faced': keeper.from.all.faced,
    ...originCounts(tally),
})

/** Counts only, which a spreadsheet can sum: a row for each player, for nobody, and for the team. */
export function seasonCsv(
    { results, box, goalkeeping }: Season,
    separator: Settings['csvSeparator'],
): string {
    const lines = box.lines.every(line => line.player)
        ? [...box.lines, { tally: emptyTally() }]
        : box.lines
    const rows = lines.map(({ player, matches, tally }): Row => ({
        'player number': player?.number,
        player: player?.name ?? 'Team',
        matches: player && matches,
        ...countsOf(
            tally,
            goalkeeping.lines.find(line => line.player?.id === player?.id),
        ),
    }))
    const total: Row = {
        'player number': undefined,
        player: 'Total',
        matches: results.played,
        ...countsOf(box.total, goalkeeping.total),
        ...Object.fromEntries(
            RESULT_FIGURES.map(({ name, cell }) => [
                name.toLowerCase(),
                cell(results).text,
            ]),
        ),
    }
    const columns = Object.keys(total)
    return csvText(
        [
            columns,
            ...[...rows, total].map(row => columns.map(column => row[column])),
        ],
        separator,
    )
}
