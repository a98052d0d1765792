import { MatchAction } from '@handball/types/match/action'
import { Moment } from '@handball/types/match/moment'
import { traitsOf } from './actions'
import { PointInMatch, inMatchOrder, isBefore } from './moments'

const SUSPENSION_SEC = 120
export const DISQUALIFYING_SUSPENSIONS = 3

/** Two minutes that a team plays short, after a suspension or a red card. */
export interface Suspension {
    action: MatchAction
    startClockSec: number
    endClockSec: number
    /** The player does not come back. */
    disqualifies: boolean
}

/** Those of the Team tile are different people, but a blue card is shown after its red one. */
function punishedIn(action: MatchAction, before: Suspension[]): string {
    const red =
        action.type === 'blueCard'
            ? before.findLast(
                  ({ action: { type, teamId, playerId }, endClockSec }) =>
                      type === 'redCard' &&
                      teamId === action.teamId &&
                      !playerId &&
                      endClockSec > action.clockSec,
              )
            : undefined
    return action.playerId ?? (red?.action ?? action).id
}

/** One that is given during another of the same player follows it (2+2). */
export function suspensionsOf(actions: MatchAction[]): Suspension[] {
    const suspensions: Suspension[] = []
    const latest = new Map<string, Suspension & { count: number }>()
    const given = actions.filter(action => traitsOf(action).punishment)
    for (const action of inMatchOrder(given)) {
        const who = punishedIn(action, suspensions)
        const earlier = latest.get(who)
        const isCard = traitsOf(action).punishment === 'disqualification'
        const count = (earlier?.count ?? 0) + Number(!isCard)
        const startClockSec = Math.max(
            action.clockSec,
            earlier?.endClockSec ?? 0,
        )
        const isThirdWithCard =
            count === DISQUALIFYING_SUSPENSIONS &&
            startClockSec > action.clockSec
        // A third suspension and the cards shown with it are one punishment, in any order.
        if (earlier?.disqualifies && (isCard || isThirdWithCard)) {
            earlier.count = count
            continue
        }
        const suspension = {
            action,
            startClockSec,
            endClockSec: startClockSec + SUSPENSION_SEC,
            disqualifies:
                isCard ||
                count >= DISQUALIFYING_SUSPENSIONS ||
                Boolean(earlier?.disqualifies),
        }
        suspensions.push(suspension)
        latest.set(who, { ...suspension, count })
    }
    return suspensions
}

/** Per suspended player, the suspension with which their absence ends. */
export function runningSuspensions(
    suspensions: Suspension[],
    at: Moment,
): Suspension[] {
    const running = suspensions.filter(
        one => one.endClockSec > at.clockSec && isBefore(one.action, at),
    )
    return [
        ...new Map(
            running.map(one => [one.action.playerId ?? one.action.id, one]),
        ).values(),
    ]
}

export type Sanction = 'suspended' | 'disqualified'

export function sanctionOn(
    suspensions: Suspension[],
    playerId: string | undefined,
    at: PointInMatch,
): Sanction | undefined {
    let sanction: Sanction | undefined
    for (const { action, disqualifies, endClockSec } of suspensions) {
        if (playerId && action.playerId === playerId && isBefore(action, at)) {
            if (disqualifies) {
                return 'disqualified'
            }
            if (endClockSec > at.clockSec) {
                sanction = 'suspended'
            }
        }
    }
    return sanction
}
