import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { readClock } from './clock'
import { withChange } from './undo'

const isBeyond = (moment: Moment, clock: Moment): boolean =>
    moment.period === clock.period && moment.clockSec > clock.clockSec

/** The actions of the period that would lie ahead of a clock that is set back to `clock`. */
export const actionsBeyond = (
    actions: MatchAction[],
    clock: Moment,
): MatchAction[] =>
    actions.filter(action => !action.deleted && isBeyond(action, clock))

/** Takes a match whose clock was just set. What it passed on its way back moves to the new time, as one undo entry. */
export function withClockSetting(
    matchLog: MatchLog,
    set: Match,
    now: number,
): MatchLog {
    const { clockSec } = set
    if (clockSec >= readClock(matchLog.match, now).clockSec) {
        return { ...matchLog, match: set }
    }
    const keeperChanges = set.keeperChanges.map(change =>
        isBeyond(change, set) ? { ...change, clockSec } : change,
    )
    const next = { ...matchLog, match: { ...set, keeperChanges } }
    const passed = actionsBeyond(matchLog.actions, set)
    const versions = passed.map(action => ({ ...action, clockSec }))
    return passed[0]
        ? withChange(
              next,
              {
                  op: 'move',
                  index: matchLog.actions.indexOf(passed[0]),
                  versions,
              },
              now,
          )
        : next
}
