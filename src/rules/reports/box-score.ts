import { MatchAction } from '@handball/types/match/action'
import { byNumber } from '@handball/rules/teams/roster'
import { suspensionsOf } from '@handball/rules/match/suspensions'
import { Player, Roster } from '@handball/types/teams/team'
import {
    isShot,
    keeperOf,
    originOf,
    tappedTypeOf,
} from '@handball/rules/match/actions'

const NOTHING = {
    goals: 0,
    shots: 0,
    sevenMeterGoals: 0,
    sevenMeterShots: 0,
    turnovers: 0,
    interceptions: 0,
    fouls: 0,
    suspensions: 0,
}
export type Tally = typeof NOTHING

const COUNTED_AS = {
    goal: 'goals',
    turnover: 'turnovers',
    interception: 'interceptions',
    foul: 'fouls',
    suspension: 'suspensions',
    miss: undefined,
    save: undefined,
} as const

export interface PlayerLine {
    /** Left out on the Team row, which holds unknown players and officials. */
    player?: Player
    tally: Tally
    disqualified: boolean
}

export interface BoxScore {
    lines: PlayerLine[]
    total: Tally
}

/** Active players and all who took part, by number. Taking part wins a number. */
export function listedPlayers(
    lineUp: Roster,
    actions: MatchAction[],
): Player[] {
    const named = new Set<string | undefined>()
    for (const action of actions) {
        named.add(action.playerId).add(action.shooterId).add(keeperOf(action))
    }
    const taken = new Set(
        lineUp.players.filter(one => named.has(one.id)).map(one => one.number),
    )
    return lineUp.players
        .filter(
            one => named.has(one.id) || (one.active && !taken.has(one.number)),
        )
        .sort(byNumber)
}

function count(tally: Tally, action: MatchAction): void {
    const type = tappedTypeOf(action)
    const figure = COUNTED_AS[type]
    if (figure) {
        tally[figure] += 1
    }
    if (isShot(type)) {
        tally.shots += 1
        if (originOf(action) === '7m') {
            tally.sevenMeterShots += 1
            tally.sevenMeterGoals += Number(type === 'goal')
        }
    }
}

/** One team's figures, from both teams' actions that count. */
export function boxScoreOf(
    teamId: string,
    players: Player[],
    actions: MatchAction[],
): BoxScore {
    const sentOff = new Set(
        suspensionsOf(actions)
            .filter(one => one.disqualifies)
            .map(one => one.playerId),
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
        const saved = action.type === 'save'
        if ((action.teamId === teamId) !== saved) {
            const playerId = saved ? action.shooterId : action.playerId
            count((lines.get(playerId) ?? unknown).tally, action)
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
