import { MatchRecord } from '@handball/types/record'
import { playerOf } from './roster'
import { readClock } from './clock'
import { ActionKind, Zone } from '@handball/types/action'
import { Actor, Draft, actionFrom, nextCreatedAt } from './drafts'
import { Match, MatchSquads } from '@handball/types/match'
import { amendedLastStep, withStep } from './undo'
import { bySide, otherSide } from './sides'
import { defendingSide, isShot, kindOf, typeFor } from './actions'
import {
    goalCover,
    isKeeper,
    keeperInGoal,
    sameCover,
    withCover,
} from './keepers'

export type SaveCredit = Pick<Draft, 'side' | 'playerId' | 'shooterId'>

/** Whose save it is when Save follows a tap on `actor`. */
export function saveCredit(
    match: Match,
    squads: MatchSquads,
    { side, playerId }: Actor,
): SaveCredit {
    const covers = bySide(each => goalCover(match, each, squads[each]))
    const player = playerOf(squads[side], playerId)
    if (!player) {
        return { side, playerId: keeperInGoal(covers[side]) }
    }
    const noKeepers = !covers.home.playerId && !covers.away.playerId
    if (noKeepers || isKeeper(player, covers[side])) {
        return { side, playerId }
    }
    return {
        side: otherSide(side),
        playerId: keeperInGoal(covers[otherSide(side)]),
        shooterId: playerId,
    }
}

/** What a tap on `actor` and then on `kind` means at this moment. */
export function tappedDraft(
    match: Match,
    squads: MatchSquads,
    { actor, kind, now }: { actor: Actor; kind: ActionKind; now: number },
): Draft {
    const facing = otherSide(actor.side)
    return {
        ...(kind === 'save' ? saveCredit(match, squads, actor) : actor),
        kind,
        goalkeeperId: keeperInGoal(goalCover(match, facing, squads[facing])),
        period: match.period,
        clockSec: readClock(match, now).sec,
    }
}

/** Logs a draft. A shot ends an empty goal, and a save puts its keeper in. */
export function withTag(
    record: MatchRecord,
    squads: MatchSquads,
    { draft, id, now }: { draft: Draft; id: string; now: number },
): MatchRecord {
    const createdAt = nextCreatedAt(record, now)
    const action = actionFrom(record.match, draft, { id, createdAt })
    if (!isShot(draft.kind)) {
        return withStep(record, { op: 'add', after: action })
    }
    const side = defendingSide(draft.kind, draft.side)
    const before = goalCover(record.match, side, squads[side])
    const after = {
        playerId: action.goalkeeperId ?? before.playerId,
        empty: false,
    }
    // Storing the default keeper keeps a GK added later from replacing them.
    const match = withCover(record.match, side, before)
    const goal = sameCover(before, after) ? undefined : { side, before, after }
    return withStep({ ...record, match }, { op: 'add', after: action, goal })
}

export const withOriginOfLastTag = (
    record: MatchRecord,
    originZone: Zone,
): MatchRecord =>
    amendedLastStep(record, action => ({
        ...action,
        originZone,
        type: typeFor(kindOf(action), originZone),
    }))
