import { LIMITS } from '@handball/types/limits'
import { MatchPlan } from '@handball/forms/match/match-form'
import { Roster } from '@handball/types/teams/team'
import { USUAL_PERIOD_COUNT } from '@handball/rules/match/periods'
import { commit } from '@handball/store/commit'
import { openLastMatch } from '@handball/store/teams/open-last-match'
import { selectLastLineUp } from '@handball/store/teams/team-selectors'
import { shortNameFor } from '@handball/rules/teams/short-names'
import { spreadFirstNames } from '@handball/store/teams/name-in-matches'
import { v4 as uuid } from 'uuid'
import { BySide, Match, SIDES } from '@handball/types/match/match'
import { Operation, StoreState } from '@handball/store/types'
import {
    TEAM_COLORS,
    colorAgainst,
    newRoster,
} from '@handball/rules/teams/teams'
import { bySide, otherSide } from '@handball/rules/match/sides'
import { errorShown, infoShown } from '@handball/store/notice-state'
import { fieldedTeam, lineUpClash } from '@handball/rules/teams/planned-line-up'
/** The plan's two teams. A new one differs from its rival in colour and short name. */
function rostersFor(
    state: StoreState,
    plan: MatchPlan,
    now: number,
): BySide<Roster> {
    const known = bySide(side => state.data.rosters[plan[side].teamId ?? ''])
    const homeColor =
        known.home?.team.color ??
        colorAgainst(known.away?.team.color ?? TEAM_COLORS.Red)
    const colors = { home: homeColor, away: colorAgainst(homeColor) }
    return bySide(side => {
        const { name } = plan[side]
        const shortName = shortNameFor(name, plan[otherSide(side)].name)
        return (
            known[side] ??
            newRoster({ id: uuid(), name, shortName, color: colors[side] }, now)
        )
    })
}

const refuse =
    (problem: string): Operation<undefined> =>
    dispatch => {
        dispatch(errorShown(problem))
    }

/** Makes the match, and any team or player that is new. Resolves to its id. */
export const setUpMatch =
    (plan: MatchPlan): Operation<Promise<string | undefined>> =>
    async (dispatch, getState, tools) => {
        if (Object.keys(getState().data.listings).length >= LIMITS.matches) {
            return dispatch(
                refuse(
                    `The app holds at most ${LIMITS.matches} matches. Make a backup, then delete some.`,
                ),
            )
        }
        for (const { teamId } of [plan.home, plan.away]) {
            if (teamId && !selectLastLineUp(getState(), teamId)) {
                await dispatch(openLastMatch(teamId))
            }
        }
        const now = tools.now()
        const before = rostersFor(getState(), plan, now)
        const fielded = bySide(side => {
            const { team } = before[side]
            return fieldedTeam(
                plan[side],
                {
                    roster: {
                        ...before[side],
                        team: team.isArchived
                            ? { ...team, isArchived: false }
                            : team,
                    },
                    lastLineUp: selectLastLineUp(getState(), team.id),
                },
                uuid,
            )
        })
        const { home, away } = fielded
        const clash = lineUpClash(home.lineUp) ?? lineUpClash(away.lineUp)
        if (clash) {
            return dispatch(refuse(clash))
        }
        const match: Match = {
            id: uuid(),
            homeTeamId: home.roster.team.id,
            awayTeamId: away.roster.team.id,
            date: plan.date,
            competition: plan.competition || undefined,
            halfLengthSec: plan.halfLengthSec,
            periodCount:
                plan.periodCount === USUAL_PERIOD_COUNT
                    ? undefined
                    : plan.periodCount,
            status: 'setup',
            clockSec: 0,
            period: 1,
            isSample: false,
            lineUps: { home: home.lineUp, away: away.lineUp },
            keeperChanges: [],
            createdAt: new Date(now).toISOString(),
        }
        const stored = await dispatch(
            commit(
                {
                    rosters: {
                        [match.homeTeamId]: home.roster,
                        [match.awayTeamId]: away.roster,
                    },
                    matchLogs: {
                        [match.id]: { match, actions: [], undo: [], redo: [] },
                    },
                },
                'the new match',
            ),
        )
        if (!stored) {
            return undefined
        }
        for (const side of SIDES) {
            const { team } = before[side]
            if (team.isArchived) {
                dispatch(infoShown(`${team.name} is back from the archive.`))
            }
            void dispatch(spreadFirstNames(before[side], fielded[side].roster))
        }
        return match.id
    }
