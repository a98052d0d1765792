import { Match } from '@handball/types/match/match'
import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { readClock } from './clock'
import { keepersMoved, withChange } from './undo'

/** Whether the clock passes a moment when it is set back from `clock` to `toSec`. */
const isPassed = (moment: Moment, clock: Moment, toSec: number): boolean =>
    moment.period === clock.period &&
    moment.clockSec > toSec &&
    moment.clockSec <= clock.clockSec

export const actionsPassed = (
    actions: MatchAction[],
    clock: Moment,
    toSec: number,
): MatchAction[] =>
    actions.filter(action => !action.deleted && isPassed(action, clock, toSec))

/** Takes a match whose clock was just set. What it passed on its way back moves to the new time, as one undo entry. */
export function withClockSetting(
    matchLog: MatchLog,
    set: Match,
    now: number,
): MatchLog {
    const { clockSec } = set
    const before = readClock(matchLog.match, now)
    const keeperMoments = set.keeperChanges
        .filter(change => isPassed(change, before, clockSec))
        .map(({ period, createdAt }) => ({ period, clockSec, createdAt }))
    const passed = actionsPassed(matchLog.actions, before, clockSec)
    return passed[0]
        ? withChange(
              { ...matchLog, match: set },
              {
                  op: 'move',
                  index: matchLog.actions.indexOf(passed[0]),
                  versions: passed.map(action => ({ ...action, clockSec })),
                  keeperMoments,
              },
              now,
          )
        : { ...matchLog, match: keepersMoved(set, keeperMoments)[0] }
}
