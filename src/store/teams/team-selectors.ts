import { PastLineUp } from '@handball/rules/teams/planned-line-up'
import { StoreState } from '@handball/store/types'
import { Team } from '@handball/types/teams/team'
import { compareText } from '@handball/utils/text'
import { createSelector } from '@reduxjs/toolkit'
import { BySide, Match, MatchListing } from '@handball/types/match/match'
import { bySide, sideOf, teamIdOf } from '@handball/rules/match/sides'
import { ownSideOf, playsIn } from '@handball/rules/teams/teams'
import { selectListings, selectRoster } from '@handball/store/selectors'

/** With `exceptId`, besides that match. */
export const selectHasMatches = (
    state: StoreState,
    teamId: string,
    exceptId?: string,
): boolean =>
    selectListings(state).some(
        listing => listing.id !== exceptId && playsIn(teamId, listing),
    )

/** The user's own matches: by date, then the last to be set up first. */
const selectOwnListings = createSelector(selectListings, listings =>
    listings
        .filter(listing => !listing.isSample)
        .sort(
            (one, other) =>
                compareText(other.date, one.date) ||
                compareText(other.createdAt, one.createdAt),
        ),
)

/** Of one team or, with no `teamId`, of any. */
export const selectLastListing = (
    state: StoreState,
    teamId?: string,
): MatchListing | undefined =>
    selectOwnListings(state).find(
        listing => teamId === undefined || playsIn(teamId, listing),
    )

/** Known after `openLastMatch`. */
export const selectLastMatch = (
    state: StoreState,
    teamId?: string,
): Match | undefined =>
    state.data.matchLogs[selectLastListing(state, teamId)?.id ?? '']?.match

export const selectLastLineUp: (
    state: StoreState,
    teamId: string,
) => PastLineUp | undefined = createSelector(
    selectLastMatch,
    (_: StoreState, teamId: string) => teamId,
    (match, teamId) =>
        match && {
            players: match.lineUps[sideOf(match, teamId)],
            createdAt: match.createdAt,
        },
)

/** The user's own team, on the side that it had in the last match. */
export function selectRememberedTeam(state: StoreState): Partial<BySide<Team>> {
    const last = selectLastListing(state)
    if (!last) {
        return {}
    }
    const side = ownSideOf(
        bySide(one => selectRoster(state, teamIdOf(last, one))),
        selectOwnListings(state),
    )
    const team = state.data.rosters[teamIdOf(last, side)]?.team
    return team?.isArchived ? {} : { [side]: team }
}

/** The user's teams that have matches, those with the most first. */
export const selectTeamsWithMatches: (state: StoreState) => Team[] =
    createSelector(
        selectOwnListings,
        (state: StoreState) => state.data.rosters,
        (listings, rosters) => {
            const counts = new Map<string, number>()
            for (const { homeTeamId, awayTeamId } of listings) {
                for (const id of [homeTeamId, awayTeamId]) {
                    counts.set(id, (counts.get(id) ?? 0) + 1)
                }
            }
            return [...counts]
                .sort(([, one], [, other]) => other - one)
                .flatMap(([id]) => rosters[id]?.team ?? [])
        },
    )
