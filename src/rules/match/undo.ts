import { LIMITS } from '@handball/types/limits'
import { LoggedAt } from '@handball/types/match/moment'
import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { momentOf } from './moments'
import { MatchLog, UndoEntry } from '@handball/types/match/match-log'

export type Direction = 'undo' | 'redo'

/** Puts each version in its action's place. Gives the actions, and those that made way. */
function swapped(
    actions: MatchAction[],
    versions: MatchAction[],
    now: number,
): [actions: MatchAction[], replaced: MatchAction[]] {
    const changedAt = new Date(now).toISOString()
    const byId = new Map(versions.map(version => [version.id, version]))
    const replaced: MatchAction[] = []
    const next = actions.map(action => {
        const version = byId.get(action.id)
        if (!version) {
            return action
        }
        replaced.push(action)
        return { ...version, changedAt }
    })
    return [next, replaced]
}

/** Gives the match with its keeper changes at these moments, and where they were. */
export function keepersMoved(
    match: Match,
    moments?: LoggedAt[],
): [match: Match, left?: LoggedAt[]] {
    if (!moments) {
        return [match]
    }
    const left: LoggedAt[] = []
    const keeperChanges = match.keeperChanges.map(change => {
        const { createdAt } = change
        const moment = moments.find(one => one.createdAt === createdAt)
        if (!moment) {
            return change
        }
        left.push({ ...momentOf(change), createdAt })
        return { ...change, ...moment }
    })
    return [{ ...match, keeperChanges }, left]
}

/** Gives the match after the entry, and the entry that takes that back. */
function applied(
    matchLog: MatchLog,
    entry: UndoEntry,
    now: number,
): [matchLog: MatchLog, reverse: UndoEntry] {
    const { op, index, versions } = entry
    const subject = matchLog.actions[index]
    const flipped =
        subject && (op === 'add' || op === 'delete')
            ? [{ ...subject, deleted: !subject.deleted }]
            : []
    const [next, replaced] = swapped(matchLog.actions, versions ?? [], now)
    const [match, keeperMoments] = keepersMoved(
        matchLog.match,
        entry.keeperMoments,
    )
    return [
        { ...matchLog, match, actions: swapped(next, flipped, now)[0] },
        { op, index, versions: versions && replaced, keeperMoments },
    ]
}

/** Any new change clears redo. */
const withUndoEntry = (matchLog: MatchLog, entry: UndoEntry): MatchLog => ({
    ...matchLog,
    undo: [...matchLog.undo.slice(1 - LIMITS.undoEntries), entry],
    redo: [],
})

/** Makes a change that can be undone. `versions` are the actions as they are to be. */
export const withChange = (
    matchLog: MatchLog,
    change: UndoEntry,
    now: number,
): MatchLog => withUndoEntry(...applied(matchLog, change, now))

export const withAdded = (matchLog: MatchLog, action: MatchAction): MatchLog =>
    withUndoEntry(
        { ...matchLog, actions: [...matchLog.actions, action] },
        { op: 'add', index: matchLog.actions.length },
    )

export function undoneOrRedone(
    matchLog: MatchLog,
    direction: Direction,
    now: number,
): MatchLog {
    const entry = matchLog[direction].at(-1)
    if (!entry) {
        return matchLog
    }
    const opposite = direction === 'undo' ? 'redo' : 'undo'
    const [changed, reverse] = applied(matchLog, entry, now)
    return {
        ...changed,
        [direction]: matchLog[direction].slice(0, -1),
        [opposite]: [...matchLog[opposite], reverse],
    }
}

/** Changes every action, also as undo and redo would bring it back. That cannot be undone. */
export function withEveryVersion(
    matchLog: MatchLog,
    change: (action: MatchAction) => MatchAction,
    moveKeeper: (moment: LoggedAt) => LoggedAt = moment => moment,
): MatchLog {
    const changed = (entry: UndoEntry): UndoEntry => ({
        ...entry,
        versions: entry.versions?.map(change),
        keeperMoments: entry.keeperMoments?.map(moveKeeper),
    })
    return {
        ...matchLog,
        actions: matchLog.actions.map(change),
        undo: matchLog.undo.map(changed),
        redo: matchLog.redo.map(changed),
    }
}

/** In a finished match, whether Undo would take back an action that was logged during play. */
export function undoesLiveAction({ match, actions, undo }: MatchLog): boolean {
    const entry = undo.at(-1)
    const action = entry?.op === 'add' ? actions[entry.index] : undefined
    // The order of logging can put an action's time a few milliseconds ahead.
    const finishedMs = Date.parse(match.finishedAt ?? '') + actions.length
    return (
        match.status === 'finished' &&
        action !== undefined &&
        Date.parse(action.createdAt) <= finishedMs
    )
}
