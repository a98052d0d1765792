import { z } from 'zod'
import { idSchema, optional } from './fields'

export const videoLinkSchema = z.object({
    matchId: idSchema,
    kind: z.enum(['local', 'stream', 'youtube']),
    uri: z.string().min(1),
    youtubeId: optional(z.string()),
    /** The video's time at the first half's throw-off. */
    offsetSec: z.number(),
    period2OffsetSec: optional(z.number()),
})
export type VideoLink = z.infer<typeof videoLinkSchema>
