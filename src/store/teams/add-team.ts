import { Operation } from '@handball/store/types'
import { TeamDetails } from '@handball/forms/teams/team-form'
import { commit } from '@handball/store/commit'
import { newRoster } from '@handball/rules/teams/teams'
import { v4 as uuid } from 'uuid'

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
