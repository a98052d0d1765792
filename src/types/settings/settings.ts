import { matchLogSchema } from '@handball/types/match/match-log'
import { newNameSchema } from '@handball/types/teams/new-name'
import { z } from 'zod'
import { instantSchema, optional } from '@handball/types/fields'

const entitlementSchema = z.object({
    isPro: z.boolean(),
    productId: z.string(),
    verifiedAt: instantSchema,
})
export type Entitlement = z.infer<typeof entitlementSchema>

export const settingsSchema = z.object({
    theme: z.enum(['dark', 'light']),
    csvSeparator: z.enum([',', ';']),
    /** The last choice, for matches that have none of their own. */
    pdfSections: matchLogSchema.shape.pdfSections,
    entitlement: optional(entitlementSchema),
    lastBackupAt: optional(instantSchema),
    newNames: optional(z.array(newNameSchema)),
})
export type Settings = z.infer<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = { theme: 'dark', csvSeparator: ',' }
