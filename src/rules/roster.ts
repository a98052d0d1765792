import { LIMITS } from '@handball/types/limits'
import { MatchCard } from '@handball/types/match'
import { Parsed } from '@handball/types/parsed'
import { Player, Position, Squad } from '@handball/types/team'

const KEEPER_NUMBERS = [1, 12, 16]

export const standInName = (number: number): string => `#${number}`

export const hasOwnName = ({
    name,
    number,
}: Pick<Player, 'name' | 'number'>): boolean => name !== standInName(number)

export const usualPosition = (number: number): Position =>
    KEEPER_NUMBERS.includes(number) ? 'GK' : 'CB'

export const byNumber = (one: Player, other: Player): number =>
    one.number - other.number

/** The players who can be tagged, by shirt number. */
export const rosterOf = (squad: Squad): Player[] =>
    squad.players.filter(player => player.active).sort(byNumber)

export const playerOf = (squad: Squad, playerId?: string): Player | undefined =>
    squad.players.find(player => player.id === playerId)

export const wearerOf = (squad: Squad, number: number): Player | undefined =>
    squad.players.find(player => player.active && player.number === number)

/** Reads a line such as `1 4 7 12, 23`. A number typed twice counts once. */
export function parseShirtNumbers(typed: string): Parsed<number[]> {
    const words = typed
        .normalize('NFKC')
        .split(/[\s,;.#/]+/)
        .filter(Boolean)
    const wrong = words.find(
        word => !/^\d+$/.test(word) || Number(word) > LIMITS.shirtNumber,
    )
    return wrong === undefined
        ? { value: [...new Set(words.map(Number))] }
        : {
              problem: `“${wrong.slice(0, 12)}” is not a shirt number from 0 to ${LIMITS.shirtNumber}.`,
          }
}

/** Adds a player for each number that nobody wears. */
export const withShirtNumbers = (
    squad: Squad,
    numbers: number[],
    newId: () => string,
): Squad => ({
    ...squad,
    players: [
        ...squad.players,
        ...numbers
            .filter(number => !wearerOf(squad, number))
            .map(number => ({
                id: newId(),
                teamId: squad.team.id,
                number,
                name: standInName(number),
                position: usualPosition(number),
                active: true,
            })),
    ],
})

export type PlayerDetails = Pick<Player, 'number' | 'name' | 'position'>

/** Keeps the name and number that matches finished until now were played with. */
export function editedPlayer(
    player: Player,
    details: PlayerDetails,
    now: number,
): Player {
    const { name, number } = player
    if (name === details.name && number === details.number) {
        return { ...player, ...details }
    }
    const until = new Date(now).toISOString()
    return {
        ...player,
        ...details,
        formerly: [...(player.formerly ?? []), { until, name, number }],
    }
}

function asOf(player: Player, finishedAt: number): Player {
    const since = (player.formerly ?? []).filter(
        ({ until }) => Date.parse(until) > finishedAt,
    )
    const then = since[0]
    if (!then) {
        return player
    }
    // A player known only by number gets the first name given afterwards.
    const named = [...since, player].find(hasOwnName) ?? then
    return { ...player, number: then.number, name: named.name }
}

/** A finished match shows the names and numbers that it was played with. */
export function squadAsPlayed(squad: Squad, card: MatchCard): Squad {
    if (!card.finalScore) {
        return squad
    }
    const finishedAt = card.finishedAt ? Date.parse(card.finishedAt) : 0
    return {
        ...squad,
        players: squad.players.map(player => asOf(player, finishedAt)),
    }
}
