import { BySide } from '@handball/types/match/match'
import { KeeperLine } from '@handball/rules/reports/goalkeeping'
import { MatchReport } from '@handball/rules/reports/report'
import { bySide } from '@handball/rules/match/sides'
import { lineKey } from './line-grids'
import {
    PlayerLine,
    nearDisqualification,
    topScorers,
} from '@handball/rules/reports/box-score'
import { numberText, playerText } from '@handball/wording/match/match-wording'

const TOP_SCORERS = 3

export interface LeaderRow {
    key: string
    name: string
    figure?: string
}

/** A few players of each team, named side by side. */
export interface SideLists {
    key: string
    title: string
    /** What the figures are. */
    legend?: string
    rows: BySide<LeaderRow[]>
}

const rowOf = (line: PlayerLine | KeeperLine, figure?: string): LeaderRow => ({
    key: lineKey(line),
    name: playerText(line.player),
    figure,
})

export const scorerLists = ({ box }: MatchReport): SideLists => ({
    key: 'scorers',
    title: 'Top scorers',
    legend: 'goals/shots',
    rows: bySide(side =>
        topScorers(box[side], TOP_SCORERS).map(line =>
            rowOf(line, `${line.tally.goals}/${line.tally.shots}`),
        ),
    ),
})

export const keeperLists = ({ goalkeeping }: MatchReport): SideLists => ({
    key: 'keepers',
    title: 'Goalkeepers',
    legend: 'saves/faced',
    rows: bySide(side =>
        goalkeeping[side].lines
            .filter(({ player, from }) => player && from.all.faced > 0)
            .map(line =>
                rowOf(line, `${line.from.all.saves}/${line.from.all.faced}`),
            ),
    ),
})

/** One row for a team, however many they are: the bench calls them by number. */
export const suspensionLists = ({ box }: MatchReport): SideLists => ({
    key: 'two-suspensions',
    title: 'On two suspensions',
    rows: bySide(side => {
        const players = nearDisqualification(box[side]).map(line => line.player)
        const name = players
            .map(players.length > 1 ? numberText : playerText)
            .join(', ')
        return name ? [{ key: side, name }] : []
    }),
})
