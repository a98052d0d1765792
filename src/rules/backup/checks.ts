import { BACKUP_LIMITS } from '@handball/types/backup/backup'
import { ById } from '@handball/types/stored-data'
import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/match/action'
import { MatchPlay } from '@handball/types/match/match-log'
import { Moment } from '@handball/types/match/moment'
import { Roster } from '@handball/types/teams/team'
import { clockText } from '@handball/utils/clock-text'
import { KeeperChange, LineUpPlayer } from '@handball/types/match/line-up'
import { Match, SIDES, Side } from '@handball/types/match/match'
import { Pairing, otherSide, sideOf } from '@handball/rules/match/sides'
import { Period, periodsOf } from '@handball/rules/match/periods'
import {
    baseTypeOf,
    defendingSide,
    isShootOutThrow,
    isShot,
    traitsOf,
} from '@handball/rules/match/actions'
import { onlyActive, playerOf } from '@handball/rules/teams/roster'

// Every write and every import passes these checks. Each gives the cause, or
// nothing if all is well. An action may lie beyond the match's clock, because a
// period can be taken back.
export type Problem = string | undefined

export function firstProblem<Item>(
    items: readonly Item[],
    problemOf: (item: Item, position: number) => Problem,
): Problem {
    for (const [position, item] of items.entries()) {
        const problem = problemOf(item, position)
        if (problem) {
            return problem
        }
    }
    return undefined
}

export function firstRepeated<Value>(values: Value[]): Value | undefined {
    const seen = new Set<Value>()
    return values.find(value => seen.size === seen.add(value).size)
}

/** Each player's team, by the player's id. */
export const teamsOfPlayers = (
    rosters: Pick<Roster, 'players'>[],
): ById<string> =>
    Object.fromEntries(
        rosters.flatMap(({ players }) =>
            players.map(player => [player.id, player.teamId]),
        ),
    )

export interface PlayerReference {
    field: string
    playerId?: string
    /** The side that the player must be on. */
    side: Side
}

export function playerReferences(
    match: Pairing,
    action: MatchAction,
): PlayerReference[] {
    const side = sideOf(match, action.teamId)
    return [
        { field: 'playerId', playerId: action.playerId, side },
        {
            field: 'goalkeeperId',
            playerId: action.goalkeeperId,
            side: defendingSide(baseTypeOf(action), side),
        },
        {
            field: 'shooterId',
            playerId: action.shooterId,
            side: otherSide(side),
        },
    ]
}

const lineUpProblem = (
    match: Match,
    { field, playerId, side }: PlayerReference,
): Problem =>
    playerId && !playerOf({ players: match.lineUps[side] }, playerId)
        ? `${field} is a player who is not in the ${side} line-up`
        : undefined

export const teamProblem = (match: Pairing, teamId: string): Problem =>
    teamId === match.homeTeamId || teamId === match.awayTeamId
        ? undefined
        : 'teamId is not one of the two teams of its match'

export const pairingProblem = (match: Pairing): Problem =>
    match.homeTeamId === match.awayTeamId
        ? 'it needs two different teams'
        : undefined

function timeProblem(periods: Period[], moment: Moment): Problem {
    const period = periods[moment.period - 1]
    if (!period) {
        return `period is ${moment.period}, and the match has no such period`
    }
    const { name, startSec, endSec } = period
    return moment.clockSec < startSec || moment.clockSec > endSec
        ? `the clock time ${clockText(Math.floor(moment.clockSec))} is outside the ${name.toLowerCase()}, which runs from ${clockText(startSec)} to ${clockText(endSec)}`
        : undefined
}

function numbersProblem(players: LineUpPlayer[]): Problem {
    const number = firstRepeated(
        onlyActive({ players }).map(player => player.number),
    )
    return number === undefined
        ? undefined
        : `two active players wear number ${number}`
}

const within = (place: string, problem: Problem): Problem =>
    problem && `in ${place}, ${problem}`

