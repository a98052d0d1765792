import { LIMITS } from '@handball/types/limits'
import { Roster } from '@handball/types/teams/team'
import { z } from 'zod'
import { idSchema, instantSchema, optional } from '@handball/types/fields'

export const SIDES = ['home', 'away'] as const
export type Side = (typeof SIDES)[number]
export type BySide<Value> = Record<Side, Value>
export type LineUps = BySide<Roster>

export const periodSchema = z.literal([1, 2])
export type Period = z.infer<typeof periodSchema>

export const clockSecSchema = z.int().min(0)

/** At the real time `at` (epoch ms) the clock showed `clockMs`. */
const clockMarkSchema = z.object({
    at: z.number(),
    period: periodSchema,
    clockMs: z.number().min(0),
    running: z.boolean(),
})
export type ClockMark = z.infer<typeof clockMarkSchema>

/** `playerId` is kept while the goal is empty: that keeper comes back. */
export const inGoalSchema = z.object({
    playerId: optional(idSchema),
    empty: z.boolean(),
})
export type InGoal = z.infer<typeof inGoalSchema>

export const matchSchema = z.object({
    id: idSchema,
    homeTeamId: idSchema,
    awayTeamId: idSchema,
    date: z.iso.date(),
    competition: optional(z.string().max(LIMITS.competitionLength)),
    halfLengthSec: z
        .int()
        .min(1)
        .max(LIMITS.halfMinutes * 60),
    status: z.enum(['setup', 'live', 'paused', 'halftime', 'finished']),
    /** As of the last start, stop or setting. `readClock` gives it for now. */
    clockSec: clockSecSchema,
    period: periodSchema,
    isSample: z.boolean(),
    createdAt: optional(instantSchema),
    finishedAt: optional(instantSchema),
    /** Every start, stop and setting of the clock, oldest first. */
    clockLog: optional(z.array(clockMarkSchema)),
    keepers: optional(
        z.object({
            home: optional(inGoalSchema),
            away: optional(inGoalSchema),
        }),
    ),
})
export type Match = z.infer<typeof matchSchema>

/** What Home needs of a match. No tap during play changes it. */
export const matchListingSchema = matchSchema
    .pick({
        id: true,
        homeTeamId: true,
        awayTeamId: true,
        date: true,
        competition: true,
        isSample: true,
        createdAt: true,
        finishedAt: true,
    })
    .extend({
        finalScore: optional(z.object({ home: z.int(), away: z.int() })),
    })
export type MatchListing = z.infer<typeof matchListingSchema>
