import { MatchAction } from '@handball/types/match/action'
import { inMatchOrder } from './actions'

const SUSPENSION_SEC = 120
const DISQUALIFYING_COUNT = 3

export interface Suspension {
    actionId: string
    teamId: string
    playerId?: string
    startClockSec: number
    endClockSec: number
    disqualifies: boolean
}

/** One that is given during another of the same player follows it (2+2). */
export function suspensionsOf(actions: MatchAction[]): Suspension[] {
    const served = new Map<string, { count: number; endClockSec: number }>()
    const given = actions.filter(action => action.type === 'suspension')
    return inMatchOrder(given).map(({ id, teamId, playerId, clockSec }) => {
        // Team-tile suspensions are of different people: each stands alone.
        const who = playerId ?? id
        const earlier = served.get(who) ?? { count: 0, endClockSec: 0 }
        const startClockSec = Math.max(clockSec, earlier.endClockSec)
        const endClockSec = startClockSec + SUSPENSION_SEC
        const count = earlier.count + 1
        served.set(who, { count, endClockSec })
        return {
            actionId: id,
            teamId,
            playerId,
            startClockSec,
            endClockSec,
            disqualifies: count >= DISQUALIFYING_COUNT,
        }
    })
}

/** Per suspended player, the suspension with which their absence ends. */
export function runningSuspensions(
    suspensions: Suspension[],
    clockSec: number,
): Suspension[] {
    const running = suspensions.filter(one => one.endClockSec > clockSec)
    return [
        ...new Map(
            running.map(one => [one.playerId ?? one.actionId, one]),
        ).values(),
    ]
}

export type Sanction = 'suspended' | 'disqualified'

export function sanctionOn(
    suspensions: Suspension[],
    playerId: string | undefined,
    clockSec: number,
): Sanction | undefined {
    let sanction: Sanction | undefined
    for (const suspension of suspensions) {
        if (playerId !== undefined && suspension.playerId === playerId) {
            if (suspension.disqualifies) {
                return 'disqualified'
            }
            if (suspension.endClockSec > clockSec) {
                sanction = 'suspended'
            }
        }
    }
    return sanction
}

/** With the clock set back to before it was given, a suspension waits at its full length. */
export function secondsToServe(
    suspensions: Suspension[],
    last: Suspension,
    clockSec: number,
): number {
    const own = suspensions.filter(
        one =>
            one.actionId === last.actionId ||
            (last.playerId !== undefined && one.playerId === last.playerId),
    )
    return own.reduce(
        (sum, one) =>
            sum +
            Math.max(
                0,
                one.endClockSec - Math.max(clockSec, one.startClockSec),
            ),
        0,
    )
}
