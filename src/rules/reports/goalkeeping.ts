import { LineUpPlayer } from '@handball/types/match/line-up'
import { MatchAction } from '@handball/types/match/action'
import { Origin, byOrigin } from '@handball/types/reports/origins'
import { baseTypeOf, keeperOf, originOf } from '@handball/rules/match/actions'

export interface SaveCount {
    saves: number
    /** Saves and goals conceded. A miss never reached the keeper. */
    faced: number
}

export interface KeeperLine {
    /** Left out for shots with nobody in goal, and on the total. */
    player?: LineUpPlayer
    from: Record<Origin | 'all', SaveCount>
    /** On a line that sums several matches. */
    matches?: number
}

export interface Goalkeeping {
    lines: KeeperLine[]
    total: KeeperLine
}

const noSaves = (): SaveCount => ({ saves: 0, faced: 0 })

export const emptyKeeperLine = (player?: LineUpPlayer): KeeperLine => ({
    player,
    from: { ...byOrigin(noSaves), all: noSaves() },
})

/** Every GK of a team, and anybody else who faced a shot. */
export function goalkeepingOf(
    teamId: string,
    players: LineUpPlayer[],
    actions: MatchAction[],
): Goalkeeping {
    const lines = new Map<string | undefined, KeeperLine>(
        players.map(player => [player.id, emptyKeeperLine(player)]),
    )
    const nobody = emptyKeeperLine()
    const total = emptyKeeperLine()
    for (const action of actions) {
        const own = action.teamId === teamId
        if (baseTypeOf(action) === (own ? 'save' : 'goal')) {
            const origin = originOf(action) ?? 'unknown'
            const line = lines.get(keeperOf(action)) ?? nobody
            for (const { from } of [line, total]) {
                for (const counted of [from[origin], from.all]) {
                    counted.faced += 1
                    counted.saves += Number(own)
                }
            }
        }
    }
    return {
        lines: [...lines.values(), nobody].filter(
            ({ player, from }) =>
                player?.position === 'GK' || from.all.faced > 0,
        ),
        total,
    }
}
