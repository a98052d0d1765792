import { LIMITS } from '@handball/types/limits'
import { LineUpPlayer } from '@handball/types/match/line-up'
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

/** A roster or a line-up. */
interface HasPlayers<Member> {
    players: Member[]
}

export const byNumber = (one: LineUpPlayer, other: LineUpPlayer): number =>
    one.number - other.number

/** By shirt number. */
export const activePlayers = <Member extends LineUpPlayer>({
    players,
}: HasPlayers<Member>): Member[] =>
    players.filter(player => player.active).sort(byNumber)

export const playerOf = <Member extends LineUpPlayer>(
    { players }: HasPlayers<Member>,
    playerId?: string,
): Member | undefined => players.find(player => player.id === playerId)

export const wearerOf = <Member extends LineUpPlayer>(
    { players }: HasPlayers<Member>,
    number: number,
): Member | undefined =>
    players.find(player => player.active && player.number === number)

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
