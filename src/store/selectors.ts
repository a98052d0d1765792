import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { Settings } from '@handball/types/settings/settings'
import { StoreState } from './types'
import { toldApart } from '@handball/rules/teams/short-names'
import { unreadableRoster } from '@handball/rules/teams/teams'
import { LineUps, MatchListing } from '@handball/types/match/match'
import {
    beyondFreeHistory,
    newestFirst,
} from '@handball/rules/match/match-list'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

export const selectSettings = (state: StoreState): Settings =>
    state.data.settings

export const selectIsPro = (state: StoreState): boolean =>
    state.data.settings.entitlement?.isPro ?? false

const standInRoster = weakMapMemoize(unreadableRoster)

export const selectRoster = (state: StoreState, teamId: string): Roster =>
    state.data.rosters[teamId] ?? standInRoster(teamId)

/** The user's own teams by name: not the sample's. */
export const selectOwnRosters: (state: StoreState) => Roster[] = createSelector(
    (state: StoreState) => state.data.rosters,
    rosters =>
        Object.values(rosters)
            .filter(roster => !roster.team.isSample)
            .sort((one, other) => one.team.name.localeCompare(other.team.name)),
)

export const selectListings: (state: StoreState) => MatchListing[] =
    createSelector(
        (state: StoreState) => state.data.listings,
        listings => newestFirst(Object.values(listings)),
    )

const selectBeyondFreeHistory = createSelector(
    selectListings,
    beyondFreeHistory,
)

export const selectIsLocked = (state: StoreState, matchId: string): boolean =>
    !selectIsPro(state) && selectBeyondFreeHistory(state).has(matchId)

function opened<Value>(value: Value | undefined): Value {
    if (value === undefined) {
        throw new Error('The match is not open.')
    }
    return value
}

/** For an open match: one behind `MatchGate`, or after `openMatch`. */
export const selectMatchLog = (state: StoreState, matchId: string): MatchLog =>
    opened(state.data.matchLogs[matchId])

/** Both teams, with the names and numbers that the match was played with. */
export const selectLineUps: (state: StoreState, matchId: string) => LineUps =
    createSelector(
        (state: StoreState, matchId: string) =>
            opened(state.data.listings[matchId]),
        (state: StoreState, matchId: string) =>
            selectMatchLog(state, matchId).match.lineUps,
        (state: StoreState) => state.data.rosters,
        (listing, lineUps, rosters) => {
            const teams = toldApart(
                bySide(side => {
                    const teamId = teamIdOf(listing, side)
                    return (rosters[teamId] ?? standInRoster(teamId)).team
                }),
            )
            return bySide(side => ({
                team: teams[side],
                players: lineUps[side],
            }))
        },
    )

/** The user's own teams, those who played last first. */
export const selectRecentRosters: (state: StoreState) => Roster[] =
    createSelector(selectOwnRosters, selectListings, (rosters, listings) => {
        const byId = new Map(rosters.map(roster => [roster.team.id, roster]))
        const played = listings
            .flatMap(listing => [listing.homeTeamId, listing.awayTeamId])
            .flatMap(teamId => byId.get(teamId) ?? [])
        return [...new Set([...played, ...rosters])]
    })
