import { optional } from '@handball/types/fields'
import { periodSchema } from '@handball/types/match/moment'
import { z } from 'zod'

/** A start, stop or setting of the match clock, at a time of the video. */
const clockChangeSchema = z.object({
    videoSec: z.number().min(0),
    running: z.boolean(),
    /** Counted from the period's start, so that it outlasts a change of the period's length. */
    setTo: optional(
        z.object({ period: periodSchema, playedSec: z.number().min(0) }),
    ),
})
export type VideoClockChange = z.infer<typeof clockChangeSchema>

/** Present while a match is tagged from its video. */
export const videoTaggingSchema = z.object({
    /** In the video's order. The first, at 0:00, says where the clock stood. */
    clockChanges: z.array(clockChangeSchema),
    /** Where the player was left. */
    positionSec: z.number().min(0),
})
export type VideoTagging = z.infer<typeof videoTaggingSchema>
