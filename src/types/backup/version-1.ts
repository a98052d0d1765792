// How format version 1 differs. A backup that holds only the required fields is read the same way.
import { LIMITS } from '@handball/types/limits'
import { matchActionSchema } from '@handball/types/match/action'
import { matchLogSchema } from '@handball/types/match/match-log'
import { z } from 'zod'
import { idSchema, instantSchema, optional } from '@handball/types/fields'
import { matchListingSchema, matchSchema } from '@handball/types/match/match'
import { playerSchema, teamSchema } from '@handball/types/teams/team'

/** Its short name could be empty. */
export const version1TeamSchema = teamSchema.extend({
    shortName: z.string().max(LIMITS.shortNameLength),
})

export const version1PlayerSchema = playerSchema.extend({
    /** Earlier names and numbers, oldest first. */
    formerly: optional(
        z.array(
            playerSchema
                .pick({ number: true, name: true })
                .extend({ until: instantSchema }),
        ),
    ),
})
export type Version1Player = z.infer<typeof version1PlayerSchema>

export const version1RosterSchema = z.object({
    team: version1TeamSchema,
    players: z.array(version1PlayerSchema),
})
export type Version1Roster = z.infer<typeof version1RosterSchema>

const inGoalSchema = z.object({
    playerId: optional(idSchema),
    empty: z.boolean(),
})

export const version1MatchSchema = matchSchema.extend({
    lineUps: optional(matchSchema.shape.lineUps),
    keeperChanges: optional(matchSchema.shape.keeperChanges),
    /** Who was in goal last. */
    keepers: optional(
        z.object({
            home: optional(inGoalSchema),
            away: optional(inGoalSchema),
        }),
    ),
})

const undoEntrySchema = z.object({
    op: z.enum(['add', 'edit', 'delete']),
    before: optional(matchActionSchema),
    after: matchActionSchema,
    /** Present when the action changed who was in goal. */
    goal: optional(z.object({ before: inGoalSchema })),
})

export const version1MatchLogSchema = matchLogSchema.extend({
    match: version1MatchSchema,
    undo: z.array(undoEntrySchema),
    redo: z.array(undoEntrySchema),
})
export type Version1MatchLog = z.infer<typeof version1MatchLogSchema>

export const version1ListingSchema = matchListingSchema
    .omit({ isFinished: true })
    .transform(listing => ({
        ...listing,
        isFinished: listing.finalScore !== undefined,
    }))
