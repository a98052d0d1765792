import { LIMITS } from '@handball/types/limits'
import { Match } from '@handball/types/match/match'
import { MatchPlan } from '@handball/forms/match/match-form'
import { Operation } from '@handball/store/types'
import { Roster } from '@handball/types/teams/team'
import { bySide } from '@handball/rules/match/sides'
import { commit } from '@handball/store/commit'
import { errorShown } from '@handball/store/notice-state'
import { selectOwnRosters } from '@handball/store/selectors'
import { v4 as uuid } from 'uuid'
import { wholeLineUp } from '@handball/rules/match/line-ups'
import { withShirtNumbers } from '@handball/rules/teams/roster'
import {
    TEAM_COLORS,
    newRoster,
    rosterNamed,
    shortNameFor,
} from '@handball/rules/teams/teams'

const FIRST_COLORS = { home: TEAM_COLORS.Blue, away: TEAM_COLORS.Red }

/** Makes the match, and any team or player that is new. Resolves to its id. */
export const setUpMatch =
    (plan: MatchPlan): Operation<Promise<string | undefined>> =>
    async (dispatch, getState, tools) => {
        if (Object.keys(getState().data.listings).length >= LIMITS.matches) {
            dispatch(
                errorShown(
                    `The app holds at most ${LIMITS.matches} matches. Make a backup, then delete some.`,
                ),
            )
            return undefined
        }
        const now = tools.now()
        const known = selectOwnRosters(getState())
        const rivalOf = { home: plan.away.name, away: plan.home.name }
        const { home, away } = bySide((side): Roster => {
            const { name, numbers } = plan[side]
            const roster =
                rosterNamed(known, name) ??
                newRoster(
                    {
                        id: uuid(),
                        name,
                        shortName: shortNameFor(name, rivalOf[side]),
                        color: FIRST_COLORS[side],
                    },
                    now,
                )
            const team = { ...roster.team, isArchived: false }
            return withShirtNumbers({ ...roster, team }, numbers, uuid)
        })
        const match: Match = {
            id: uuid(),
            homeTeamId: home.team.id,
            awayTeamId: away.team.id,
            date: plan.date,
            competition: plan.competition || undefined,
            halfLengthSec: plan.halfLengthSec,
            status: 'setup',
            clockSec: 0,
            period: 1,
            isSample: false,
            lineUps: { home: wholeLineUp(home), away: wholeLineUp(away) },
            keeperChanges: [],
            createdAt: new Date(now).toISOString(),
        }
        const stored = await dispatch(
            commit(
                {
                    rosters: { [home.team.id]: home, [away.team.id]: away },
                    matchLogs: {
                        [match.id]: { match, actions: [], undo: [], redo: [] },
                    },
                },
                'the new match',
            ),
        )
        return stored ? match.id : undefined
    }
