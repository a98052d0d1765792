import { LIMITS } from '@handball/types/limits'
import { Match } from '@handball/types/match'
import { Parsed } from '@handball/types/parsed'
import { parseDateText } from '@handball/utils/date-text'
import { z } from 'zod'
import { POSITIONS, Squad, Team } from '@handball/types/team'
import {
    PlayerDetails,
    hasOwnName,
    parseShirtNumbers,
    standInName,
    wearerOf,
} from './roster'
import { clockText, parseClockText } from '@handball/utils/clock-text'
import { periodEndSec, periodStartSec } from './clock'
import { sameText, tidyText } from '@handball/utils/text'
import { shortNameFor, squadNamed } from './teams'

/** A form's rules: from what is typed into its fields to what is meant. */
type Form<Typed, Meant> = z.ZodType<Meant, Typed>

const typed = <Value>(
    parse: (text: string) => Parsed<Value>,
): Form<string, Value> =>
    z.string().transform((text, context) => {
        const read = parse(tidyText(text))
        if (read.problem === undefined) {
            return read.value
        }
        context.addIssue({ code: 'custom', message: read.problem })
        return z.NEVER
    })

const within = (text: string, most: number): Parsed<string> =>
    text.length > most
        ? {
              problem: `Use at most ${most} characters; this has ${text.length}.`,
          }
        : { value: text }

const parseTeamName = (text: string): Parsed<string> =>
    text === ''
        ? { problem: 'Type the team’s name.' }
        : within(text, LIMITS.nameLength)

const shirtNumbers = typed(parseShirtNumbers)

export type TeamDetails = Pick<Team, 'name' | 'shortName' | 'color'>

export const teamForm = (
    otherSquads: Squad[],
): Form<TeamDetails, TeamDetails> =>
    z
        .object({
            name: typed(text =>
                squadNamed(otherSquads, text)
                    ? { problem: 'You already have a team of this name.' }
                    : parseTeamName(text),
            ),
            shortName: typed(text => within(text, LIMITS.shortNameLength)),
            color: z.string(),
        })
        .transform(team => ({
            ...team,
            shortName: team.shortName || shortNameFor(team.name),
        }))

export type TypedPlayer = Omit<PlayerDetails, 'number'> & { number: string }

function parseOwnNumber(
    text: string,
    squad: Squad,
    playerId?: string,
): Parsed<number> {
    const { value: [number, second] = [], problem } = parseShirtNumbers(text)
    if (number === undefined || second !== undefined) {
        return {
            problem:
                problem ?? `Type one number from 0 to ${LIMITS.shirtNumber}.`,
        }
    }
    const wearer = wearerOf(squad, number)
    return wearer && wearer.id !== playerId
        ? {
              problem: `${hasOwnName(wearer) ? wearer.name : 'Another player'} already wears ${number}.`,
          }
        : { value: number }
}

export const playerForm = (
    squad: Squad,
    playerId?: string,
): Form<TypedPlayer, PlayerDetails> =>
    z
        .object({
            number: typed(text => parseOwnNumber(text, squad, playerId)),
            name: typed(text => within(text, LIMITS.nameLength)),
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

function parseClockSetting(
    text: string,
    match: Match,
): Parsed<number | undefined> {
    const read = text === '' ? { value: undefined } : parseClockText(text)
    const start = periodStartSec(match, match.period)
    const end = periodEndSec(match, match.period)
    return read.value !== undefined && (read.value < start || read.value > end)
        ? {
              problem: `This half runs from ${clockText(start)} to ${clockText(end)}. The match menu changes the half.`,
          }
        : read
}

/** An empty field leaves the clock alone. */
export const clockForm = (
    match: Match,
): Form<{ time: string }, { time?: number }> =>
    z.object({ time: typed(text => parseClockSetting(text, match)) })

function parseHalfLength(text: string): Parsed<number> {
    const minutes = Number(
        /^(\d+)(?:[:.,]00?)?\s*(?:min\w*\.?|m|')?$/i.exec(text)?.[1],
    )
    return minutes >= 1 && minutes <= LIMITS.halfMinutes
        ? { value: minutes * 60 }
        : { problem: `Type whole minutes, from 1 to ${LIMITS.halfMinutes}.` }
}

type Plan<Numbers, Length> = Record<
    'home' | 'away',
    { name: string; numbers: Numbers }
> & {
    date: string
    halfLengthSec: Length
    competition: string
}
export type TypedMatchPlan = Plan<string, string>
export type MatchPlan = Plan<number[], number>

const sidePlan = z.object({ name: typed(parseTeamName), numbers: shirtNumbers })

export const matchForm: Form<TypedMatchPlan, MatchPlan> = z
    .object({
        home: sidePlan,
        away: sidePlan,
        date: typed(parseDateText),
        halfLengthSec: typed(parseHalfLength),
        competition: typed(text => within(text, LIMITS.competitionLength)),
    })
    .refine(({ home, away }) => !sameText(home.name, away.name), {
        path: ['away', 'name'],
        message: 'A match needs two different teams.',
    })
