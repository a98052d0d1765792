import { LIMITS } from '@handball/types/limits'
import { MatchLog } from '@handball/types/match/match-log'
import { instantSchema } from '@handball/types/fields'
import { matchActionSchema } from '@handball/types/match/action'
import { matchSchema } from '@handball/types/match/match'
import { videoLinkSchema } from '@handball/types/video/video-link'
import { z } from 'zod'
import { Roster, playerSchema, teamSchema } from '@handball/types/teams/team'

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
export interface TeamsAndMatches {
    rosters: Roster[]
    matchLogs: MatchLog[]
}

/** A file that has passed every check. */
export interface CheckedBackup extends TeamsAndMatches {
    exportedAt: string
}
