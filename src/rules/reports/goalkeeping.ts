import { LineUpPlayer } from '@handball/types/match/line-up'
import { MatchAction, ZONES } from '@handball/types/match/action'
import { baseTypeOf, keeperOf, originOf } from '@handball/rules/match/actions'

export const ORIGINS = [...ZONES, 'unknown'] as const
export type Origin = (typeof ORIGINS)[number]

export interface SaveCount {
    saves: number
    /** Saves and goals conceded. A miss never reached the keeper. */
    faced: number
}

export interface KeeperLine {
    /** Left out for shots with nobody in goal, and on the total. */
    player?: LineUpPlayer
    from: Record<Origin | 'all', SaveCount>
}

export interface Goalkeeping {
    lines: KeeperLine[]
    total: KeeperLine
}

const emptyLine = (player?: LineUpPlayer): KeeperLine => ({
    player,
    from: Object.fromEntries(
        [...ORIGINS, 'all'].map(origin => [origin, { saves: 0, faced: 0 }]),
    ) as KeeperLine['from'],
})

/** Every GK of a team, and anybody else who faced a shot. */
export function goalkeepingOf(
    teamId: string,
    players: LineUpPlayer[],
    actions: MatchAction[],
): Goalkeeping {
    const lines = new Map<string | undefined, KeeperLine>(
        players.map(player => [player.id, emptyLine(player)]),
    )
    const nobody = emptyLine()
    const total = emptyLine()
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
