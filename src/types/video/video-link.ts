import { LIMITS } from '@handball/types/limits'
import { loggedAtSchema } from '@handball/types/match/moment'
import { videoTaggingSchema } from './video-tagging'
import { z } from 'zod'
import {
    MAX_ADDRESS_LENGTH,
    parseVideoAddress,
} from '@handball/utils/video/video-address'
import { idSchema, instantSchema, optional } from '@handball/types/fields'

export const VIDEO_LIMITS = {
    fileNameLength: 255,
    /** 100 hours. A time is negative where the video starts after it. */
    seconds: 360_000,
    syncPoints: 500,
} as const

export const videoSecSchema = z
    .number()
    .min(-VIDEO_LIMITS.seconds)
    .max(VIDEO_LIMITS.seconds)

/** "Sync here": an action, with the time that it had then, is at `videoSec`. */
const syncPointSchema = loggedAtSchema.extend({
    actionId: optional(idSchema),
    videoSec: videoSecSchema,
})
export type SyncPoint = z.infer<typeof syncPointSchema>

const linkFieldsSchema = z.object({
    matchId: idSchema,
    kind: z.enum(['local', 'stream', 'youtube']),
    uri: z.string().min(1).max(MAX_ADDRESS_LENGTH),
    youtubeId: optional(z.string()),
    /** The video's time at the first period's kick-off. */
    offsetSec: videoSecSchema,
    period2OffsetSec: optional(videoSecSchema),
    /** From the third period on, by its number. */
    laterOffsetsSec: optional(
        z.record(z.string().regex(/^[3-9]$/), videoSecSchema),
    ),
    /** The first kick-off has not been marked, so `offsetSec` means nothing. */
    awaitsKickOff: optional(z.boolean()),
    /** The camera ran on while the clock stood. Left out until it is asked. */
    runsThroughStoppages: optional(z.boolean()),
    syncPoints: optional(z.array(syncPointSchema).max(VIDEO_LIMITS.syncPoints)),
    /** What a local file was called when it was chosen. */
    fileName: optional(z.string().max(VIDEO_LIMITS.fileNameLength)),
    changedAt: optional(instantSchema),
    tagging: optional(videoTaggingSchema),
    /** The actions that are ticked. */
    highlightIds: optional(z.array(idSchema).max(LIMITS.actionsPerMatch)),
})
export type VideoLink = z.infer<typeof linkFieldsSchema>

/** The fields that say where the video is. */
export type VideoPlace = Pick<
    VideoLink,
    'kind' | 'uri' | 'youtubeId' | 'fileName'
>

/** The fields that give actions their times. */
export type VideoSync = Pick<
    VideoLink,
    | 'offsetSec'
    | 'period2OffsetSec'
    | 'laterOffsetsSec'
    | 'awaitsKickOff'
    | 'runsThroughStoppages'
    | 'syncPoints'
>

/** A path, or one of the schemes that file choosers give. */
const ON_THE_DEVICE = /^(?:(?:content|file|blob):|(?![/\\]{2})[^:]*$)/i

function placeProblem({ kind, uri, youtubeId }: VideoLink): string | undefined {
    if (kind === 'local') {
        return ON_THE_DEVICE.test(uri)
            ? undefined
            : 'A local video must be a file on the device.'
    }
    const { value, problem } = parseVideoAddress(uri)
    if (!value) {
        return problem
    }
    if (value.kind !== kind) {
        return `That is not the address of a ${kind === 'stream' ? 'stream' : 'YouTube video'}.`
    }
    return value.kind === 'youtube' &&
        value.youtubeId !== (youtubeId ?? value.youtubeId)
        ? 'The YouTube id is not the one in the address.'
        : undefined
}

/** Refuses what the link form refuses, and tidies an address as it does. */
export const videoLinkSchema = linkFieldsSchema
    .superRefine((link, context) => {
        const message = placeProblem(link)
        if (message !== undefined) {
            context.addIssue({ code: 'custom', path: ['uri'], message })
        }
    })
    .transform((link): VideoLink => {
        const address = link.kind !== 'local' && parseVideoAddress(link.uri)
        return address ? { ...link, ...address.value } : link
    })
