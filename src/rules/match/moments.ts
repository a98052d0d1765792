import { MatchPlay } from '@handball/types/match/match-log'
import { compareText } from '@handball/utils/text'
import { LoggedAt, Moment } from '@handball/types/match/moment'

export const momentOf = ({ period, clockSec }: Moment): Moment => ({
    period,
    clockSec,
})

export const compareMoments = (one: Moment, other: Moment): number =>
    one.period - other.period || one.clockSec - other.clockSec

/** With no `createdAt`, it comes after all that was logged in its second. */
export type PointInMatch = Moment & Partial<LoggedAt>

export const isBefore = (logged: LoggedAt, point: PointInMatch): boolean => {
    const order = compareMoments(logged, point)
    return order === 0
        ? point.createdAt === undefined || logged.createdAt < point.createdAt
        : order < 0
}

/** What counts, by period, clock, then the order of logging. */
export const inMatchOrder = <Logged extends LoggedAt & { deleted?: boolean }>(
    all: Logged[],
): Logged[] =>
    all
        .filter(logged => !logged.deleted)
        .map((logged, position) => ({ logged, position }))
        // Older Hermes releases do not sort stably.
        .sort(
            (one, other) =>
                compareMoments(one.logged, other.logged) ||
                compareText(one.logged.createdAt, other.logged.createdAt) ||
                one.position - other.position,
        )
        .map(({ logged }) => logged)

/** Always later than all that is logged, so that it also gives the logging order. */
export const nextCreatedAt = (
    { match, actions }: MatchPlay,
    now: number,
): string =>
    new Date(
        Math.max(
            now,
            ...[actions.at(-1), match.keeperChanges.at(-1)].map(last =>
                last ? Date.parse(last.createdAt) + 1 : now,
            ),
        ),
    ).toISOString()
