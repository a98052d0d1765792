import { loggedAtSchema } from './moment'
import { matchActionSchema } from './action'
import { matchSchema } from './match'
import { optional } from '@handball/types/fields'
import { videoLinkSchema } from '@handball/types/video/video-link'
import { z } from 'zod'

export const PDF_SECTIONS = [
    'players',
    'keepers',
    'map',
    'chart',
    'log',
] as const
export type PdfSection = (typeof PDF_SECTIONS)[number]

/** Undo and redo both apply it, which turns it into its own reverse. */
const undoEntrySchema = z.object({
    /** An addition or a deletion flips the action's `deleted`. A move is of the clock being set back. */
    op: z.enum(['add', 'edit', 'delete', 'move']),
    /** Of its action in `actions`. */
    index: z.int().min(0),
    /** They take the place of the actions with their ids. */
    versions: optional(z.array(matchActionSchema)),
    /** Of a move: the keeper changes with these `createdAt` take these moments. */
    keeperMoments: optional(z.array(loggedAtSchema)),
})
export type UndoEntry = z.infer<typeof undoEntrySchema>

/** All of one match: stored as one value, so written in one step. */
export const matchLogSchema = z.object({
    match: matchSchema,
    /** In the order of logging, deleted and undone ones included. */
    actions: z.array(matchActionSchema),
    undo: z.array(undoEntrySchema),
    redo: z.array(undoEntrySchema),
    /** The device's time at the last change, to notice it being set back. */
    seenAt: optional(z.number()),
    videoLink: optional(videoLinkSchema),
    pdfSections: optional(z.array(z.enum(PDF_SECTIONS))),
})
export type MatchLog = z.infer<typeof matchLogSchema>

/** The part that handball's rules read. */
export type MatchPlay = Pick<MatchLog, 'match' | 'actions'>
