import { LIMITS } from '@handball/types/limits'
import { Parsed } from '@handball/utils/parsed'
import { rosterNamed } from '@handball/rules/teams/teams'
import { shortNameFor } from '@handball/rules/teams/short-names'
import { z } from 'zod'
import { Form, typedField, withinLength } from '@handball/forms/typed-field'
import { Roster, Team } from '@handball/types/teams/team'

export const parseTeamName = (text: string): Parsed<string> =>
    text === ''
        ? { problem: 'Type the team’s name.' }
        : withinLength(text, LIMITS.nameLength)

export type TeamDetails = Pick<Team, 'name' | 'shortName' | 'color'>

export const teamForm = (
    otherRosters: Roster[],
): Form<TeamDetails, TeamDetails> =>
    z
        .object({
            name: typedField(text =>
                rosterNamed(otherRosters, text)
                    ? { problem: 'You already have a team of this name.' }
                    : parseTeamName(text),
            ),
            shortName: typedField(text =>
                withinLength(text, LIMITS.shortNameLength),
            ),
            color: z.string(),
        })
        .transform(team => ({
            ...team,
            shortName: team.shortName || shortNameFor(team.name),
        }))
