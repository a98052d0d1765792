import { LIMITS } from '@handball/types/limits'
import { instantSchema } from '@handball/types/fields'
import { z } from 'zod'

/** Counted from 1 through the match's list of periods. */
export const periodSchema = z.int().min(1).max(LIMITS.periods)

export const clockSecSchema = z.int().min(0)

export const loggedAtSchema = z.object({
    clockSec: clockSecSchema,
    period: periodSchema,
    createdAt: instantSchema,
})
/** A moment, and the real time that orders what was logged in the same second. */
export type LoggedAt = z.infer<typeof loggedAtSchema>

/** A time in a match. The clock alone is not enough: 30:00 is in both halves. */
export type Moment = Omit<LoggedAt, 'createdAt'>
