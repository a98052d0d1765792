import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/match/action'
import { Moment } from '@handball/types/match/moment'
import { momentOf } from './moments'
import { BySide, Match } from '@handball/types/match/match'
import { MatchLog, MatchPlay, UndoEntry } from '@handball/types/match/match-log'
import { USUAL_EXTRA_HALF_SEC, periodAfter, periodOf } from './periods'
import { toNextPeriod, toPreviousPeriod } from './clock'

export const isLevel = ({ home, away }: BySide<number>): boolean =>
    home === away

/** A second extra time is as long as the first. */
export const extraHalfSecOf = (match: Match): number =>
    match.extraHalfLengthsSec?.at(-1) ?? USUAL_EXTRA_HALF_SEC

/** What can follow the match's present period. */
export function tieBreaksOf(
    match: Match,
): Record<'extraTime' | 'shootOut', boolean> {
    const shootOut = !match.hasShootOut && !periodAfter(match, match.period)
    return {
        extraTime:
            shootOut &&
            (match.extraHalfLengthsSec?.length ?? 0) < LIMITS.extraTimes,
        shootOut,
    }
}

/** The clock waits at its start. */
export const withExtraTime = (
    match: Match,
    now: number,
    halfLengthSec: number,
): Match =>
    toNextPeriod(
        {
            ...match,
            extraHalfLengthsSec: [
                ...(match.extraHalfLengthsSec ?? []),
                halfLengthSec,
            ],
        },
        now,
        { running: false },
    )

export const withShootOut = (match: Match, now: number): Match =>
    toNextPeriod({ ...match, hasShootOut: true }, now)

export const hasActionsIn = (actions: MatchAction[], period: number): boolean =>
    actions.some(action => action.period === period && !action.deleted)

export function withNextPeriod(
    { match, actions }: MatchPlay,
    now: number,
): Match {
    // With nothing logged in it, an earlier start was a slip and does not count.
    const resume = hasActionsIn(actions, match.period + 1)
    return toNextPeriod(match, now, { resume })
}

const opensStage = (match: Match): boolean =>
    match.period > 1 &&
    periodOf(match, match.period).stage !==
        periodOf(match, match.period - 1).stage

/** Going back from the start of an extra time or a shoot-out removes it, with these. */
export const actionsLostGoingBack = ({
    match,
    actions,
}: MatchPlay): MatchAction[] =>
    opensStage(match)
        ? actions.filter(
              action => action.period >= match.period && !action.deleted,
          )
        : []

export function withPreviousPeriod(matchLog: MatchLog, now: number): MatchLog {
    const match = toPreviousPeriod(matchLog.match, now)
    if (!opensStage(matchLog.match)) {
        return { ...matchLog, match }
    }
    const remains = ({ period }: Pick<Moment, 'period'>): boolean =>
        period <= match.period
    const gone = new Set(
        matchLog.actions
            .filter(action => !remains(action))
            .map(action => action.id),
    )
    const stillApplies = ({ index, versions = [] }: UndoEntry): boolean =>
        [...matchLog.actions.slice(index, index + 1), ...versions].every(
            action => remains(action) && !gone.has(action.id),
        )
    const changedAt = new Date(now).toISOString()
    return {
        ...matchLog,
        match: {
            ...match,
            ...(match.hasShootOut
                ? { hasShootOut: undefined }
                : {
                      extraHalfLengthsSec: match.extraHalfLengthsSec?.slice(
                          0,
                          -1,
                      ),
                  }),
            status: 'paused',
            clockLog: match.clockLog?.filter(remains),
            keeperChanges: match.keeperChanges.filter(remains),
        },
        actions: matchLog.actions.map(action =>
            remains(action)
                ? action
                : { ...action, ...momentOf(match), deleted: true, changedAt },
        ),
        undo: matchLog.undo.filter(stillApplies),
        redo: matchLog.redo.filter(stillApplies),
    }
}
