import { LIMITS } from '@handball/types/limits'
import { z } from 'zod'
import {
    changeTimesSchema,
    idSchema,
    instantSchema,
    optional,
} from '@handball/types/fields'

export const POSITIONS = ['GK', 'LW', 'LB', 'CB', 'RB', 'RW', 'PV'] as const
export type Position = (typeof POSITIONS)[number]

const nameSchema = z.string().min(1).max(LIMITS.nameLength)
const shirtNumberSchema = z.int().min(0).max(LIMITS.shirtNumber)

export const teamSchema = z.object({
    id: idSchema,
    name: nameSchema,
    shortName: z.string().min(1).max(LIMITS.shortNameLength),
    color: z.string().regex(/^#(?:[0-9a-f]{3}){1,2}$/i),
    isArchived: z.boolean(),
    createdAt: instantSchema,
    isSample: optional(z.boolean()),
    changeTimes: changeTimesSchema,
})
export type Team = z.infer<typeof teamSchema>

export const playerSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    number: shirtNumberSchema,
    name: nameSchema,
    position: z.enum(POSITIONS),
    active: z.boolean(),
    changeTimes: changeTimesSchema,
})
export type Player = z.infer<typeof playerSchema>

/** A team with all its players, inactive ones included. */
export const rosterSchema = z.object({
    team: teamSchema,
    players: z.array(playerSchema),
})
export type Roster = z.infer<typeof rosterSchema>
