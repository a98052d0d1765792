import { MatchLog } from '@handball/types/match/match-log'
import { playerOf } from '@handball/rules/teams/roster'
import { readClock } from '@handball/rules/match/clock'
import {
    Actor,
    Draft,
    actionFrom,
    nextCreatedAt,
} from '@handball/rules/match/drafts'
import { LineUps, Match } from '@handball/types/match/match'
import { TappedType, Zone } from '@handball/types/match/action'
import { bySide, otherSide } from '@handball/rules/match/sides'
import {
    defendingSide,
    isShot,
    tappedTypeOf,
    typeFor,
} from '@handball/rules/match/actions'
import {
    inGoalOf,
    isKeeper,
    keeperInGoal,
    sameInGoal,
    withInGoal,
} from '@handball/rules/match/keepers'
import {
    withLastActionAmended,
    withUndoEntry,
} from '@handball/rules/match/undo'

export type SaveCredit = Pick<Draft, 'side' | 'playerId' | 'shooterId'>

/** Whose save it is when Save follows a tap on `actor`. */
export function saveCredit(
    match: Match,
    lineUps: LineUps,
    { side, playerId }: Actor,
): SaveCredit {
    const covers = bySide(each => inGoalOf(match, each, lineUps[each]))
    const player = playerOf(lineUps[side], playerId)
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
    lineUps: LineUps,
    { actor, type, now }: { actor: Actor; type: TappedType; now: number },
): Draft {
    const facing = otherSide(actor.side)
    return {
        ...(type === 'save' ? saveCredit(match, lineUps, actor) : actor),
        type,
        goalkeeperId: keeperInGoal(inGoalOf(match, facing, lineUps[facing])),
        period: match.period,
        clockSec: readClock(match, now).sec,
    }
}

/** Logs a draft. A shot ends an empty goal, and a save puts its keeper in. */
export function withTag(
    matchLog: MatchLog,
    lineUps: LineUps,
    { draft, id, now }: { draft: Draft; id: string; now: number },
): MatchLog {
    const createdAt = nextCreatedAt(matchLog, now)
    const action = actionFrom(matchLog.match, draft, { id, createdAt })
    if (!isShot(draft.type)) {
        return withUndoEntry(matchLog, { op: 'add', after: action })
    }
    const side = defendingSide(draft.type, draft.side)
    const before = inGoalOf(matchLog.match, side, lineUps[side])
    const after = {
        playerId: action.goalkeeperId ?? before.playerId,
        empty: false,
    }
    // Storing the default keeper keeps a GK added later from replacing them.
    const match = withInGoal(matchLog.match, side, before)
    const goal = sameInGoal(before, after) ? undefined : { side, before, after }
    return withUndoEntry(
        { ...matchLog, match },
        { op: 'add', after: action, goal },
    )
}

export const withOriginOfLastTag = (
    matchLog: MatchLog,
    originZone: Zone,
): MatchLog =>
    withLastActionAmended(matchLog, action => ({
        ...action,
        originZone,
        type: typeFor(tappedTypeOf(action), originZone),
    }))
