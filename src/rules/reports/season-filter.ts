import { MatchListing } from '@handball/types/match/match'
import { sameText } from '@handball/utils/text'

export interface SeasonFilter {
    /** Null for all; empty for the matches that name none. */
    competition: string | null
    /** ISO dates. Both days count. */
    from?: string
    to?: string
    /** Single matches that do not count. */
    excludedIds: string[]
}

export const WHOLE_SEASON: SeasonFilter = { competition: null, excludedIds: [] }

export function filteredListings(
    listings: MatchListing[],
    { competition, from, to, excludedIds }: SeasonFilter,
): MatchListing[] {
    const excluded = new Set(excludedIds)
    return listings.filter(
        listing =>
            !excluded.has(listing.id) &&
            (competition === null ||
                sameText(listing.competition ?? '', competition)) &&
            (!from || listing.date >= from) &&
            (!to || listing.date <= to),
    )
}

/** Each once, in its first spelling. */
export const competitionsOf = (listings: MatchListing[]): string[] =>
    [...new Set(listings.map(listing => listing.competition ?? ''))].filter(
        (name, at, names) => names.findIndex(one => sameText(one, name)) === at,
    )
