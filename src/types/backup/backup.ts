import { LIMITS } from '@handball/types/limits'
import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { matchActionSchema } from '@handball/types/match/action'
import { videoLinkSchema } from '@handball/types/video/video-link'
import { z } from 'zod'
import { idSchema, instantSchema } from '@handball/types/fields'
import {
    version1MatchSchema,
    version1PlayerSchema,
    version1TeamSchema,
} from './version-1'

export const BACKUP_VERSION = 2

export const BACKUP_LIMITS = {
    fileBytes: 150_000_000,
    matches: LIMITS.matches,
    teams: 2 * LIMITS.matches,
} as const

export const backupSchema = z.object({
    schemaVersion: z.literal([1, BACKUP_VERSION]),
    exportedAt: instantSchema,
    teams: z.array(version1TeamSchema),
    players: z.array(version1PlayerSchema),
    matches: z.array(version1MatchSchema),
    actions: z.array(matchActionSchema.extend({ matchId: idSchema })),
    videoLinks: z.array(videoLinkSchema),
})
/** The file: flat lists that refer to each other by id. */
export type Backup = z.infer<typeof backupSchema>

/** Teams and matches in the shape in which they are stored. */
export interface TeamsAndMatches {
    rosters: Roster[]
    matchLogs: MatchLog[]
}

/** A file that has passed every check. */
export interface CheckedBackup extends TeamsAndMatches {
    exportedAt: string
    /** The matches whose line-ups and keeper changes were worked out from rosters and shots. */
    inferredIds: Set<string>
}
