import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/match/action'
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

/** Gives the actions after the entry, and the entry that takes that back. */
function applied(
    actions: MatchAction[],
    entry: UndoEntry,
    now: number,
): [actions: MatchAction[], reverse: UndoEntry] {
    const { op, index, versions } = entry
    const subject = actions[index]
    const flipped =
        subject && (op === 'add' || op === 'delete')
            ? [{ ...subject, deleted: !subject.deleted }]
            : []
    const [next, replaced] = swapped(actions, versions ?? [], now)
    return [
        swapped(next, flipped, now)[0],
        { op, index, versions: versions && replaced },
    ]
}

/** Any new change clears redo. */
const withUndoEntry = (
    matchLog: MatchLog,
    actions: MatchAction[],
    entry: UndoEntry,
): MatchLog => ({
    ...matchLog,
    actions,
    undo: [...matchLog.undo.slice(1 - LIMITS.undoEntries), entry],
    redo: [],
})

/** Makes a change that can be undone. `versions` are the actions as they are to be. */
export const withChange = (
    matchLog: MatchLog,
    change: UndoEntry,
    now: number,
): MatchLog =>
    withUndoEntry(matchLog, ...applied(matchLog.actions, change, now))

export const withAdded = (matchLog: MatchLog, action: MatchAction): MatchLog =>
    withUndoEntry(matchLog, [...matchLog.actions, action], {
        op: 'add',
        index: matchLog.actions.length,
    })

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
    const [actions, reverse] = applied(matchLog.actions, entry, now)
    return {
        ...matchLog,
        actions,
        [direction]: matchLog[direction].slice(0, -1),
        [opposite]: [...matchLog[opposite], reverse],
    }
}

/** Changes every action, also as undo and redo would bring it back. That cannot be undone. */
export function withEveryVersion(
    matchLog: MatchLog,
    change: (action: MatchAction) => MatchAction,
): MatchLog {
    const changed = (entry: UndoEntry): UndoEntry => ({
        ...entry,
        versions: entry.versions?.map(change),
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
