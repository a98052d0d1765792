import { loggedAtSchema } from './moment'
import { videoSecSchema } from '@handball/types/video/video-link'
import { z } from 'zod'
import { Team, playerSchema } from '@handball/types/teams/team'
import { idSchema, optional } from '@handball/types/fields'

/** A player as in one match. One who was taken out stays, inactive, for their actions. */
export const lineUpPlayerSchema = playerSchema.omit({ teamId: true })
export type LineUpPlayer = z.infer<typeof lineUpPlayerSchema>

/** Today's team, with its players of one match. */
export interface LineUp {
    team: Team
    players: LineUpPlayer[]
}

/** With neither optional field, nobody is in goal. */
export const keeperChangeSchema = loggedAtSchema.extend({
    teamId: idSchema,
    playerId: optional(idSchema),
    /** For the next shot. The keeper then comes back. */
    emptyGoal: optional(z.boolean()),
    videoSec: optional(videoSecSchema),
})
export type KeeperChange = z.infer<typeof keeperChangeSchema>
