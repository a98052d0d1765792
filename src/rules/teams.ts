import { LIMITS } from '@handball/types/limits'
import { MatchCard } from '@handball/types/match'
import { sameText } from '@handball/utils/text'
import { Squad, Team } from '@handball/types/team'

export const TEAM_COLORS = {
    Blue: '#1565c0',
    Red: '#c62828',
    Green: '#2e7d32',
    Yellow: '#fdd835',
    Orange: '#ef6c00',
    Purple: '#6a1b9a',
    Pink: '#ec407a',
    Sky: '#4fc3f7',
    White: '#ffffff',
    Black: '#111111',
} as const

const SHORT_NAME_LETTERS = 3

const abbreviated = (word: string): string =>
    [...word.toUpperCase()].slice(0, SHORT_NAME_LETTERS).join('')

/**
 * The start of the longest word: `HC Nordstadt` is `NOR`. Where the rival's
 * would be the same, a word that tells them apart: `Team A` is `A`.
 */
export function shortNameFor(name: string, rival = ''): string {
    const startsOf = (text: string): string[] =>
        text
            .split(' ')
            .sort((one, other) => other.length - one.length)
            .map(abbreviated)
    const [own, taken] = [startsOf(name), startsOf(rival)]
    const telling = own[0] === taken[0] && own.find(one => !taken.includes(one))
    const short = telling || (own[0] ?? name)
    // Three letters from beyond the basic plane pass the stored length.
    return short.length > LIMITS.shortNameLength ? short.slice(0, 4) : short
}

export const newSquad = (
    team: Pick<Team, 'id' | 'name' | 'shortName' | 'color'>,
    now: number,
): Squad => ({
    team: {
        ...team,
        isArchived: false,
        createdAt: new Date(now).toISOString(),
    },
    players: [],
})

export const squadNamed = (squads: Squad[], name: string): Squad | undefined =>
    squads.find(({ team }) => sameText(team.name, name))

export const playsIn = (teamId: string, card: MatchCard): boolean =>
    card.homeTeamId === teamId || card.awayTeamId === teamId

/** Stands in for a team that cannot be read, so that its matches still open. */
export const unreadableSquad = (id: string): Squad =>
    newSquad(
        { id, name: 'Unreadable team', shortName: '?', color: '#808080' },
        0,
    )
