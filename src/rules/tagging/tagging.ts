import { BaseType } from '@handball/types/match/action-types'
import { Zone } from '@handball/types/match/action'
import { pauseIfRunning } from '@handball/rules/match/clock'
import { withAdded } from '@handball/rules/match/undo'
import { Actor, shooterOfSave, traitsOf } from '@handball/rules/match/actions'
import { BySide, Match } from '@handball/types/match/match'
import {
    Draft,
    TappedMoment,
    actionFrom,
    draftOf,
} from '@handball/rules/match/drafts'
import {
    InGoal,
    KeeperSpell,
    isKeeper,
    keeperInGoal,
} from '@handball/rules/match/keepers'
import { MatchLog, MatchPlay } from '@handball/types/match/match-log'
import { isBefore, nextCreatedAt } from '@handball/rules/match/moments'
import { otherSide, teamIdOf } from '@handball/rules/match/sides'

export type SaveCredit = Pick<
    Draft,
    'side' | 'playerId' | 'shooterId' | 'entersGoal'
>

export const ownSave = (keeper: Actor): SaveCredit => ({
    ...keeper,
    shooterId: undefined,
    entersGoal: true,
})

/** Whose save it is when Save goes with a tap on `actor`. */
export function saveCredit(
    match: Match,
    inGoal: BySide<InGoal>,
    actor: Actor,
): SaveCredit {
    if (isKeeper(match, actor, inGoal[actor.side])) {
        return ownSave(actor)
    }
    const side = actor.playerId ? otherSide(actor.side) : actor.side
    return {
        side,
        playerId: keeperInGoal(inGoal[side]),
        shooterId: actor.playerId,
    }
}

/** An action's button, with the clock's time of the tap. */
export interface TappedAction extends TappedMoment {
    type: BaseType
    origin?: Zone
}

/** What a tap on `actor` and one on an action mean, in either order. */
export const tappedDraft = (
    match: Match,
    inGoal: BySide<InGoal>,
    actor: Actor,
    tapped: TappedAction,
): Draft => ({
    ...tapped,
    ...(tapped.type === 'save' ? saveCredit(match, inGoal, actor) : actor),
    goalkeeperId: keeperInGoal(inGoal[otherSide(actor.side)]),
})

/** With nobody in their goal, the shooter of a save may be meant as its keeper. A logged one settles it. */
export function mayBeOwnSave(
    { match, actions }: MatchPlay,
    inGoal: BySide<KeeperSpell>,
    save: Draft,
): boolean {
    const { playerId, from } = inGoal[otherSide(save.side)]
    return (
        save.shooterId !== undefined &&
        playerId === undefined &&
        !actions.some(
            action =>
                !action.deleted &&
                action.shooterId &&
                action.teamId === teamIdOf(match, save.side) &&
                isBefore(from, action),
        )
    )
}

/** An empty goal saves nothing: unless a keeper was tapped, the shot was blocked. */
export const isBlocked = (save: SaveCredit, inGoal: InGoal): boolean =>
    inGoal.emptyGoal && save.playerId === undefined

export const missIfBlocked = (draft: Draft, inGoal: InGoal): Draft =>
    draft.type === 'save' && isBlocked(draft, inGoal)
        ? {
              ...draft,
              ...shooterOfSave(draft),
              type: 'miss',
              goalkeeperId: undefined,
          }
        : draft

export function withTag(
    matchLog: MatchLog,
    { draft, id, now }: { draft: Draft; id: string; now: number },
): MatchLog {
    const createdAt = nextCreatedAt(matchLog, now)
    const match = traitsOf(draft).stopsClock
        ? pauseIfRunning(matchLog.match, now)
        : matchLog.match
    return withAdded(
        { ...matchLog, match },
        actionFrom(match, draft, { id, createdAt, videoSec: draft.videoSec }),
    )
}

/** Amends a shot that was just logged, within the same undo entry. */
export function withOrigin(
    matchLog: MatchLog,
    actionId: string,
    origin: Zone,
): MatchLog {
    const { match, actions } = matchLog
    return {
        ...matchLog,
        actions: actions.map(shot =>
            shot.id === actionId
                ? actionFrom(match, { ...draftOf(match, shot), origin }, shot)
                : shot,
        ),
    }
}
