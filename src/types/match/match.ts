import { LIMITS } from '@handball/types/limits'
import { z } from 'zod'
import { LineUp, keeperChangeSchema, lineUpPlayerSchema } from './line-up'
import {
    changeTimesSchema,
    idSchema,
    instantSchema,
    optional,
} from '@handball/types/fields'
import { clockSecSchema, periodSchema } from './moment'

export const SIDES = ['home', 'away'] as const
export type Side = (typeof SIDES)[number]
export type BySide<Value> = Record<Side, Value>
export type LineUps = BySide<LineUp>

/** At the real time `at` (epoch ms) the clock showed `clockMs`. */
const clockMarkSchema = z.object({
    at: z.number(),
    period: periodSchema,
    clockMs: z.number().min(0),
    running: z.boolean(),
    /** The device's time has leapt since the mark before. */
    afterTimeLeap: optional(z.boolean()),
})
export type ClockMark = z.infer<typeof clockMarkSchema>

export const PERIOD_COUNTS = [1, 2, 3] as const

const periodLengthSchema = z
    .int()
    .min(1)
    .max(LIMITS.halfMinutes * 60)

/** In the order of their tiles. */
const lineUpSchema = z.array(lineUpPlayerSchema)

export const matchSchema = z.object({
    id: idSchema,
    homeTeamId: idSchema,
    awayTeamId: idSchema,
    date: z.iso.date(),
    competition: optional(z.string().max(LIMITS.competitionLength)),
    /** Of each regular period. `periodsOf` makes one list of this and the next three. */
    halfLengthSec: periodLengthSchema,
    /** Two, if left out. */
    periodCount: optional(z.literal(PERIOD_COUNTS)),
    /** For each extra time that was begun, the length of its halves. */
    extraHalfLengthsSec: optional(
        z.array(periodLengthSchema).max(LIMITS.extraTimes),
    ),
    hasShootOut: optional(z.boolean()),
    status: z.enum(['setup', 'live', 'paused', 'halftime', 'finished']),
    /** As of the last start, stop or setting. `readClock` gives it for now. */
    clockSec: clockSecSchema,
    period: periodSchema,
    isSample: z.boolean(),
    createdAt: optional(instantSchema),
    /** It stays when the match is reopened. */
    finishedAt: optional(instantSchema),
    /** Every start, stop and setting of the clock, oldest first. */
    clockLog: optional(z.array(clockMarkSchema)),
    lineUps: z.object({ home: lineUpSchema, away: lineUpSchema }),
    /** In the order of logging. */
    keeperChanges: z.array(keeperChangeSchema),
    changeTimes: changeTimesSchema,
})
export type Match = z.infer<typeof matchSchema>

const scoreSchema = z.object({ home: z.int(), away: z.int() })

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
        isFinished: z.boolean(),
        finalScore: optional(scoreSchema),
        shootOutScore: optional(scoreSchema),
    })
export type MatchListing = z.infer<typeof matchListingSchema>
