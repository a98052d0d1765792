import { matchActionSchema } from './action'
import { optional } from '@handball/types/fields'
import { videoLinkSchema } from '@handball/types/video/video-link'
import { z } from 'zod'
import { SIDES, inGoalSchema, matchSchema } from './match'

export const PDF_SECTIONS = ['players', 'keepers', 'chart', 'log'] as const
export type PdfSection = (typeof PDF_SECTIONS)[number]

const undoEntrySchema = z.object({
    op: z.enum(['add', 'edit', 'delete']),
    before: optional(matchActionSchema),
    after: matchActionSchema,
    /** Present when the action changed who is in goal. */
    goal: optional(
        z.object({
            side: z.enum(SIDES),
            before: inGoalSchema,
            after: inGoalSchema,
        }),
    ),
})
export type UndoEntry = z.infer<typeof undoEntrySchema>

/** All of one match: stored as one value, so written in one step. */
export const matchLogSchema = z.object({
    match: matchSchema,
    /** In the order of logging, deleted ones included. */
    actions: z.array(matchActionSchema),
    undo: z.array(undoEntrySchema),
    redo: z.array(undoEntrySchema),
    /** The device's time at the last change, to notice it being set back. */
    seenAt: optional(z.number()),
    videoLink: optional(videoLinkSchema),
    pdfSections: optional(z.array(z.enum(PDF_SECTIONS))),
})
export type MatchLog = z.infer<typeof matchLogSchema>
