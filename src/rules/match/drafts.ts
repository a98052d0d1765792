import { LIMITS } from '@handball/types/limits'
import { MatchLog } from '@handball/types/match/match-log'
import { Match, Period, Side } from '@handball/types/match/match'
import { MatchAction, TappedType, Zone } from '@handball/types/match/action'
import { Sanction, Suspension, sanctionOn } from './suspensions'
import { isShot, keeperOf, originOf, tappedTypeOf, typeFor } from './actions'
import { otherSide, sideOf, teamIdOf } from './sides'

/** A player of one side or, with no `playerId`, its Team tile. */
export interface Actor {
    side: Side
    playerId?: string
}

/** An action as it is entered, whether tapped live or typed as a correction. */
export interface Draft extends Actor {
    type: TappedType
    origin?: Zone
    goalkeeperId?: string
    shooterId?: string
    period: Period
    clockSec: number
}

export const draftOf = (match: Match, action: MatchAction): Draft => ({
    side: sideOf(match, action.teamId),
    playerId: action.type === 'save' ? keeperOf(action) : action.playerId,
    type: tappedTypeOf(action),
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
    const { type, playerId } = draft
    const originZone = isShot(type) ? draft.origin : undefined
    const keeperId = type === 'save' ? playerId : draft.goalkeeperId
    return {
        id,
        matchId: match.id,
        teamId: teamIdOf(match, draft.side),
        playerId,
        type: typeFor(type, originZone),
        originZone,
        goalkeeperId: isShot(type) ? keeperId : undefined,
        shooterId: type === 'save' ? draft.shooterId : undefined,
        clockSec: draft.clockSec,
        period: draft.period,
        createdAt,
        deleted: false,
    }
}

/** Always later than the last one's, so that it also gives the logging order. */
export function nextCreatedAt({ actions }: MatchLog, now: number): string {
    const last = actions.at(-1)
    const earliest = last ? Date.parse(last.createdAt) + 1 : now
    return new Date(Math.max(now, earliest)).toISOString()
}

export const actionLimitProblem = ({
    actions,
}: MatchLog): string | undefined =>
    actions.length < LIMITS.actionsPerMatch
        ? undefined
        : `A match holds at most ${LIMITS.actionsPerMatch} actions.`

/** Somebody who should not be on court. The user may log the action anyway. */
export interface SanctionedPlayer extends Actor {
    sanction: Sanction
}

/** A save names two players, and either may be off court. */
export function sanctionedPlayerIn(
    draft: Draft,
    suspensions: Suspension[],
): SanctionedPlayer | undefined {
    const actors =
        draft.type === 'save' ? [shooterOfSave(draft), draft] : [draft]
    for (const { side, playerId } of draft.type === 'foul' ? [] : actors) {
        const sanction = sanctionOn(suspensions, playerId, draft.clockSec)
        if (sanction) {
            return { side, playerId, sanction }
        }
    }
    return undefined
}

export const shooterOfSave = (save: Draft): Actor => ({
    side: otherSide(save.side),
    playerId: save.shooterId,
})
