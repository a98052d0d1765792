import { Operation } from '@handball/store/types'
import { Team } from '@handball/types/teams/team'
import { TeamDetails } from '@handball/forms/teams/team-form'
import { changeRoster } from './change-roster'

export const editTeam = (
    teamId: string,
    details: Partial<TeamDetails & Pick<Team, 'isArchived'>>,
): Operation<Promise<boolean>> =>
    changeRoster(teamId, 'the change to the team', roster => ({
        ...roster,
        team: { ...roster.team, ...details },
    }))
