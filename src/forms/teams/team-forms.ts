import { LIMITS } from '@handball/types/limits'
import { Parsed } from '@handball/utils/parsed'
import { z } from 'zod'
import { Form, typedField, withinLength } from '@handball/forms/typed-field'
import { POSITIONS, Roster, Team } from '@handball/types/teams/team'
import {
    PlayerDetails,
    hasOwnName,
    parseShirtNumbers,
    standInName,
    wearerOf,
} from '@handball/rules/teams/roster'
import { rosterNamed, shortNameFor } from '@handball/rules/teams/teams'

export const parseTeamName = (text: string): Parsed<string> =>
    text === ''
        ? { problem: 'Type the team’s name.' }
        : withinLength(text, LIMITS.nameLength)

export const shirtNumbers = typedField(parseShirtNumbers)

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

export type TypedPlayer = Omit<PlayerDetails, 'number'> & { number: string }

function parseOwnNumber(
    text: string,
    roster: Roster,
    playerId?: string,
): Parsed<number> {
    const { value: [number, second] = [], problem } = parseShirtNumbers(text)
    if (number === undefined || second !== undefined) {
        return {
            problem:
                problem ?? `Type one number from 0 to ${LIMITS.shirtNumber}.`,
        }
    }
    const wearer = wearerOf(roster, number)
    return wearer && wearer.id !== playerId
        ? {
              problem: `${hasOwnName(wearer) ? wearer.name : 'Another player'} already wears ${number}.`,
          }
        : { value: number }
}

export const playerForm = (
    roster: Roster,
    playerId?: string,
): Form<TypedPlayer, PlayerDetails> =>
    z
        .object({
            number: typedField(text => parseOwnNumber(text, roster, playerId)),
            name: typedField(text => withinLength(text, LIMITS.nameLength)),
            position: z.enum(POSITIONS),
        })
        .transform(player => ({
            ...player,
            name: player.name || standInName(player.number),
        }))

export const numbersForm: Form<{ numbers: string }, { numbers: number[] }> =
    z.object({
        numbers: shirtNumbers.refine(
            numbers => numbers.length > 0,
            'Type one or more shirt numbers.',
        ),
    })
