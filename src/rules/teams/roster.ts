import { LIMITS } from '@handball/types/limits'
import { MatchListing } from '@handball/types/match/match'
import { Parsed } from '@handball/utils/parsed'
import { Player, Position, Roster } from '@handball/types/teams/team'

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
export const activePlayers = (roster: Roster): Player[] =>
    roster.players.filter(player => player.active).sort(byNumber)

export const playerOf = (
    roster: Roster,
    playerId?: string,
): Player | undefined => roster.players.find(player => player.id === playerId)

export const wearerOf = (roster: Roster, number: number): Player | undefined =>
    roster.players.find(player => player.active && player.number === number)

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
    roster: Roster,
    numbers: number[],
    newId: () => string,
): Roster => ({
    ...roster,
    players: [
        ...roster.players,
        ...numbers
            .filter(number => !wearerOf(roster, number))
            .map(number => ({
                id: newId(),
                teamId: roster.team.id,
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
export function squadAsPlayed(roster: Roster, listing: MatchListing): Roster {
    if (!listing.finalScore) {
        return roster
    }
    const finishedAt = listing.finishedAt ? Date.parse(listing.finishedAt) : 0
    return {
        ...roster,
        players: roster.players.map(player => asOf(player, finishedAt)),
    }
}
