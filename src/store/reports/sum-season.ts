import { MatchPlay } from '@handball/types/match/match-log'
import { ReportProgress } from '@handball/types/stored-data'
import { beyondFreeHistory } from '@handball/rules/match/match-list'
import { createSelector } from '@reduxjs/toolkit'
import { readMatches } from '@handball/store/match/read-matches'
import { reportOf } from '@handball/rules/reports/report'
import { MatchListing, SIDES } from '@handball/types/match/match'
import { Operation, StoreState } from '@handball/store/types'
import {
    Season,
    emptySeason,
    withSeasonMatch,
} from '@handball/rules/reports/season'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import {
    selectIsPro,
    selectListings,
    selectRoster,
} from '@handball/store/selectors'

export interface SeasonListings {
    /** The finished matches that the user can open, the newest first. */
    open: MatchListing[]
    locked: MatchListing[]
    unfinished: MatchListing[]
}

export const selectSeasonListings: (
    state: StoreState,
    teamId: string,
) => SeasonListings = createSelector(
    selectListings,
    selectIsPro,
    (_: StoreState, teamId: string) => teamId,
    (listings, isPro, teamId) => {
        const lockedIds = beyondFreeHistory(isPro ? [] : listings)
        const played = listings.filter(listing =>
            SIDES.some(side => teamIdOf(listing, side) === teamId),
        )
        const finished = played.filter(listing => listing.isFinished)
        return {
            open: finished.filter(({ id }) => !lockedIds.has(id)),
            locked: finished.filter(({ id }) => lockedIds.has(id)),
            unfinished: played.filter(listing => !listing.isFinished),
        }
    },
)

/** Keeps only the sums. A match that cannot be read is passed over. */
export const sumSeason =
    (
        teamId: string,
        listings: MatchListing[],
        onProgress: ReportProgress,
        signal: AbortSignal,
    ): Operation<Promise<Season>> =>
    async (dispatch, getState) => {
        let season = emptySeason()
        const add = ({ match, actions }: MatchPlay): void => {
            const lineUps = bySide(side => ({
                team: selectRoster(getState(), teamIdOf(match, side)).team,
                players: match.lineUps[side],
            }))
            season = withSeasonMatch(
                season,
                reportOf(match, lineUps, actions),
                teamId,
            )
        }
        await dispatch(
            readMatches(
                listings.map(({ id }) => id),
                add,
                { onProgress, signal },
            ),
        )
        return season
    }
