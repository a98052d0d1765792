import { LoggedAt } from '@handball/types/match/moment'
import { compareText } from '@handball/utils/text'

/** By `createdAt`, then as given. */
export const inLoggingOrder = <Logged extends LoggedAt>(
    all: Logged[],
): Logged[] =>
    all
        .map((logged, position) => ({ logged, position }))
        .sort(
            (one, other) =>
                compareText(one.logged.createdAt, other.logged.createdAt) ||
                one.position - other.position,
        )
        .map(({ logged }) => logged)
