import { KeeperLine } from '@handball/rules/reports/goalkeeping'
import { Tally } from '@handball/rules/reports/box-score'
import { countText } from '@handball/utils/text'
import { MapFigure, ShotMapFigures } from '@handball/types/reports/shot-map'
import { NO_FIGURE, ORIGIN_NAMES } from './report-wording'
import { Origin, byOrigin } from '@handball/types/reports/origins'

function mapOf(
    noun: 'goal' | 'save',
    legend: string,
    countsOf: (origin: Origin) => [made: number, shots: number],
): ShotMapFigures {
    const figure = (name: string, made: number, shots: number): MapFigure => ({
        name,
        made,
        shots,
        text: shots > 0 ? `${made}/${shots}` : NO_FIGURE,
    })
    const from = byOrigin(origin =>
        figure(ORIGIN_NAMES[origin], ...countsOf(origin)),
    )
    const used = Object.values(from).filter(({ shots }) => shots > 0)
    const sum = (count: 'made' | 'shots'): number =>
        used.reduce((all, one) => all + one[count], 0)
    const total = figure('Total', sum('made'), sum('shots'))
    return {
        legend,
        from,
        total,
        spoken: [
            'Shot map',
            ...[total, ...used].map(
                ({ name, made, shots }) =>
                    `${name}: ${countText(made, noun)} from ${countText(shots, 'shot')}`,
            ),
        ].join('. '),
    }
}

/** A team's or a player's shots. */
export const shotMapOf = ({ from }: Tally): ShotMapFigures =>
    mapOf('goal', 'Goals/shots', origin => [
        from[origin].goals,
        from[origin].shots,
    ])

/** The shots that a keeper faced. */
export const saveMapOf = ({ from }: KeeperLine): ShotMapFigures =>
    mapOf('save', 'Saves/shots faced', origin => [
        from[origin].saves,
        from[origin].faced,
    ])
