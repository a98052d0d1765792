import { MatchRecord } from '@handball/types/record'
import { Settings } from '@handball/types/settings'
import { Squad } from '@handball/types/team'
import { StoreState } from './types'
import { squadAsPlayed } from '@handball/rules/roster'
import { unreadableSquad } from '@handball/rules/teams'
import { MatchCard, MatchSquads } from '@handball/types/match'
import { beyondFreeHistory, newestFirst } from '@handball/rules/match-list'
import { bySide, teamIdOf } from '@handball/rules/sides'
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit'

export const selectSettings = (state: StoreState): Settings =>
    state.data.settings

export const selectIsPro = (state: StoreState): boolean =>
    state.data.settings.entitlement?.isPro ?? false

const standInSquad = weakMapMemoize(unreadableSquad)

export const selectSquadOf = (state: StoreState, teamId: string): Squad =>
    state.data.squads[teamId] ?? standInSquad(teamId)

/** The user's own teams by name: not the sample's. */
export const selectOwnSquads: (state: StoreState) => Squad[] = createSelector(
    (state: StoreState) => state.data.squads,
    squads =>
        Object.values(squads)
            .filter(squad => !squad.team.isSample)
            .sort((one, other) => one.team.name.localeCompare(other.team.name)),
)

export const selectCards: (state: StoreState) => MatchCard[] = createSelector(
    (state: StoreState) => state.data.cards,
    cards => newestFirst(Object.values(cards)),
)

const selectBeyondFreeHistory = createSelector(selectCards, beyondFreeHistory)

export const selectIsLocked = (state: StoreState, matchId: string): boolean =>
    !selectIsPro(state) && selectBeyondFreeHistory(state).has(matchId)

function opened<Value>(value: Value | undefined): Value {
    if (value === undefined) {
        throw new Error('The match is not open.')
    }
    return value
}

/** For an open match: one behind `MatchGate`, or after `openMatch`. */
export const selectRecord = (state: StoreState, matchId: string): MatchRecord =>
    opened(state.data.records[matchId])

/** Both teams, with the names and numbers that the match was played with. */
export const selectSquads: (state: StoreState, matchId: string) => MatchSquads =
    createSelector(
        (state: StoreState, matchId: string) =>
            opened(state.data.cards[matchId]),
        (state: StoreState) => state.data.squads,
        (card, squads) =>
            bySide(side => {
                const teamId = teamIdOf(card, side)
                const squad = squads[teamId] ?? standInSquad(teamId)
                return squadAsPlayed(squad, card)
            }),
    )

/** The user's own teams, those who played last first. */
export const selectRecentSquads: (state: StoreState) => Squad[] =
    createSelector(selectOwnSquads, selectCards, (squads, cards) => {
        const byId = new Map(squads.map(squad => [squad.team.id, squad]))
        const played = cards
            .flatMap(card => [card.homeTeamId, card.awayTeamId])
            .flatMap(teamId => byId.get(teamId) ?? [])
        return [...new Set([...played, ...squads])]
    })
