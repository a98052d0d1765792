import { MatchAction } from '@handball/types/match/action'
import { compareText } from '@handball/utils/text'
import { inLoggingOrder } from './logging-order'
import { isSame } from '@handball/utils/is-same'
import { joinedLists } from './later-fields'
import { MatchLog, MatchPlay, UndoEntry } from '@handball/types/match/match-log'

/** A deletion gives way only to its own undo, not to a correction made elsewhere. */
function laterAction(preferred: MatchAction, other: MatchAction): MatchAction {
    if (preferred.deleted === other.deleted) {
        return compareText(other.changedAt, preferred.changedAt) > 0
            ? other
            : preferred
    }
    const [gone, present] = other.deleted
        ? [other, preferred]
        : [preferred, other]
    return compareText(present.restoredAt, gone.changedAt) > 0 ? present : gone
}

/** Every action of two copies of a match, each as the very version that counts. */
export const laterActions = (
    preferred: MatchPlay,
    other: MatchPlay,
): MatchAction[] =>
    joinedLists(preferred.actions, other.actions, ({ id }) => id, laterAction)

/** In the order of logging. */
export const mergedActions = (
    preferred: MatchPlay,
    other: MatchPlay,
): MatchAction[] =>
    inLoggingOrder(
        joinedLists(
            preferred.actions,
            other.actions,
            ({ id }) => id,
            (action, twin) => {
                const { restoredAt } =
                    compareText(twin.restoredAt, action.restoredAt) > 0
                        ? twin
                        : action
                return { ...laterAction(action, twin), restoredAt }
            },
        ),
    )

/**
 * Undo and redo for the merged actions, which lie in new places. A step is
 * dropped if the merge, or a later step that is dropped, changed its actions.
 */
export function historyAfterMerge(
    own: MatchLog,
    merged: MatchAction[],
): Pick<MatchLog, 'undo' | 'redo'> {
    const places = new Map(merged.map(({ id }, at) => [id, at]))
    const overtaken = new Set(
        own.actions
            .filter(action => !isSame(action, merged[places.get(action.id)!]))
            .map(({ id }) => id),
    )
    const isUnchanged =
        overtaken.size === 0 && merged.length === own.actions.length
    const stillApplying = (entries: UndoEntry[]): UndoEntry[] =>
        [...entries]
            .reverse()
            .flatMap(entry => {
                const subject = own.actions[entry.index]!
                const touched = [subject, ...(entry.versions ?? [])]
                if (touched.some(({ id }) => overtaken.has(id))) {
                    touched.forEach(({ id }) => overtaken.add(id))
                    return []
                }
                return { ...entry, index: places.get(subject.id)! }
            })
            .reverse()
    return {
        undo: stillApplying(own.undo),
        redo: isUnchanged ? stillApplying(own.redo) : [],
    }
}
