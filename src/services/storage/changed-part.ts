import { LIMITS } from '@handball/types/limits'
import { MatchLog } from '@handball/types/match/match-log'

/** Every action, mark and keeper change is judged against these. */
const FRAME = [
    'homeTeamId',
    'awayTeamId',
    'halfLengthSec',
    'periodCount',
    'extraHalfLengthsSec',
    'hasShootOut',
    'lineUps',
] as const

// A full undo stack loses its oldest entry, which moves the others up by one.
const newIn = <Item>(items: Item[] = [], before: Item[] = []): Item[] =>
    items === before
        ? []
        : items.filter(
              (item, at) => item !== before[at] && item !== before[at + 1],
          )

/** A match with only the entries that need checking, given that `before` was sound. */
export function changedPart(matchLog: MatchLog, before?: MatchLog): MatchLog {
    const { match, actions, videoLink } = matchLog
    if (
        !before ||
        actions.length > LIMITS.actionsPerMatch ||
        FRAME.some(field => match[field] !== before.match[field])
    ) {
        return matchLog
    }
    // By id, so that one that is used twice shows.
    const ids = new Set(newIn(actions, before.actions).map(({ id }) => id))
    return {
        ...matchLog,
        match: {
            ...match,
            clockLog: newIn(match.clockLog, before.match.clockLog),
            keeperChanges: newIn(
                match.keeperChanges,
                before.match.keeperChanges,
            ),
        },
        actions: actions.filter(({ id }) => ids.has(id)),
        undo: newIn(matchLog.undo, before.undo),
        redo: newIn(matchLog.redo, before.redo),
        videoLink: videoLink === before.videoLink ? undefined : videoLink,
    }
}
