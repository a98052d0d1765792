import { z } from 'zod'
import { clockSecSchema, periodSchema } from './match'
import { idSchema, instantSchema, optional } from '@handball/types/fields'

/** What can be tapped. The 7-metre types follow from the origin. */
export const TAPPED_TYPES = [
    'goal',
    'miss',
    'save',
    'turnover',
    'interception',
    'foul',
    'suspension',
] as const
export type TappedType = (typeof TAPPED_TYPES)[number]

/** Named as the shooter sees them. */
export const ZONES = [
    'LW',
    'L6',
    'C6',
    'R6',
    'RW',
    'L9',
    'C9',
    'R9',
    '7m',
    'fastbreak',
] as const
export type Zone = (typeof ZONES)[number]

export const matchActionSchema = z.object({
    id: idSchema,
    matchId: idSchema,
    /** For a save, the keeper's team. */
    teamId: idSchema,
    /** For a save, the keeper. Left out for an unknown player or an official. */
    playerId: optional(idSchema),
    type: z.enum([...TAPPED_TYPES, 'sevenMeterGoal', 'sevenMeterMiss']),
    originZone: optional(z.enum(ZONES)),
    /** On shots, the defending keeper. Left out when nobody was in goal. */
    goalkeeperId: optional(idSchema),
    /** On saves, the other team's shooter. */
    shooterId: optional(idSchema),
    clockSec: clockSecSchema,
    period: periodSchema,
    createdAt: instantSchema,
    deleted: z.boolean(),
})
export type MatchAction = z.infer<typeof matchActionSchema>
