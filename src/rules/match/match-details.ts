import { Match } from '@handball/types/match/match'
import { RegularPeriods } from './period-change'
import { bySide, otherSide } from './sides'

export type MatchDetails = RegularPeriods &
    Required<Pick<Match, 'date' | 'competition'>>

export const USUAL_HALF_SEC = 1800

/** Either team of the match. */
export type HomeTeam = Pick<Match, 'homeTeamId'>

export const withHomeTeam = (match: Match, { homeTeamId }: HomeTeam): Match =>
    homeTeamId === match.awayTeamId
        ? {
              ...match,
              homeTeamId,
              awayTeamId: match.homeTeamId,
              lineUps: bySide(side => match.lineUps[otherSide(side)]),
          }
        : match
