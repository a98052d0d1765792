import { LIMITS } from '@handball/types/limits'
import { MatchListing } from '@handball/types/match/match'
import { sameText } from '@handball/utils/text'
import { Roster, Team } from '@handball/types/teams/team'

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

const lettersOf = (text: string): string[] => [...text.toUpperCase()]

const abbreviated = (word: string): string =>
    lettersOf(word).slice(0, SHORT_NAME_LETTERS).join('')

const longestWordsFirst = (text: string): string[] =>
    text
        .split(/[ -]/)
        .filter(Boolean)
        .sort((one, other) => other.length - one.length)

/** The first letter, past the shared start, in which `word` is not `rival`. */
function tellingLetter(word: string, rival = ''): string {
    const theirs = lettersOf(rival)
    return lettersOf(word).find((letter, at) => letter !== theirs[at]) ?? ''
}

/**
 * The start of the longest word: `HC Nordstadt` is `NOR`. Where the rival's
 * would be the same, a word that tells them apart (`Team A` is `A`), or else
 * a letter (against `Nordheim`, `NORS`).
 */
export function shortNameFor(name: string, rival = ''): string {
    const [own, theirs] = [longestWordsFirst(name), longestWordsFirst(rival)]
    const [word = name] = own
    const taken = theirs.map(abbreviated)
    const start = abbreviated(word)
    const telling =
        start === taken[0]
            ? (own.map(abbreviated).find(one => !taken.includes(one)) ??
              start + tellingLetter(word, theirs[0]))
            : start
    // A bare number would read as a score.
    const short =
        /^\d\d?$/.test(telling) && telling !== start ? start + telling : telling
    // A letter from beyond the basic plane takes two places of the stored length.
    return short.length > LIMITS.shortNameLength
        ? lettersOf(short).slice(0, 2).join('')
        : short
}

export const newRoster = (
    team: Pick<Team, 'id' | 'name' | 'shortName' | 'color'>,
    now: number,
): Roster => ({
    team: {
        ...team,
        isArchived: false,
        createdAt: new Date(now).toISOString(),
    },
    players: [],
})

export const rosterNamed = (
    rosters: Roster[],
    name: string,
): Roster | undefined => rosters.find(({ team }) => sameText(team.name, name))

export const playsIn = (teamId: string, listing: MatchListing): boolean =>
    listing.homeTeamId === teamId || listing.awayTeamId === teamId

/** Stands in for a team that cannot be read, so that its matches still open. */
export const unreadableRoster = (id: string): Roster =>
    newRoster(
        { id, name: 'Unreadable team', shortName: '?', color: '#808080' },
        0,
    )
