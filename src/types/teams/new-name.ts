import { playerSchema } from './team'
import { z } from 'zod'

/** A player whose name is still on its way to their team's matches. */
export const newNameSchema = playerSchema.extend({
    /** It goes only to matches in which the player has no name. */
    isFirst: z.boolean(),
})
export type NewName = z.infer<typeof newNameSchema>
