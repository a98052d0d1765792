import { MatchReport } from './report'
import { Roster } from '@handball/types/teams/team'
import { Side } from '@handball/types/match/match'
import { sumCounts } from './sum-counts'
import { BoxScore, PlayerLine, emptyTally } from './box-score'
import { Goalkeeping, KeeperLine, emptyKeeperLine } from './goalkeeping'
import { otherSide, sideOf } from '@handball/rules/match/sides'

export interface SeasonResults {
    played: number
    won: number
    drawn: number
    lost: number
    goalsFor: number
    goalsAgainst: number
}

/** One team's counts, summed over matches. */
export interface Season {
    results: SeasonResults
    box: BoxScore
    goalkeeping: Goalkeeping
}

type Line = PlayerLine | KeeperLine

export const emptySeason = (): Season => ({
    results: {
        played: 0,
        won: 0,
        drawn: 0,
        lost: 0,
        goalsFor: 0,
        goalsAgainst: 0,
    },
    box: { lines: [], total: emptyTally() },
    goalkeeping: { lines: [], total: emptyKeeperLine() },
})

/** A shoot-out decides a level match, but adds no goals. */
function resultOf(
    { score, shootOutScore = score }: MatchReport,
    side: Side,
): SeasonResults {
    const rival = otherSide(side)
    const margin =
        score[side] - score[rival] || shootOutScore[side] - shootOutScore[rival]
    return {
        played: 1,
        won: Number(margin > 0),
        drawn: Number(margin === 0),
        lost: Number(margin < 0),
        goalsFor: score[side],
        goalsAgainst: score[rival],
    }
}

/** By the player's id, which outlasts a change of number or name. */
function summedLines<Summed extends Line>(
    soFar: Summed[],
    ofMatch: Summed[],
    sum: (one: Summed, other: Summed) => Summed,
): Summed[] {
    const lines = new Map(soFar.map(line => [line.player?.id, line]))
    for (const line of ofMatch) {
        const before = lines.get(line.player?.id)
        lines.set(line.player?.id, {
            ...(before ? sum(before, line) : line),
            matches: (before?.matches ?? 0) + 1,
        })
    }
    return [...lines.values()]
}

const sumPlayer = (one: PlayerLine, other: PlayerLine): PlayerLine => ({
    ...one,
    tally: sumCounts(one.tally, other.tally),
})

const sumKeeper = (one: KeeperLine, other: KeeperLine): KeeperLine => ({
    ...one,
    from: sumCounts(one.from, other.from),
})

export function withSeasonMatch(
    season: Season,
    report: MatchReport,
    teamId: string,
): Season {
    const side = sideOf(report.match, teamId)
    const box = report.box[side]
    const goalkeeping = report.goalkeeping[side]
    return {
        results: sumCounts(season.results, resultOf(report, side)),
        box: {
            lines: summedLines(season.box.lines, box.lines, sumPlayer),
            total: sumCounts(season.box.total, box.total),
        },
        goalkeeping: {
            lines: summedLines(
                season.goalkeeping.lines,
                goalkeeping.lines,
                sumKeeper,
            ),
            total: sumKeeper(season.goalkeeping.total, goalkeeping.total),
        },
    }
}

const byShirt = ({ player: one }: Line, { player: other }: Line): number =>
    one && other
        ? one.number - other.number || Number(other.active) - Number(one.active)
        : Number(!one) - Number(!other)

/** Gives the lines today's numbers and names. Whoever has left the roster is inactive. */
export function underRoster(season: Season, roster: Roster): Season {
    const today = new Map(roster.players.map(player => [player.id, player]))
    const renamed = <Named extends Line>(lines: Named[]): Named[] =>
        lines
            .map(line => ({
                ...line,
                player:
                    line.player &&
                    (today.get(line.player.id) ?? {
                        ...line.player,
                        active: false,
                    }),
            }))
            .sort(byShirt)
    const { box, goalkeeping } = season
    return {
        ...season,
        box: { ...box, lines: renamed(box.lines) },
        goalkeeping: { ...goalkeeping, lines: renamed(goalkeeping.lines) },
    }
}
