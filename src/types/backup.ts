import { LIMITS } from './limits'
import { MatchRecord } from './record'
import { instantSchema } from './fields'
import { matchActionSchema } from './action'
import { matchSchema } from './match'
import { videoLinkSchema } from './video-link'
import { z } from 'zod'
import { Squad, playerSchema, teamSchema } from './team'

export const BACKUP_VERSION = 1

export const BACKUP_LIMITS = {
    fileBytes: 150_000_000,
    teams: 2 * LIMITS.matches,
    /** Of a team with its players, or a match without its actions, as JSON. */
    valueLength: 300_000,
} as const

export const backupSchema = z.object({
    schemaVersion: z.literal(BACKUP_VERSION),
    exportedAt: instantSchema,
    teams: z.array(teamSchema),
    players: z.array(playerSchema),
    matches: z.array(matchSchema),
    actions: z.array(matchActionSchema),
    videoLinks: z.array(videoLinkSchema),
})
/** The file: flat lists that refer to each other by id. */
export type Backup = z.infer<typeof backupSchema>

/** Teams and matches in the shape in which they are stored. */
export interface Holdings {
    squads: Squad[]
    records: MatchRecord[]
}

/** A file that has passed every check. */
export interface CheckedBackup extends Holdings {
    exportedAt: string
}
