import { LIMITS } from '@handball/types/limits'
import { MatchRecord } from '@handball/types/record'
import { ActionKind, MatchAction, Zone } from '@handball/types/action'
import { Ban, Suspension, banOf } from './suspensions'
import { Match, Period, Side } from '@handball/types/match'
import { isShot, keeperOf, kindOf, originOf, typeFor } from './actions'
import { otherSide, sideOf, teamIdOf } from './sides'

/** A player of one side or, with no `playerId`, its Team tile. */
export interface Actor {
    side: Side
    playerId?: string
}

/** An action as it is entered, whether tapped live or typed as a correction. */
export interface Draft extends Actor {
    kind: ActionKind
    origin?: Zone
    goalkeeperId?: string
    shooterId?: string
    period: Period
    clockSec: number
}

export const draftOf = (match: Match, action: MatchAction): Draft => ({
    side: sideOf(match, action.teamId),
    playerId: action.type === 'save' ? keeperOf(action) : action.playerId,
    kind: kindOf(action),
    origin: originOf(action),
    goalkeeperId: keeperOf(action),
    shooterId: action.shooterId,
    period: action.period,
    clockSec: action.clockSec,
})

/** Drops whatever the draft holds that its kind has no use for. */
export function actionFrom(
    match: Match,
    draft: Draft,
    { id, createdAt }: Pick<MatchAction, 'id' | 'createdAt'>,
): MatchAction {
    const { kind, playerId } = draft
    const originZone = isShot(kind) ? draft.origin : undefined
    const keeperId = kind === 'save' ? playerId : draft.goalkeeperId
    return {
        id,
        matchId: match.id,
        teamId: teamIdOf(match, draft.side),
        playerId,
        type: typeFor(kind, originZone),
        originZone,
        goalkeeperId: isShot(kind) ? keeperId : undefined,
        shooterId: kind === 'save' ? draft.shooterId : undefined,
        clockSec: draft.clockSec,
        period: draft.period,
        createdAt,
        deleted: false,
    }
}

/** Always later than the last one's, so that it also gives the logging order. */
export function nextCreatedAt({ actions }: MatchRecord, now: number): string {
    const last = actions.at(-1)
    const earliest = last ? Date.parse(last.createdAt) + 1 : now
    return new Date(Math.max(now, earliest)).toISOString()
}

export const roomProblem = ({ actions }: MatchRecord): string | undefined =>
    actions.length < LIMITS.actionsPerMatch
        ? undefined
        : `A match holds at most ${LIMITS.actionsPerMatch} actions.`

/** Somebody who should not be on court. The user may log the action anyway. */
export interface Objection extends Actor {
    ban: Ban
}

/** A save names two players, and either may be off court. */
export function objectionTo(
    draft: Draft,
    suspensions: Suspension[],
): Objection | undefined {
    const actors =
        draft.kind === 'save' ? [shooterOfSave(draft), draft] : [draft]
    for (const { side, playerId } of draft.kind === 'foul' ? [] : actors) {
        const ban = banOf(suspensions, playerId, draft.clockSec)
        if (ban) {
            return { side, playerId, ban }
        }
    }
    return undefined
}

export const shooterOfSave = (save: Draft): Actor => ({
    side: otherSide(save.side),
    playerId: save.shooterId,
})
