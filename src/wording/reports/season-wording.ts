import { SeasonFilter } from '@handball/rules/reports/season-filter'
import { countText } from '@handball/utils/text'
import { dateText } from '@handball/utils/date-text'

const matchesText = (count: number): string =>
    countText(count, 'match', 'matches')

export const competitionText = (competition: string): string =>
    competition || 'No competition'

/** `3 of 12 matches · League · from 1 Sep 2026` */
export const seasonScopeText = (
    chosen: number,
    all: number,
    { competition, from, to }: SeasonFilter,
): string =>
    [
        chosen < all ? `${chosen} of ${matchesText(all)}` : matchesText(all),
        competition !== null && competitionText(competition),
        from && `from ${dateText(from)}`,
        to && `to ${dateText(to)}`,
    ]
        .filter(Boolean)
        .join(' · ')

/** `2 older matches are left out.` */
export const leftOutText = (count: number, quality: string): string =>
    `${countText(count, `${quality} match is`, `${quality} matches are`)} left out.`
