import { TeamDetails } from '@handball/rules/forms'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { selectCards } from '@handball/store/selectors'
import { v4 as uuid } from 'uuid'
import { Operation, StoreState } from '@handball/store/types'
import {
    PlayerDetails,
    editedPlayer,
    withShirtNumbers,
} from '@handball/rules/roster'
import { Squad, Team } from '@handball/types/team'
import { newSquad, playsIn } from '@handball/rules/teams'

type Stored = Operation<Promise<boolean>>

export const selectHasMatches = (state: StoreState, teamId: string): boolean =>
    selectCards(state).some(card => playsIn(teamId, card))

const changeSquad =
    (
        teamId: string,
        subject: string,
        change: (squad: Squad, now: number) => Squad,
    ): Stored =>
    async (dispatch, getState, { now }) => {
        const squad = getState().data.squads[teamId]
        if (!squad) {
            dispatch(
                errorShown(`Not saved: ${subject} (the team cannot be read)`),
            )
            return false
        }
        return dispatch(
            commit({ squads: { [teamId]: change(squad, now()) } }, subject),
        )
    }

/** Resolves to the new team's id, if it was stored. */
export const addTeam =
    (details: TeamDetails): Operation<Promise<string | undefined>> =>
    async (dispatch, _, { now }) => {
        const id = uuid()
        const squads = { [id]: newSquad({ id, ...details }, now()) }
        const stored = await dispatch(
            commit({ squads }, `team ${details.name}`),
        )
        return stored ? id : undefined
    }

export const editTeam = (
    teamId: string,
    details: Partial<TeamDetails & Pick<Team, 'isArchived'>>,
): Stored =>
    changeSquad(teamId, 'the change to the team', squad => ({
        ...squad,
        team: { ...squad.team, ...details },
    }))

export const removeTeam =
    (teamId: string): Stored =>
    async (dispatch, getState) => {
        if (selectHasMatches(getState(), teamId)) {
            dispatch(
                errorShown('A team that has matches can only be archived.'),
            )
            return false
        }
        return dispatch(
            commit({ squads: { [teamId]: null } }, 'deleting the team'),
        )
    }

export const addShirtNumbers = (teamId: string, numbers: number[]): Stored =>
    changeSquad(teamId, 'the new numbers', squad =>
        withShirtNumbers(squad, numbers, uuid),
    )

/** Edits the player `playerId`, or with none adds a player. */
export const savePlayer = (
    teamId: string,
    details: PlayerDetails,
    playerId?: string,
): Stored =>
    changeSquad(teamId, `player #${details.number}`, (squad, now) => ({
        ...squad,
        players: playerId
            ? squad.players.map(player =>
                  player.id === playerId
                      ? editedPlayer(player, details, now)
                      : player,
              )
            : [
                  ...squad.players,
                  { id: uuid(), teamId, ...details, active: true },
              ],
    }))

/** In a team with matches the player stays, inactive, for the actions they have. */
export const retirePlayer =
    (teamId: string, playerId: string): Stored =>
    (dispatch, getState) => {
        const hasMatches = selectHasMatches(getState(), teamId)
        return dispatch(
            changeSquad(teamId, 'deleting the player', squad => ({
                ...squad,
                players: squad.players.flatMap(player => {
                    if (player.id !== playerId) {
                        return player
                    }
                    return hasMatches ? { ...player, active: false } : []
                }),
            })),
        )
    }
