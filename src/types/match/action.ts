import { ACTION_TYPES } from './action-types'
import { loggedAtSchema } from './moment'
import { videoSecSchema } from '@handball/types/video/video-link'
import { z } from 'zod'
import { idSchema, instantSchema, optional } from '@handball/types/fields'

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
    'breakthrough',
] as const
export type Zone = (typeof ZONES)[number]

export const matchActionSchema = z.object({
    id: idSchema,
    /** For a save, the keeper's team. */
    teamId: idSchema,
    /** For a save, the keeper. Left out for an unknown player or an official. */
    playerId: optional(idSchema),
    type: z.enum(ACTION_TYPES),
    originZone: optional(z.enum(ZONES)),
    /** On shots, the defending keeper. Left out when nobody was in goal. */
    goalkeeperId: optional(idSchema),
    /** On saves, the other team's shooter. */
    shooterId: optional(idSchema),
    /** On a save that was tapped on its keeper, who is in goal from then on. */
    entersGoal: optional(z.boolean()),
    ...loggedAtSchema.shape,
    /** On an action that was tagged from the linked recording, its time there. */
    videoSec: optional(videoSecSchema),
    /** Of the last correction, undo or redo. */
    changedAt: optional(instantSchema),
    /** When undo or redo last brought it back. */
    restoredAt: optional(instantSchema),
    /** An undone action stays too, so that a merge does not bring it back. */
    deleted: z.boolean(),
})
export type MatchAction = z.infer<typeof matchActionSchema>