export function rosterProblem({ players }: Roster): Problem {
    const repeated = firstRepeated(players.map(player => player.id))
    return repeated
        ? `two of its players have the id ${repeated}`
        : numbersProblem(players)
}

function lineUpsProblem({ lineUps }: Match): Problem {
    const repeated = firstRepeated(
        [...lineUps.home, ...lineUps.away].map(player => player.id),
    )
    return repeated
        ? `its line-ups hold the player ${repeated} twice`
        : firstProblem(SIDES, side =>
              within(`the ${side} line-up`, numbersProblem(lineUps[side])),
          )
}

function keeperChangeProblem(
    match: Match,
    change: KeeperChange,
    periods: Period[],
): Problem {
    const { teamId, playerId, emptyGoal } = change
    if (playerId && emptyGoal) {
        return 'an empty goal has a playerId'
    }
    const side = sideOf(match, teamId)
    return (
        teamProblem(match, teamId) ??
        timeProblem(periods, change) ??
        lineUpProblem(match, { field: 'playerId', playerId, side })
    )
}

/** Of a match without its actions. */
function matchProblem(match: Match): Problem {
    const periods = periodsOf(match)
    return (
        pairingProblem(match) ??
        timeProblem(periods, match) ??
        firstProblem(match.clockLog ?? [], ({ period, clockMs }) =>
            within(
                'clockLog',
                timeProblem(periods, { period, clockSec: clockMs / 1000 }),
            ),
        ) ??
        lineUpsProblem(match) ??
        firstProblem(match.keeperChanges, (change, at) =>
            within(
                `keeper change ${at + 1}`,
                keeperChangeProblem(match, change, periods),
            ),
        )
    )
}

function typeProblem(action: MatchAction, periods: Period[]): Problem {
    const { type, playerId, entersGoal, deleted } = action
    if (playerId && traitsOf(action).ofTeam) {
        return `type is "${type}", which has no playerId`
    }
    if (entersGoal && !(playerId && baseTypeOf(action) === 'save')) {
        return 'entersGoal needs a save with a playerId'
    }
    const inShootOut = periods[action.period - 1]?.stage === 'shootOut'
    // The throws of a shoot-out that was taken back stay, deleted, in the period before it.
    if (deleted || !isShot(type) || isShootOutThrow(action) === inShootOut) {
        return undefined
    }
    return `type is "${type}", but period ${action.period} is ${inShootOut ? 'the' : 'not a'} shoot-out`
}

export const actionProblem = (
    match: Match,
    action: MatchAction,
    periods: Period[] = periodsOf(match),
): Problem =>
    teamProblem(match, action.teamId) ??
    timeProblem(periods, action) ??
    typeProblem(action, periods) ??
    firstProblem(playerReferences(match, action), reference =>
        lineUpProblem(match, reference),
    )

/** Of the list as a whole. `actionProblem` checks each action. */
function actionListProblem(actions: MatchAction[]): Problem {
    if (actions.length > LIMITS.actionsPerMatch) {
        return `it has ${actions.length} actions, and the limit is ${LIMITS.actionsPerMatch}`
    }
    const repeated = firstRepeated(actions.map(action => action.id))
    return repeated && `two of its actions have the id ${repeated}`
}

export function matchLogProblem({ match, actions }: MatchPlay): Problem {
    const periods = periodsOf(match)
    return (
        matchProblem(match) ??
        actionListProblem(actions) ??
        firstProblem(actions, action => {
            const problem = actionProblem(match, action, periods)
            return problem && within(`the action ${action.id}`, problem)
        })
    )
}

/** `2001 matches, and the limit is 2000` */
export const countsProblem = (
    counts: Record<'teams' | 'matches', number>,
): Problem =>
    firstProblem(['matches', 'teams'] as const, list =>
        counts[list] > BACKUP_LIMITS[list]
            ? `${counts[list]} ${list}, and the limit is ${BACKUP_LIMITS[list]}`
            : undefined,
    )
