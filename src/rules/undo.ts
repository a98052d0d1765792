import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/action'
import { MatchRecord, UndoEntry } from '@handball/types/record'
import { sameCover, withCover } from './keepers'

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
    record: MatchRecord,
    entry: UndoEntry,
    to: 'before' | 'after',
): MatchRecord {
    const from = to === 'after' ? 'before' : 'after'
    const { goal } = entry
    // A keeper who was chosen by hand since then stays in goal.
    const match =
        goal && sameCover(record.match.keepers?.[goal.side], goal[from])
            ? withCover(record.match, goal.side, goal[to])
            : record.match
    const actions = withAction(record.actions, entry[from], entry[to])
    return { ...record, match, actions }
}

/** Makes a change that can be undone. It clears redo. */
export const withStep = (
    record: MatchRecord,
    entry: UndoEntry,
): MatchRecord => ({
    ...stepped(record, entry, 'after'),
    undo: [...record.undo.slice(1 - LIMITS.undoSteps), entry],
    redo: [],
})

/** Changes the action just added, within the same undo step. */
export function amendedLastStep(
    record: MatchRecord,
    amend: (action: MatchAction) => MatchAction,
): MatchRecord {
    const entry = record.undo.at(-1)
    if (entry?.op !== 'add') {
        return record
    }
    const after = amend(entry.after)
    return {
        ...record,
        actions: [...record.actions.slice(0, -1), after],
        undo: [...record.undo.slice(0, -1), { ...entry, after }],
    }
}

export function undone(record: MatchRecord): MatchRecord {
    const entry = record.undo.at(-1)
    return entry
        ? {
              ...stepped(record, entry, 'before'),
              undo: record.undo.slice(0, -1),
              redo: [...record.redo, entry],
          }
        : record
}

export function redone(record: MatchRecord): MatchRecord {
    const entry = record.redo.at(-1)
    return entry
        ? {
              ...stepped(record, entry, 'after'),
              undo: [...record.undo, entry],
              redo: record.redo.slice(0, -1),
          }
        : record
}
