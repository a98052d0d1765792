import { bySide } from '@handball/rules/match/sides'
import { colord } from 'colord'
import { hasOwnName } from './roster'
import { sameText } from '@handball/utils/text'
import { BySide, MatchListing, Side } from '@handball/types/match/match'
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

/** For a new team: blue against a warm colour, and red against any other. */
export function colorAgainst(rivalColor: string): string {
    const { r, g, b } = colord(rivalColor).toRgb()
    return r > b && r >= g ? TEAM_COLORS.Blue : TEAM_COLORS.Red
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

/** What a team's name field holds, and the team that was picked into it. */
export interface TeamChoice {
    name: string
    teamId?: string
}

/** Two teams can share a name. One that is typed means the first in use. */
export function rosterChosen(
    rosters: Roster[],
    { name, teamId }: TeamChoice,
): Roster | undefined {
    const named = rosters.filter(({ team }) => sameText(team.name, name))
    return (
        named.find(({ team }) => team.id === teamId) ??
        named.find(({ team }) => !team.isArchived) ??
        named[0]
    )
}

export const playsIn = (teamId: string, listing: MatchListing): boolean =>
    listing.homeTeamId === teamId || listing.awayTeamId === teamId

const MADE_TOGETHER_MS = 1000

/** The user's team has played more often than its opponent, or is better or longer known. */
export function ownSideOf(
    rosters: BySide<Roster>,
    listings: MatchListing[],
): Side {
    const { home, away } = bySide(side => {
        const { team, players } = rosters[side]
        return {
            matches: listings.filter(one => playsIn(team.id, one)).length,
            named: players.filter(hasOwnName).length,
            createdMs: Date.parse(team.createdAt),
            players: players.length,
        }
    })
    const awayLead =
        away.matches - home.matches ||
        away.named - home.named ||
        Math.trunc((home.createdMs - away.createdMs) / MADE_TOGETHER_MS) ||
        away.players - home.players
    return awayLead > 0 ? 'away' : 'home'
}

/** Stands in for a team that cannot be read, so that its matches still open. */
export const unreadableRoster = (id: string): Roster =>
    newRoster(
        { id, name: 'Unreadable team', shortName: '?', color: '#808080' },
        0,
    )
