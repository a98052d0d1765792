import { BaseType } from '@handball/types/match/action-types'
import { LIMITS } from '@handball/types/limits'
import { Match } from '@handball/types/match/match'
import { MatchPlay } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { periodOf } from './periods'
import {
    Actor,
    baseTypeOf,
    isShot,
    keeperOf,
    originOf,
    shooterOfSave,
    traitsOf,
    typeFor,
} from './actions'
import { MatchAction, Zone } from '@handball/types/match/action'
import { PointInMatch, momentOf } from './moments'
import { Sanction, Suspension, sanctionOn } from './suspensions'
import { sideOf, teamIdOf } from './sides'

export interface TappedMoment extends Moment {
    /** Set while a match is tagged from its video. */
    videoSec?: number
}

/** An action as it is entered, whether tapped live or typed as a correction. */
export interface Draft extends Actor, TappedMoment {
    type: BaseType
    origin?: Zone
    goalkeeperId?: string
    shooterId?: string
    entersGoal?: boolean
}

export const draftOf = (match: Match, action: MatchAction): Draft => ({
    ...momentOf(action),
    side: sideOf(match, action.teamId),
    playerId:
        baseTypeOf(action) === 'save' ? keeperOf(action) : action.playerId,
    type: baseTypeOf(action),
    origin: originOf(action),
    goalkeeperId: keeperOf(action),
    shooterId: action.shooterId,
    entersGoal: action.entersGoal,
})

export const isInShootOut = (match: Match, { period }: Moment): boolean =>
    periodOf(match, period).stage === 'shootOut'

/** Drops what the draft's type has no use for. Of `base`, it keeps what a draft does not hold. */
export function actionFrom(
    match: Match,
    draft: Draft,
    base: Pick<MatchAction, 'id' | 'createdAt' | 'videoSec'>,
): MatchAction {
    const { type } = draft
    const [shot, save] = [isShot(type), type === 'save']
    const playerId = traitsOf(draft).ofTeam ? undefined : draft.playerId
    const keeperId = save ? playerId : draft.goalkeeperId
    const inPlay = draft.origin === '7m' ? 'sevenMeter' : undefined
    const setPiece = isInShootOut(match, draft) ? 'shootOut' : inPlay
    const origin = setPiece ? '7m' : draft.origin
    return {
        ...base,
        ...momentOf(draft),
        teamId: teamIdOf(match, draft.side),
        playerId,
        type: typeFor(type, setPiece),
        originZone: shot ? origin : undefined,
        goalkeeperId: shot ? keeperId : undefined,
        shooterId: save ? draft.shooterId : undefined,
        entersGoal: save && playerId ? draft.entersGoal : undefined,
        deleted: false,
    }
}

export const actionLimitProblem = ({
    actions,
}: MatchPlay): string | undefined =>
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
    at: PointInMatch = draft,
): SanctionedPlayer | undefined {
    const actors =
        draft.type === 'save' ? [shooterOfSave(draft), draft] : [draft]
    const { offCourt, ofTeam } = traitsOf(draft)
    for (const { side, playerId } of offCourt || ofTeam ? [] : actors) {
        const sanction = sanctionOn(suspensions, playerId, at)
        if (sanction) {
            return { side, playerId, sanction }
        }
    }
    return undefined
}
