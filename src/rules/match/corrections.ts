import { BaseType } from '@handball/types/match/action-types'
import { MatchAction } from '@handball/types/match/action'
import { Moment } from '@handball/types/match/moment'
import { suspensionsOf } from './suspensions'
import { withChange } from './undo'
import { BySide, Side } from '@handball/types/match/match'
import {
    Draft,
    SanctionedPlayer,
    actionFrom,
    sanctionedPlayerIn,
} from './drafts'
import { MatchLog, MatchPlay, UndoEntry } from '@handball/types/match/match-log'
import { PointInMatch, isBefore, momentOf, nextCreatedAt } from './moments'
import {
    defendingSide,
    isShot,
    isShotAt,
    keeperOf,
    shooterOfSave,
} from './actions'
import {
    inGoalAt,
    isKeeper,
    keeperFacing,
    keeperSpellsOf,
    shotsWithNewKeeper,
    spellAt,
} from './keepers'
import { otherSide, sideOf } from './sides'

/** A match, and the action of it that is corrected. With none, a missed one is added. */
export interface Correcting extends MatchPlay {
    original?: MatchAction
}

/** Per goal, the keeper whom the user picked; maybe nobody. */
export type KeeperChoices = Partial<BySide<{ playerId?: string }>>

/** A correction is judged by all else that happened before its own time. */
const othersOf = ({ match, actions, original }: Correcting): MatchPlay => ({
    match,
    actions: actions.filter(action => action.id !== original?.id),
})

const pointOf = (moment: Moment, { original }: Correcting): PointInMatch => ({
    ...momentOf(moment),
    createdAt: original?.createdAt,
})

/** The keeper of the shot's time. One that stays in the same keeper's time keeps its own. */
function keeperOfItsTime(
    draft: Draft,
    side: Side,
    correcting: Correcting,
): string | undefined {
    const { match, original } = correcting
    const spells = keeperSpellsOf(othersOf(correcting), side)
    const inGoal = spellAt(spells, pointOf(draft, correcting))
    const stays =
        original &&
        isShotAt(match, side, original) &&
        spellAt(spells, original).playerId === inGoal.playerId
    return stays && (keeperOf(original) || draft.type !== 'save')
        ? keeperOf(original)
        : keeperFacing(draft.type, inGoal)
}

/** Gives a shot its keeper: the chosen one, else whoever was in goal at its time. */
export function withKeeper(
    draft: Draft,
    chosen: KeeperChoices,
    correcting: Correcting,
): Draft {
    if (!isShot(draft.type)) {
        return draft
    }
    const side = defendingSide(draft.type, draft.side)
    const goalkeeperId = chosen[side]
        ? chosen[side].playerId
        : keeperOfItsTime(draft, side, correcting)
    return {
        ...draft,
        goalkeeperId,
        playerId: draft.type === 'save' ? goalkeeperId : draft.playerId,
    }
}

/**
 * Changes a draft's type. A save belongs to the other team than the shot, so
 * "that goal was in fact saved" makes the player the shooter, and back.
 */
export function withType(
    draft: Draft,
    type: BaseType,
    correcting: Correcting,
): Draft {
    const { side, playerId, shooterId } = draft
    const [wasSave, isSave] = [draft.type === 'save', type === 'save']
    if (wasSave === isSave) {
        return { ...draft, type }
    }
    // Until a missed action has its shooter, its team is the one that was chosen.
    if (!correcting.original && !(wasSave ? shooterId : playerId)) {
        return { ...draft, type, playerId: undefined }
    }
    if (wasSave) {
        const actor =
            isShot(type) || shooterId
                ? shooterOfSave(draft)
                : { side, playerId }
        return { ...draft, ...actor, type, shooterId: undefined }
    }
    const inGoal = inGoalAt(
        othersOf(correcting),
        side,
        pointOf(draft, correcting),
    )
    const isOwnSave = playerId
        ? isKeeper(correcting.match, draft, inGoal)
        : !isShot(draft.type)
    return isOwnSave
        ? { ...draft, type }
        : {
              ...draft,
              type,
              side: otherSide(side),
              playerId: undefined,
              shooterId: playerId,
          }
}

export const sanctionedPlayerInCorrection = (
    draft: Draft,
    correcting: Correcting,
): SanctionedPlayer | undefined =>
    sanctionedPlayerIn(
        draft,
        suspensionsOf(othersOf(correcting).actions),
        pointOf(draft, correcting),
    )

/** One undo entry, with the later shots that the correction gives another keeper. */
function withCorrection(
    matchLog: MatchLog,
    op: UndoEntry['op'],
    corrected: MatchAction,
    now: number,
): MatchLog {
    const { match, actions } = matchLog
    const index = actions.findIndex(action => action.id === corrected.id)
    const after = actions.map((action, at) =>
        at === index ? corrected : action,
    )
    const versions = [
        ...(op === 'edit' ? [corrected] : []),
        ...shotsWithNewKeeper(matchLog, { match, actions: after }),
    ]
    return withChange(
        matchLog,
        { op, index, versions: versions.length > 0 ? versions : undefined },
        now,
    )
}

export function withInserted(
    matchLog: MatchLog,
    { draft, id, now }: { draft: Draft; id: string; now: number },
): MatchLog {
    const createdAt = nextCreatedAt(matchLog, now)
    const action = actionFrom(matchLog.match, draft, { id, createdAt })
    const actions = [...matchLog.actions, { ...action, deleted: true }]
    return withCorrection({ ...matchLog, actions }, 'add', action, now)
}

/** A save that goes to another keeper still says who is in goal only if no shot has followed. */
function stillEntersGoal(
    { match, actions }: MatchPlay,
    before: MatchAction,
    after: MatchAction,
): boolean {
    const side = sideOf(match, after.teamId)
    return (
        after.playerId === before.playerId ||
        (after.teamId === before.teamId &&
            !actions.some(
                action =>
                    !action.deleted &&
                    isShotAt(match, side, action) &&
                    isBefore(before, action),
            ))
    )
}

/** Saving an action as it is costs no undo entry, and keeps redo. */
export function withEdited(
    matchLog: MatchLog,
    before: MatchAction,
    draft: Draft,
    now: number,
): MatchLog {
    const after = actionFrom(matchLog.match, draft, before)
    if (!stillEntersGoal(matchLog, before, after)) {
        after.entersGoal = undefined
    }
    const fields = Object.keys(after) as (keyof MatchAction)[]
    return fields.every(field => after[field] === before[field])
        ? matchLog
        : withCorrection(matchLog, 'edit', after, now)
}

export const withDeleted = (
    matchLog: MatchLog,
    action: MatchAction,
    now: number,
): MatchLog =>
    withCorrection(matchLog, 'delete', { ...action, deleted: true }, now)
