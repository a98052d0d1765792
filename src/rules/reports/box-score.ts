import { LineUpPlayer } from '@handball/types/match/line-up'
import { MatchAction } from '@handball/types/match/action'
import { Pairing } from '@handball/rules/match/sides'
import { Side } from '@handball/types/match/match'
import { suspensionsOf } from '@handball/rules/match/suspensions'
import { originOf, shooterOf, traitsOf } from '@handball/rules/match/actions'

const NOTHING = {
    goals: 0,
    shots: 0,
    sevenMeterGoals: 0,
    sevenMeterShots: 0,
    turnovers: 0,
    interceptions: 0,
    fouls: 0,
    suspensions: 0,
    yellowCards: 0,
    timeouts: 0,
}
export type Tally = typeof NOTHING

export interface PlayerLine {
    /** Left out on the Team row, which holds unknown players and officials. */
    player?: LineUpPlayer
    tally: Tally
    disqualified: boolean
}

export interface BoxScore {
    lines: PlayerLine[]
    total: Tally
}

function count(tally: Tally, action: MatchAction): void {
    const { figure, outcome } = traitsOf(action)
    if (figure) {
        tally[figure] += 1
    }
    if (outcome) {
        tally.shots += 1
        tally.goals += Number(outcome === 'goal')
        if (originOf(action) === '7m') {
            tally.sevenMeterShots += 1
            tally.sevenMeterGoals += Number(outcome === 'goal')
        }
    }
}

/** One team's figures, from both teams' actions that count. */
export function boxScoreOf(
    match: Pairing,
    side: Side,
    players: LineUpPlayer[],
    actions: MatchAction[],
): BoxScore {
    const sentOff = new Set(
        suspensionsOf(actions)
            .filter(one => one.disqualifies)
            .map(one => one.action.playerId),
    )
    const lines = new Map<string | undefined, PlayerLine>(
        players.map(player => [
            player.id,
            {
                player,
                tally: { ...NOTHING },
                disqualified: sentOff.has(player.id),
            },
        ]),
    )
    const unknown = { tally: { ...NOTHING }, disqualified: false }
    const total = { ...NOTHING }
    for (const action of actions) {
        // A save is the keeper's action, but the other team's shot.
        const actor = shooterOf(match, action)
        if (actor.side === side) {
            if (!traitsOf(action).ofTeam) {
                count((lines.get(actor.playerId) ?? unknown).tally, action)
            }
            count(total, action)
        }
    }
    const used = Object.values(unknown.tally).some(Boolean)
    return { lines: [...lines.values(), ...(used ? [unknown] : [])], total }
}

/** The players who scored most; of equals, the one who needed fewer shots. */
export const topScorers = ({ lines }: BoxScore, most: number): PlayerLine[] =>
    lines
        .filter(line => line.player && line.tally.goals > 0)
        .sort(
            (one, other) =>
                other.tally.goals - one.tally.goals ||
                one.tally.shots - other.tally.shots ||
                Number(one.player?.number) - Number(other.player?.number),
        )
        .slice(0, most)
