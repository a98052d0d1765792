import { MatchRecord } from '@handball/types/record'
import { Parsed } from '@handball/types/parsed'
import { playerOf } from './roster'
import { suspensionsOf } from './suspensions'
import { withStep } from './undo'
import { ActionKind, MatchAction } from '@handball/types/action'
import { BySide, Match, MatchSquads, Side } from '@handball/types/match'
import {
    Draft,
    Objection,
    actionFrom,
    nextCreatedAt,
    objectionTo,
    shooterOfSave,
} from './drafts'
import { clockText, parseClockText } from '@handball/utils/clock-text'
import {
    compareMoments,
    defendingSide,
    inMatchOrder,
    isShot,
    keeperOf,
    kindOf,
} from './actions'
import { goalCover, isKeeper } from './keepers'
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
    record: MatchRecord
    squads: MatchSquads
}

/** Per goal, the keeper that the action had or the user chose; maybe nobody. */
export type KeeperChoices = Partial<BySide<{ playerId?: string }>>

const goalUnderFire = (match: Match, shot: MatchAction): Side =>
    defendingSide(kindOf(shot), sideOf(match, shot.teamId))

export const keeperChoicesOf = (
    match: Match,
    action?: MatchAction,
): KeeperChoices =>
    action && isShot(kindOf(action))
        ? { [goalUnderFire(match, action)]: { playerId: keeperOf(action) } }
        : {}

/** Who faced the last shot on `side`'s goal up to a time, else the next one. */
function likelyKeeper(
    side: Side,
    clockSec: number,
    { record: { match, actions }, squads }: Setting,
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
        : goalCover(match, side, squads[side]).playerId
}

/** Gives a shot its keeper: the chosen one, else whoever was in goal at its time. */
export function withKeeper(
    draft: Draft,
    chosen: KeeperChoices,
    setting: Setting,
): Draft {
    if (!isShot(draft.kind)) {
        return draft
    }
    const side = defendingSide(draft.kind, draft.side)
    const goalkeeperId = chosen[side]
        ? chosen[side].playerId
        : likelyKeeper(side, draft.clockSec, setting)
    return {
        ...draft,
        goalkeeperId,
        playerId: draft.kind === 'save' ? goalkeeperId : draft.playerId,
    }
}

/**
 * Changes a draft's kind. A save belongs to the other team than the shot, so
 * "that goal was in fact saved" makes the player the shooter, and back.
 */
export function withKind(
    draft: Draft,
    kind: ActionKind,
    { record, squads }: Setting,
): Draft {
    const { side, playerId, shooterId } = draft
    if (draft.kind === 'save' && kind !== 'save') {
        const actor =
            isShot(kind) || shooterId
                ? shooterOfSave(draft)
                : { side, playerId }
        return { ...draft, ...actor, kind, shooterId: undefined }
    }
    if (draft.kind === 'save' || kind !== 'save') {
        return { ...draft, kind }
    }
    const player = playerOf(squads[side], playerId)
    return player &&
        isKeeper(player, goalCover(record.match, side, squads[side]))
        ? { ...draft, kind }
        : {
              ...draft,
              kind,
              side: otherSide(side),
              playerId: undefined,
              shooterId: playerId,
          }
}

/** Judges a correction by the suspensions given before its own time. */
export function objectionToCorrection(
    { actions }: MatchRecord,
    draft: Draft,
    original?: MatchAction,
): Objection | undefined {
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
    return objectionTo(draft, earlier)
}

export function withInserted(
    record: MatchRecord,
    { draft, id, now }: { draft: Draft; id: string; now: number },
): MatchRecord {
    const createdAt = nextCreatedAt(record, now)
    const after = actionFrom(record.match, draft, { id, createdAt })
    return withStep(record, { op: 'add', after })
}

/** Saving an action as it is costs no undo step, and keeps redo. */
export function withEdited(
    record: MatchRecord,
    before: MatchAction,
    draft: Draft,
): MatchRecord {
    const after = actionFrom(record.match, draft, before)
    const fields = Object.keys(after) as (keyof MatchAction)[]
    return fields.every(field => after[field] === before[field])
        ? record
        : withStep(record, { op: 'edit', before, after })
}

export const withDeleted = (
    record: MatchRecord,
    before: MatchAction,
): MatchRecord =>
    withStep(record, {
        op: 'delete',
        before,
        after: { ...before, deleted: true },
    })
