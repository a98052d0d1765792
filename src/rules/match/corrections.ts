import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { playerOf } from '@handball/rules/teams/roster'
import { suspensionsOf } from './suspensions'
import { withUndoEntry } from './undo'
import { BySide, LineUps, Match, Side } from '@handball/types/match/match'
import {
    Draft,
    SanctionedPlayer,
    actionFrom,
    nextCreatedAt,
    sanctionedPlayerIn,
    shooterOfSave,
} from './drafts'
import { MatchAction, TappedType } from '@handball/types/match/action'
import { clockText, parseClockText } from '@handball/utils/clock-text'
import {
    compareMoments,
    defendingSide,
    inMatchOrder,
    isShot,
    keeperOf,
    tappedTypeOf,
} from './actions'
import { inGoalOf, isKeeper } from './keepers'
import { otherSide, sideOf } from './sides'
import { periodEndSec, readClock } from './clock'

type Moment = Pick<Draft, 'period' | 'clockSec'>

/** Reads the time typed for `original`, or for a missed action. */
export function parseMoment(
    typed: string,
    match: Match,
    { original, now }: { original?: MatchAction; now: number },
): Parsed<Moment> {
    const { value: clockSec, problem } = parseClockText(typed)
    if (problem !== undefined) {
        return { problem }
    }
    // The clock may have been set back since; the action keeps its time.
    if (clockSec === original?.clockSec) {
        return { value: { period: original.period, clockSec } }
    }
    const fullTime = periodEndSec(match, 2)
    if (clockSec > fullTime) {
        return { problem: `The match ends at ${clockText(fullTime)}.` }
    }
    const clock = readClock(match, now)
    if (clock.phase !== 'finished' && clockSec > clock.sec) {
        return {
            problem: `That is beyond the match clock, which shows ${clockText(clock.sec)}.`,
        }
    }
    const lateHalf = clockSec === match.halfLengthSec ? original?.period : 2
    const period = clockSec < match.halfLengthSec ? 1 : (lateHalf ?? 1)
    return { value: { period, clockSec } }
}

interface Setting {
    matchLog: MatchLog
    rosters: LineUps
}

/** Per goal, the keeper that the action had or the user chose; maybe nobody. */
export type KeeperChoices = Partial<BySide<{ playerId?: string }>>

const goalUnderFire = (match: Match, shot: MatchAction): Side =>
    defendingSide(tappedTypeOf(shot), sideOf(match, shot.teamId))

export const keeperChoicesOf = (
    match: Match,
    action?: MatchAction,
): KeeperChoices =>
    action && isShot(tappedTypeOf(action))
        ? { [goalUnderFire(match, action)]: { playerId: keeperOf(action) } }
        : {}

/** Who faced the last shot on `side`'s goal up to a time, else the next one. */
function likelyKeeper(
    side: Side,
    clockSec: number,
    { matchLog: { match, actions }, rosters }: Setting,
): string | undefined {
    const faced = inMatchOrder(actions).filter(
        action =>
            keeperOf(action) !== undefined &&
            goalUnderFire(match, action) === side,
    )
    const nearest =
        faced.filter(shot => shot.clockSec <= clockSec).at(-1) ?? faced[0]
    return nearest
        ? keeperOf(nearest)
        : inGoalOf(match, side, rosters[side]).playerId
}

/** Gives a shot its keeper: the chosen one, else whoever was in goal at its time. */
export function withKeeper(
    draft: Draft,
    chosen: KeeperChoices,
    setting: Setting,
): Draft {
    if (!isShot(draft.type)) {
        return draft
    }
    const side = defendingSide(draft.type, draft.side)
    const goalkeeperId = chosen[side]
        ? chosen[side].playerId
        : likelyKeeper(side, draft.clockSec, setting)
    return {
        ...draft,
        goalkeeperId,
        playerId: draft.type === 'save' ? goalkeeperId : draft.playerId,
    }
}

/**
 * Changes a draft's kind. A save belongs to the other team than the shot, so
 * "that goal was in fact saved" makes the player the shooter, and back.
 */
export function withType(
    draft: Draft,
    type: TappedType,
    { matchLog, rosters }: Setting,
): Draft {
    const { side, playerId, shooterId } = draft
    if (draft.type === 'save' && type !== 'save') {
        const actor =
            isShot(type) || shooterId
                ? shooterOfSave(draft)
                : { side, playerId }
        return { ...draft, ...actor, type, shooterId: undefined }
    }
    if (draft.type === 'save' || type !== 'save') {
        return { ...draft, type }
    }
    const player = playerOf(rosters[side], playerId)
    return player &&
        isKeeper(player, inGoalOf(matchLog.match, side, rosters[side]))
        ? { ...draft, type }
        : {
              ...draft,
              type,
              side: otherSide(side),
              playerId: undefined,
              shooterId: playerId,
          }
}

/** Judges a correction by the suspensions given before its own time. */
export function sanctionedPlayerInCorrection(
    { actions }: MatchLog,
    draft: Draft,
    original?: MatchAction,
): SanctionedPlayer | undefined {
    const place = actions.findIndex(action => action.id === original?.id)
    const earlier = suspensionsOf(
        actions.filter((action, position) => {
            const loggedBefore = place < 0 || position < place
            const order = compareMoments(action, draft)
            return (
                position !== place && (order === 0 ? loggedBefore : order < 0)
            )
        }),
    )
    return sanctionedPlayerIn(draft, earlier)
}

export function withInserted(
    matchLog: MatchLog,
    { draft, id, now }: { draft: Draft; id: string; now: number },
): MatchLog {
    const createdAt = nextCreatedAt(matchLog, now)
    const after = actionFrom(matchLog.match, draft, { id, createdAt })
    return withUndoEntry(matchLog, { op: 'add', after })
}

/** Saving an action as it is costs no undo step, and keeps redo. */
export function withEdited(
    matchLog: MatchLog,
    before: MatchAction,
    draft: Draft,
): MatchLog {
    const after = actionFrom(matchLog.match, draft, before)
    const fields = Object.keys(after) as (keyof MatchAction)[]
    return fields.every(field => after[field] === before[field])
        ? matchLog
        : withUndoEntry(matchLog, { op: 'edit', before, after })
}

export const withDeleted = (
    matchLog: MatchLog,
    before: MatchAction,
): MatchLog =>
    withUndoEntry(matchLog, {
        op: 'delete',
        before,
        after: { ...before, deleted: true },
    })
