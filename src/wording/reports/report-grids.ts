import { LineUpPlayer } from '@handball/types/match/line-up'
import { MatchReport } from '@handball/rules/reports/report'
import { Peak } from '@handball/rules/reports/score-flow'
import {
    FigureCell,
    FigureColumn,
    FigureGrid,
    FigureRow,
} from '@handball/types/reports/figure-grid'
import {
    KeeperLine,
    ORIGINS,
    SaveCount,
} from '@handball/rules/reports/goalkeeping'
import {
    PlayerLine,
    Tally,
    topScorers,
} from '@handball/rules/reports/box-score'
import { SIDES, Side } from '@handball/types/match/match'
import {
    ZONE_NAMES,
    numberText,
    playerText,
} from '@handball/wording/match/match-wording'
import { leadText, percentText, runText, spanText } from './report-wording'

const TOP_SCORERS = 5
const NOBODY_IN_GOAL = 'Nobody in goal, or not recorded'

interface Figure<Source> extends FigureColumn {
    cell: (source: Source) => FigureCell
}

const figure = <Source>(
    key: string,
    head: string,
    name: string,
    cell: (source: Source) => FigureCell,
): Figure<Source> => ({ key, head, name, cell })

const counted = (count: number): FigureCell => ({
    text: String(count),
    rank: count,
})

const share = (part: number, whole: number): FigureCell => ({
    text: percentText(part, whole),
    rank: whole > 0 ? part / whole : -1,
})

const tallied = (key: keyof Tally, head: string, name: string): Figure<Tally> =>
    figure(key, head, name, tally => counted(tally[key]))

const SHOOTING: Figure<Tally>[] = [
    tallied('goals', 'Goals', 'Goals'),
    tallied('shots', 'Shots', 'Shots'),
    figure('efficiency', 'Eff.', 'Efficiency', ({ goals, shots }) =>
        share(goals, shots),
    ),
    figure('seven', '7m', '7-metre goals/throws', tally => ({
        text: `${tally.sevenMeterGoals}/${tally.sevenMeterShots}`,
        rank: tally.sevenMeterGoals,
    })),
]

const PLAY: Figure<Tally>[] = [
    ...SHOOTING,
    tallied('turnovers', 'TO', 'Turnovers'),
    tallied('interceptions', 'Int.', 'Interceptions'),
    tallied('fouls', 'Fouls', 'Fouls'),
    tallied('suspensions', '2 min', 'Suspensions'),
]

const SAVES = figure<SaveCount>('saves', 'Saves', 'Saves', ({ saves }) =>
    counted(saves),
)
const FACED = figure<SaveCount>('faced', 'Faced', 'Shots faced', ({ faced }) =>
    counted(faced),
)
const SAVE_RATE = figure<SaveCount>(
    'rate',
    'Rate',
    'Save rate',
    ({ saves, faced }) => share(saves, faced),
)
const KEEPING = [SAVES, FACED, SAVE_RATE]

const rowOf = <Source>(
    figures: Figure<Source>[],
    source: Source,
    row: Omit<FigureRow, 'cells'>,
    testID: string,
): FigureRow => ({
    ...row,
    cells: figures.map(({ key, cell }) => ({
        ...cell(source),
        testID: `${testID}-${key}`,
    })),
})

const TOTAL = { key: 'total', name: 'Total' }

const playerRow = (
    figures: Figure<Tally>[],
    side: Side,
    line: PlayerLine,
): FigureRow =>
    rowOf(
        figures,
        line.tally,
        {
            key: line.player?.id ?? 'team',
            name: playerText(line.player),
        },
        `stat-${side}-${line.player?.number ?? 'team'}`,
    )

export function playersGrid({ box }: MatchReport, side: Side): FigureGrid {
    const { lines, total } = box[side]
    const sentOff = lines
        .filter(line => line.disqualified)
        .map(line => playerText(line.player))
    return {
        id: `players-${side}`,
        corner: 'Player',
        columns: PLAY,
        rows: lines.map(line => playerRow(PLAY, side, line)),
        total: rowOf(PLAY, total, TOTAL, `stat-${side}-total`),
        legend: [
            sentOff.length > 0 && `Disqualified: ${sentOff.join(', ')}`,
            PLAY.filter(({ head, name }) => head !== name)
                .map(({ head, name }) => `${head}: ${name.toLowerCase()}`)
                .join(' · '),
        ]
            .filter(Boolean)
            .join('\n'),
    }
}

