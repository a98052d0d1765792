import { LineUpPlayer } from '@handball/types/match/line-up'
import { MatchAction } from '@handball/types/match/action'
import { Pairing } from '@handball/rules/match/sides'
import { Side } from '@handball/types/match/match'
import { CARD_TYPES, CountedFigure } from '@handball/types/match/action-types'
import {
    DISQUALIFYING_SUSPENSIONS,
    suspensionsOf,
} from '@handball/rules/match/suspensions'
import { Origin, byOrigin } from '@handball/types/reports/origins'
import { originOf, shooterOf, traitsOf } from '@handball/rules/match/actions'

export interface ShotCount {
    goals: number
    shots: number
}

/** Counts only, so that `sumCounts` can add those of several matches. */
export interface Tally extends ShotCount, Record<CountedFigure, number> {
    /** Of any colour. */
    cards: number
    /** By a red or blue card or a third suspension. */
    disqualifications: number
    from: Record<Origin, ShotCount>
}

export interface PlayerLine {
    /** Left out on the Team row, which holds unknown players and officials. */
    player?: LineUpPlayer
    tally: Tally
    /** On a line that sums several matches. */
    matches?: number
}

export interface BoxScore {
    lines: PlayerLine[]
    total: Tally
}

export const emptyTally = (): Tally => ({
    goals: 0,
    shots: 0,
    turnovers: 0,
    interceptions: 0,
    fouls: 0,
    suspensions: 0,
    yellowCards: 0,
    cards: 0,
    disqualifications: 0,
    timeouts: 0,
    from: byOrigin(() => ({ goals: 0, shots: 0 })),
})

function count(tally: Tally, action: MatchAction, disqualifies: boolean): void {
    const { figure, outcome } = traitsOf(action)
    tally.cards += Number(CARD_TYPES.some(type => type === action.type))
    tally.disqualifications += Number(disqualifies)
    if (figure) {
        tally[figure] += 1
    }
    if (outcome) {
        for (const counted of [
            tally,
            tally.from[originOf(action) ?? 'unknown'],
        ]) {
            counted.shots += 1
            counted.goals += Number(outcome === 'goal')
        }
    }
}

/** The action with which each disqualified player or official had to leave. */
export function disqualificationsOf(actions: MatchAction[]): Set<MatchAction> {
    const first = new Map<string, MatchAction>()
    for (const { action, disqualifies } of suspensionsOf(actions)) {
        const who = action.playerId ?? action.id
        if (disqualifies && !first.has(who)) {
            first.set(who, action)
        }
    }
    return new Set(first.values())
}

/**
 * One team's figures, from both teams' actions that count. `disqualifications`
 * are the whole match's, since a third suspension builds on earlier periods.
 */
export function boxScoreOf(
    match: Pairing,
    side: Side,
    players: LineUpPlayer[],
    actions: MatchAction[],
    disqualifications: Set<MatchAction>,
): BoxScore {
    const lines = new Map<string | undefined, PlayerLine>(
        players.map(player => [player.id, { player, tally: emptyTally() }]),
    )
    let unknown: PlayerLine | undefined
    const total = emptyTally()
    for (const action of actions) {
        // A save is the keeper's action, but the other team's shot.
        const actor = shooterOf(match, action)
        if (actor.side === side) {
            const disqualifies = disqualifications.has(action)
            if (!traitsOf(action).ofTeam) {
                const line =
                    lines.get(actor.playerId) ??
                    (unknown ??= { tally: emptyTally() })
                count(line.tally, action, disqualifies)
            }
            count(total, action, disqualifies)
        }
    }
    return { lines: [...lines.values(), ...(unknown ? [unknown] : [])], total }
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

/** The players whom one more suspension disqualifies. */
export const nearDisqualification = ({ lines }: BoxScore): PlayerLine[] =>
    lines.filter(
        ({ player, tally }) =>
            player &&
            tally.suspensions === DISQUALIFYING_SUSPENSIONS - 1 &&
            tally.disqualifications === 0,
    )
