import { SaveCount } from '@handball/rules/reports/goalkeeping'
import { Tally } from '@handball/rules/reports/box-score'
import { percentText } from './report-wording'
import { FigureCell, FigureColumn } from '@handball/types/reports/figure-grid'

/** A figure's names, and how it is read from a tally. */
export interface Figure<Source> extends FigureColumn {
    cell: (source: Source) => FigureCell
}

export const figureOf = <Source>(
    key: string,
    head: string,
    name: string,
    cell: (source: Source) => FigureCell,
): Figure<Source> => ({ key, head, name, cell })

export const countCell = (count: number): FigureCell => ({
    text: String(count),
    rank: count,
    nil: count === 0,
})

export const rateCell = (part: number, whole: number): FigureCell => ({
    text: percentText(part, whole),
    rank: whole > 0 ? part / whole : -1,
    nil: whole === 0,
})

const tallied = (
    count: Exclude<keyof Tally, 'from'>,
    head: string,
    name: string,
    key: string = count,
): Figure<Tally> => figureOf(key, head, name, tally => countCell(tally[count]))

export const EFFICIENCY = figureOf<Tally>(
    'efficiency',
    'Eff.',
    'Efficiency',
    ({ goals, shots }) => rateCell(goals, shots),
)

/** An estimate: attacks are not logged, and a rebound makes two of one. */
const ATTACK_EFFICIENCY = figureOf<Tally>(
    'attack',
    'Attack',
    'Attack efficiency (estimate)',
    ({ goals, shots, turnovers }) => rateCell(goals, shots + turnovers),
)

export const TURNOVERS = tallied('turnovers', 'TO', 'Turnovers')
const YELLOW_CARDS = tallied('yellowCards', 'Yellow', 'Yellow cards', 'yellow')
const DISQUALIFICATIONS = tallied(
    'disqualifications',
    'Red',
    'Disqualifications',
    'red',
)
const TIMEOUTS = tallied('timeouts', 'Time-outs', 'Time-outs')

export const SHOOTING_FIGURES: Figure<Tally>[] = [
    tallied('goals', 'Goals', 'Goals'),
    tallied('shots', 'Shots', 'Shots'),
    EFFICIENCY,
    figureOf('seven', '7m', '7-metre goals/throws', ({ from }) => {
        const { goals, shots } = from['7m']
        return { text: `${goals}/${shots}`, rank: goals, nil: shots === 0 }
    }),
]

const hasCardsOrTimeouts = ({ cards, timeouts }: Tally): boolean =>
    cards + timeouts > 0

/** Cards get no columns where `overall` shows that nobody logs them. */
export const playerFigures = (overall: Tally): Figure<Tally>[] => [
    ...SHOOTING_FIGURES,
    TURNOVERS,
    tallied('interceptions', 'Int.', 'Interceptions'),
    tallied('fouls', 'Fouls', 'Fouls'),
    tallied('suspensions', '2 min', 'Suspensions'),
    ...(hasCardsOrTimeouts(overall) ? [YELLOW_CARDS] : []),
    ...(hasCardsOrTimeouts(overall) || overall.disqualifications > 0
        ? [DISQUALIFICATIONS]
        : []),
]

export const teamFigures = (overall: Tally): Figure<Tally>[] => [
    ...playerFigures(overall).flatMap(figure =>
        figure === EFFICIENCY ? [figure, ATTACK_EFFICIENCY] : figure,
    ),
    ...(hasCardsOrTimeouts(overall) ? [TIMEOUTS] : []),
]

export const SAVES = figureOf<SaveCount>(
    'saves',
    'Saves',
    'Saves',
    ({ saves }) => countCell(saves),
)

export const SAVE_RATE = figureOf<SaveCount>(
    'rate',
    'Rate',
    'Save rate',
    ({ saves, faced }) => rateCell(saves, faced),
)

export const KEEPER_FIGURES: Figure<SaveCount>[] = [
    SAVES,
    figureOf('faced', 'Faced', 'Shots faced', ({ faced }) => countCell(faced)),
    SAVE_RATE,
]
