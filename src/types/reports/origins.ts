import { ZONES } from '@handball/types/match/action'

export const ORIGINS = [...ZONES, 'unknown'] as const
export type Origin = (typeof ORIGINS)[number]

export const byOrigin = <Value>(
    make: (origin: Origin) => Value,
): Record<Origin, Value> =>
    Object.fromEntries(ORIGINS.map(origin => [origin, make(origin)])) as Record<
        Origin,
        Value
    >
