import { Change } from '@handball/types/stored-data'
import { TeamDetails } from '@handball/forms/teams/team-forms'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { sideOf } from '@handball/rules/match/sides'
import { v4 as uuid } from 'uuid'
import { Operation, StoreState } from '@handball/store/types'
import { Player, Roster, Team } from '@handball/types/teams/team'
import { PlayerDetails, withShirtNumbers } from '@handball/rules/teams/roster'
import {
    lineUpPlayerOf,
    withLineUpPlayers,
} from '@handball/rules/match/line-ups'
import { newRoster, playsIn } from '@handball/rules/teams/teams'
import { selectListings, selectMatchLog } from '@handball/store/selectors'

type Stored = Operation<Promise<boolean>>

export const selectHasMatches = (state: StoreState, teamId: string): boolean =>
    selectListings(state).some(listing => playsIn(teamId, listing))

/** Players who are changed on the tagging screen are changed in its line-up too. */
function inPlayWith(
    state: StoreState,
    teamId: string,
    changed: Player[],
    now: number,
): Change['matchLogs'] {
    const { matchId } = state.live
    if (!matchId) {
        return undefined
    }
    const matchLog = selectMatchLog(state, matchId)
    const match = withLineUpPlayers(
        matchLog,
        sideOf(matchLog.match, teamId),
        changed.map(lineUpPlayerOf),
        now,
    )
    return { [matchId]: { ...matchLog, match } }
}

const changeRoster =
    (
        teamId: string,
        subject: string,
        change: (roster: Roster) => Roster,
    ): Stored =>
    async (dispatch, getState, { now }) => {
        const roster = getState().data.rosters[teamId]
        if (!roster) {
            dispatch(
                errorShown(`Not saved: ${subject} (the team cannot be read)`),
            )
            return false
        }
        const next = change(roster)
        const changed = next.players.filter(
            player => !roster.players.includes(player),
        )
        return dispatch(
            commit(
                {
                    rosters: { [teamId]: next },
                    matchLogs: inPlayWith(getState(), teamId, changed, now()),
                },
                subject,
            ),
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
    changeRoster(teamId, `player #${details.number}`, roster => ({
        ...roster,
        players: playerId
            ? roster.players.map(player =>
                  player.id === playerId ? { ...player, ...details } : player,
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
