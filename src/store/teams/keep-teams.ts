import { TeamDetails } from '@handball/forms/teams/team-forms'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { selectListings } from '@handball/store/selectors'
import { v4 as uuid } from 'uuid'
import { Operation, StoreState } from '@handball/store/types'
import {
    PlayerDetails,
    editedPlayer,
    withShirtNumbers,
} from '@handball/rules/teams/roster'
import { Roster, Team } from '@handball/types/teams/team'
import { newRoster, playsIn } from '@handball/rules/teams/teams'

type Stored = Operation<Promise<boolean>>

export const selectHasMatches = (state: StoreState, teamId: string): boolean =>
    selectListings(state).some(listing => playsIn(teamId, listing))

const changeRoster =
    (
        teamId: string,
        subject: string,
        change: (roster: Roster, now: number) => Roster,
    ): Stored =>
    async (dispatch, getState, { now }) => {
        const roster = getState().data.rosters[teamId]
        if (!roster) {
            dispatch(
                errorShown(`Not saved: ${subject} (the team cannot be read)`),
            )
            return false
        }
        return dispatch(
            commit({ rosters: { [teamId]: change(roster, now()) } }, subject),
        )
    }

/** Resolves to the new team's id, if it was stored. */
export const addTeam =
    (details: TeamDetails): Operation<Promise<string | undefined>> =>
    async (dispatch, _, { now }) => {
        const id = uuid()
        const rosters = { [id]: newRoster({ id, ...details }, now()) }
        const stored = await dispatch(
            commit({ rosters }, `team ${details.name}`),
        )
        return stored ? id : undefined
    }

export const editTeam = (
    teamId: string,
    details: Partial<TeamDetails & Pick<Team, 'isArchived'>>,
): Stored =>
    changeRoster(teamId, 'the change to the team', roster => ({
        ...roster,
        team: { ...roster.team, ...details },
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
            commit({ rosters: { [teamId]: null } }, 'deleting the team'),
        )
    }

export const addShirtNumbers = (teamId: string, numbers: number[]): Stored =>
    changeRoster(teamId, 'the new numbers', roster =>
        withShirtNumbers(roster, numbers, uuid),
    )

/** Edits the player `playerId`, or with none adds a player. */
export const savePlayer = (
    teamId: string,
    details: PlayerDetails,
    playerId?: string,
): Stored =>
    changeRoster(teamId, `player #${details.number}`, (roster, now) => ({
        ...roster,
        players: playerId
            ? roster.players.map(player =>
                  player.id === playerId
                      ? editedPlayer(player, details, now)
                      : player,
              )
            : [
                  ...roster.players,
                  { id: uuid(), teamId, ...details, active: true },
              ],
    }))

/** In a team with matches the player stays, inactive, for the actions they have. */
export const retirePlayer =
    (teamId: string, playerId: string): Stored =>
    (dispatch, getState) => {
        const hasMatches = selectHasMatches(getState(), teamId)
        return dispatch(
            changeRoster(teamId, 'deleting the player', roster => ({
                ...roster,
                players: roster.players.flatMap(player => {
                    if (player.id !== playerId) {
                        return player
                    }
                    return hasMatches ? { ...player, active: false } : []
                }),
            })),
        )
    }
