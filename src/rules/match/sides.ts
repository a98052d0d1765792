import { BySide, Match, Side } from '@handball/types/match/match'

export type Pairing = Pick<Match, 'homeTeamId' | 'awayTeamId'>

export const otherSide = (side: Side): Side =>
    side === 'home' ? 'away' : 'home'

export const teamIdOf = (match: Pairing, side: Side): string =>
    side === 'home' ? match.homeTeamId : match.awayTeamId

export const sideOf = (match: Pairing, teamId: string): Side =>
    teamId === match.homeTeamId ? 'home' : 'away'

export const bySide = <Value>(make: (side: Side) => Value): BySide<Value> => ({
    home: make('home'),
    away: make('away'),
})
