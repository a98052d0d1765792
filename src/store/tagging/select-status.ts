import { Colors } from '@handball/theme/themes'
import { Direction } from '@handball/rules/match/undo'
import { LineUps } from '@handball/types/match/match'
import { MatchLog } from '@handball/types/match/match-log'
import { StoreState } from '@handball/store/types'
import { TappedAction } from '@handball/rules/tagging/tagging'
import { clockText } from '@handball/utils/clock-text'
import { colorOfType } from '@handball/theme/type-colors'
import { traitsOf } from '@handball/rules/match/actions'
import {
    actionText,
    actorText,
    briefActionText,
    undoEntryText,
    zoneText,
} from '@handball/wording/match/match-wording'
import { selectLineUps, selectMatchLog } from '@handball/store/selectors'

export interface StatusMessage {
    text: string
    color: keyof Colors
    /** A notice fills the line with its colour. */
    notice?: true
}

const DONE = { undo: 'Undone', redo: 'Redone' }
const ENTRY_PREFIXES = { add: '', edit: 'Corrected: ', delete: 'Deleted: ' }

/** `Goal 12:05 C9` */
const tappedText = (tapped: TappedAction): string =>
    [
        traitsOf(tapped).name,
        clockText(tapped.clockSec),
        tapped.origin && zoneText(tapped.origin),
    ]
        .filter(Boolean)
        .join(' ')

function lastChange(
    matchLog: MatchLog,
    lineUps: LineUps,
    after?: Direction,
): StatusMessage {
    const entry = matchLog[after === 'undo' ? 'redo' : 'undo'].at(-1)
    const action = entry && matchLog.actions[entry.index]
    if (!entry || !action) {
        return { text: 'Tap a player, then an action', color: 'mutedText' }
    }
    if (after) {
        return {
            text: `${DONE[after]}: ${undoEntryText(matchLog, lineUps, entry)}`,
            color: 'text',
        }
    }
    if (entry.op === 'move') {
        return {
            text: `${undoEntryText(matchLog, lineUps, entry)} to ${clockText(action.clockSec)}`,
            color: 'text',
        }
    }
    return {
        text:
            ENTRY_PREFIXES[entry.op] +
            actionText(matchLog.match, lineUps, action),
        color: entry.op === 'add' ? colorOfType(action.type) : 'text',
    }
}

/** What the tagging screen's status line says. */
export function selectStatus(
    state: StoreState,
    matchId: string,
): StatusMessage {
    const {
        notice,
        live: { tag },
    } = state
    const matchLog = selectMatchLog(state, matchId)
    const lineUps = selectLineUps(state, matchId)
    const dropped = 'dropped' in tag && tag.dropped
    // News must not hide that an action is not logged.
    if (
        notice &&
        (notice.tone === 'error' || !(dropped || tag.awaits === 'player'))
    ) {
        const color = notice.tone === 'error' ? 'error' : 'secondAccent'
        return { text: notice.text, color, notice: true }
    }
    const loss = dropped ? ` (${tappedText(dropped)} was not logged)` : ''
    switch (tag.awaits) {
        case 'action':
            return {
                text: actorText(lineUps, tag.actor) + loss,
                color: dropped ? 'error' : 'accent',
            }
        case 'player':
            return {
                text: `${tappedText(tag.tapped)}: tap the player${loss}`,
                color: 'accent',
            }
        case 'override':
        case 'saveMeaning':
            return {
                text: `${tappedText(tag.draft)}: not logged yet`,
                color: 'accent',
            }
        case 'origin': {
            const shot = matchLog.actions.findLast(
                action => action.id === tag.actionId,
            )
            return shot
                ? {
                      text: `${briefActionText(matchLog.match, lineUps, shot)} · from where?`,
                      color: colorOfType(shot.type),
                  }
                : lastChange(matchLog, lineUps)
        }
        case 'nothing':
            return dropped
                ? {
                      text: `${tappedText(dropped)} was not logged: no player was tapped.`,
                      color: 'error',
                      notice: true,
                  }
                : lastChange(matchLog, lineUps, tag.after)
    }
}