export const scorersGrid = ({ box }: MatchReport, side: Side): FigureGrid => ({
    id: `scorers-${side}`,
    corner: 'Player',
    columns: SHOOTING,
    rows: topScorers(box[side], TOP_SCORERS).map(line =>
        playerRow(SHOOTING, side, line),
    ),
})

const keeperId = (side: Side, player?: LineUpPlayer): string =>
    `gk-${side}-${player?.number ?? 'empty'}`

const keeperName = (player?: LineUpPlayer): string =>
    player ? playerText(player) : NOBODY_IN_GOAL

export function keepersGrid(
    { goalkeeping }: MatchReport,
    side: Side,
): FigureGrid {
    const { lines, total } = goalkeeping[side]
    return {
        id: `keepers-${side}`,
        corner: 'Goalkeeper',
        columns: KEEPING,
        rows: lines.map(({ player, from }) =>
            rowOf(
                KEEPING,
                from.all,
                { key: player?.id ?? 'empty', name: keeperName(player) },
                keeperId(side, player),
            ),
        ),
        total: rowOf(KEEPING, total.from.all, TOTAL, `gk-${side}-total`),
    }
}

/** A row for each origin and a column for each keeper, which suits a phone. */
export function originsGrid(
    { goalkeeping }: MatchReport,
    side: Side,
): FigureGrid {
    const { lines, total } = goalkeeping[side]
    const cell = (
        line: KeeperLine,
        origin: keyof KeeperLine['from'],
    ): FigureCell => {
        const { saves, faced } = line.from[origin]
        const id =
            line === total ? `gk-${side}-total` : keeperId(side, line.player)
        return {
            ...share(saves, faced),
            detail: faced > 0 ? `${saves}/${faced}` : undefined,
            testID: `${id}-${origin}`,
        }
    }
    // Keepers who faced no shot come last, where a phone may hide them.
    const shown = [
        ...lines.filter(line => line.from.all.faced > 0),
        total,
        ...lines.filter(line => line.from.all.faced === 0),
    ]
    return {
        id: `origins-${side}`,
        corner: 'Saves by origin',
        columns: shown.map(line =>
            line === total
                ? { key: 'total', head: 'All', name: 'All' }
                : {
                      key: line.player?.id ?? 'empty',
                      head: line.player ? numberText(line.player) : 'None',
                      name: keeperName(line.player),
                  },
        ),
        rows: ORIGINS.map(origin => ({
            key: origin,
            name: origin === 'unknown' ? 'Unknown origin' : ZONE_NAMES[origin],
            cells: shown.map(line => cell(line, origin)),
        })),
        total: { ...TOTAL, cells: shown.map(line => cell(line, 'all')) },
    }
}

const teamColumns = ({ lineUps }: MatchReport): FigureColumn[] =>
    SIDES.map(side => ({
        key: side,
        head: lineUps[side].team.shortName,
        name: lineUps[side].team.name,
    }))

const teamRow = <Source>(
    { key, name, cell }: Figure<Source>,
    sourceOf: (side: Side) => Source,
): FigureRow => ({
    key,
    name,
    // No rank: goals and fouls cannot be put in one order.
    cells: SIDES.map(side => ({
        ...cell(sourceOf(side)),
        rank: undefined,
        testID: `${key}-${side}`,
    })),
})

export const teamsGrid = (report: MatchReport): FigureGrid => ({
    id: 'teams',
    corner: '',
    columns: teamColumns(report),
    rows: [
        ...PLAY.map(one => teamRow(one, side => report.box[side].total)),
        ...[SAVES, SAVE_RATE].map(one =>
            teamRow(one, side => report.goalkeeping[side].total.from.all),
        ),
    ],
})

const peakRow = (
    { flow }: MatchReport,
    key: 'lead' | 'run',
    name: string,
    textOf: (peak?: Peak) => string,
): FigureRow =>
    teamRow(
        figure<Peak | undefined>(key, name, name, peak => ({
            text: textOf(peak),
            detail: peak && spanText(peak),
        })),
        side => flow[key][side],
    )

export const peaksGrid = (report: MatchReport): FigureGrid => ({
    id: 'peaks',
    corner: '',
    columns: teamColumns(report),
    rows: [
        peakRow(report, 'lead', 'Biggest lead', leadText),
        peakRow(report, 'run', 'Best run', runText),
    ],
})

/** The highest first; equals keep their order. */
export const sortedRows = (rows: FigureRow[], column: number): FigureRow[] =>
    rows
        .map((row, position) => ({
            row,
            position,
            rank: row.cells[column]?.rank ?? 0,
        }))
        .sort(
            (one, other) =>
                other.rank - one.rank || one.position - other.position,
        )
        .map(({ row }) => row)
