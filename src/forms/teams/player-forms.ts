import { LIMITS } from '@handball/types/limits'
import { LineUpPlayer } from '@handball/types/match/line-up'
import { Parsed } from '@handball/utils/parsed'
import { parseRoster } from './parse-roster'
import { parseShirtNumbers } from './parse-shirt-numbers'
import { v4 as uuid } from 'uuid'
import { z } from 'zod'
import {
    Form,
    pastedField,
    typedField,
    withinLength,
} from '@handball/forms/typed-field'
import { POSITIONS, Position } from '@handball/types/teams/team'
import {
    PlayerEntry,
    PlayerPool,
    displacedWearers,
    playersMeant,
    wornText,
} from '@handball/rules/teams/player-entries'
import { standInName, wearerOf } from '@handball/rules/teams/roster'

const newId = (): string => uuid()

function parseEntries(
    entries: PlayerEntry[],
    pool: PlayerPool,
): Parsed<LineUpPlayer[]> {
    const players = playersMeant(entries, pool, newId)
    // A bare number that is worn says nothing new: it is a slip.
    const repeated = entries
        .filter(({ name, position }) => !name && !position)
        .flatMap(
            ({ number }) => wearerOf({ players: pool.wearers }, number) ?? [],
        )
    const problem = [...repeated, ...displacedWearers(pool, players)]
        .map(wornText)
        .join(' ')
    return problem ? { problem } : { value: players }
}

/** The players that a typed or pasted list adds to a roster or a line-up, or changes there. */
export function parseAddedPlayers(
    text: string,
    pool: PlayerPool,
): Parsed<{ players: LineUpPlayer[]; unused: string[] }> {
    const list = parseRoster(text)
    if (!list.value) {
        return list
    }
    const { entries, unused } = list.value
    if (entries.length === 0) {
        return { problem: 'Type one or more shirt numbers.' }
    }
    const { value: players, problem } = parseEntries(entries, pool)
    return players ? { value: { players, unused } } : { problem }
}

export const addedPlayersForm = (
    pool: PlayerPool,
): Form<{ numbers: string }, LineUpPlayer[]> =>
    z
        .object({ numbers: pastedField(text => parseAddedPlayers(text, pool)) })
        .transform(({ numbers }) => numbers.players)

/** `wearers` are those whose numbers cannot be had. */
function parseFreeNumber(
    text: string,
    wearers: LineUpPlayer[],
): Parsed<number> {
    const { value: [number, second] = [], problem } = parseShirtNumbers(text)
    if (number === undefined || second !== undefined) {
        return {
            problem:
                problem ?? `Type one number from 0 to ${LIMITS.shirtNumber}.`,
        }
    }
    const wearer = wearers.find(one => one.number === number)
    return wearer ? { problem: wornText(wearer) } : { value: number }
}

export const shirtNumberForm: Form<{ number: string }, { number: number }> =
    z.object({ number: typedField(text => parseFreeNumber(text, [])) })

export interface TypedPlayer {
    number: string
    name: string
    /** Until one is chosen, it follows the number. */
    position: Position | null
}

/** Edits `player`, or with none adds one, who may be a known player coming back. */
export function playerForm(
    pool: PlayerPool,
    player?: LineUpPlayer,
): Form<TypedPlayer, LineUpPlayer> {
    const rivals = pool.wearers.filter(one =>
        player
            ? one.id !== player.id &&
              (one.active || one.number !== player.number)
            : one.active,
    )
    const absent = { ...pool, wearers: pool.wearers.filter(one => !one.active) }
    return z
        .object({
            number: typedField(text => parseFreeNumber(text, rivals)),
            name: typedField(text => withinLength(text, LIMITS.nameLength)),
            position: z.enum(POSITIONS).nullable(),
        })
        .transform(({ number, name, position }, context) => {
            if (player) {
                return {
                    ...player,
                    number,
                    name: name || standInName(number),
                    position: position ?? player.position,
                    active: true,
                }
            }
            const { value: [added] = [], problem: message } = parseEntries(
                [
                    {
                        number,
                        name: name || undefined,
                        position: position ?? undefined,
                    },
                ],
                absent,
            )
            if (!added) {
                context.addIssue({ code: 'custom', path: ['number'], message })
            }
            return added ?? z.NEVER
        })
}
