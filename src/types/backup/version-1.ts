// How format version 1 differs. A backup that holds only the required fields is read the same way.
import { LIMITS } from '@handball/types/limits'
import { matchActionSchema } from '@handball/types/match/action'
import { matchLogSchema } from '@handball/types/match/match-log'
import { z } from 'zod'
import { idSchema, instantSchema, optional } from '@handball/types/fields'
import { matchListingSchema, matchSchema } from '@handball/types/match/match'
import { playerSchema, teamSchema } from '@handball/types/teams/team'
import {
    videoLinkSchema,
    videoSecSchema,
} from '@handball/types/video/video-link'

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

const markSchema = optional(videoSecSchema).catch(undefined)

/** A mark could lie past the limit. It is dropped, and the user is asked for it again. */
const version1VideoLinkSchema = z
    .looseObject({
        offsetSec: markSchema,
        period2OffsetSec: markSchema,
        syncPoints: optional(z.array(z.looseObject({ videoSec: markSchema }))),
    })
    .transform((link): unknown => ({
        ...link,
        ...(link.offsetSec === undefined && {
            offsetSec: 0,
            awaitsKickOff: true,
        }),
        syncPoints: link.syncPoints?.filter(
            point => point.videoSec !== undefined,
        ),
    }))
    .pipe(videoLinkSchema)

export const version1MatchLogSchema = matchLogSchema.extend({
    match: version1MatchSchema,
    videoLink: optional(version1VideoLinkSchema),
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

const valuesSchema = z.record(idSchema, z.looseObject({}).nullable())

/** A change, under version 1's names. Its values are checked when they are read. */
export const version1ChangeSchema = z
    .object({
        squads: valuesSchema,
        records: valuesSchema,
        cards: valuesSchema,
        settings: z.looseObject({}),
    })
    .partial()
export type Version1Change = z.infer<typeof version1ChangeSchema>
