import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/match/action'
import { MatchLog, UndoEntry } from '@handball/types/match/match-log'
import { sameInGoal, withInGoal } from './keepers'

function withAction(
    actions: MatchAction[],
    from?: MatchAction,
    to?: MatchAction,
): MatchAction[] {
    if (!from) {
        return actions.concat(to ?? [])
    }
    return to
        ? actions.map(action => (action.id === from.id ? to : action))
        : actions.filter(action => action.id !== from.id)
}

function stepped(
    matchLog: MatchLog,
    entry: UndoEntry,
    to: 'before' | 'after',
): MatchLog {
    const from = to === 'after' ? 'before' : 'after'
    const { goal } = entry
    // A keeper who was chosen by hand since then stays in goal.
    const match =
        goal && sameInGoal(matchLog.match.keepers?.[goal.side], goal[from])
            ? withInGoal(matchLog.match, goal.side, goal[to])
            : matchLog.match
    const actions = withAction(matchLog.actions, entry[from], entry[to])
    return { ...matchLog, match, actions }
}

/** Makes a change that can be undone. It clears redo. */
export const withUndoEntry = (
    matchLog: MatchLog,
    entry: UndoEntry,
): MatchLog => ({
    ...stepped(matchLog, entry, 'after'),
    undo: [...matchLog.undo.slice(1 - LIMITS.undoEntries), entry],
    redo: [],
})

/** Changes the action just added, within the same undo step. */
export function withLastActionAmended(
    matchLog: MatchLog,
    amend: (action: MatchAction) => MatchAction,
): MatchLog {
    const entry = matchLog.undo.at(-1)
    if (entry?.op !== 'add') {
        return matchLog
    }
    const after = amend(entry.after)
    return {
        ...matchLog,
        actions: [...matchLog.actions.slice(0, -1), after],
        undo: [...matchLog.undo.slice(0, -1), { ...entry, after }],
    }
}

export function undone(matchLog: MatchLog): MatchLog {
    const entry = matchLog.undo.at(-1)
    return entry
        ? {
              ...stepped(matchLog, entry, 'before'),
              undo: matchLog.undo.slice(0, -1),
              redo: [...matchLog.redo, entry],
          }
        : matchLog
}

export function redone(matchLog: MatchLog): MatchLog {
    const entry = matchLog.redo.at(-1)
    return entry
        ? {
              ...stepped(matchLog, entry, 'after'),
              undo: [...matchLog.undo, entry],
              redo: matchLog.redo.slice(0, -1),
          }
        : matchLog
}
