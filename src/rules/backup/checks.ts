import { BACKUP_LIMITS } from '@handball/types/backup/backup'
import { ById } from '@handball/types/stored-data'
import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { activePlayers } from '@handball/rules/teams/roster'
import { clockText } from '@handball/utils/clock-text'
import { Match, Side } from '@handball/types/match/match'
import {
    Pairing,
    bySide,
    otherSide,
    sideOf,
    teamIdOf,
} from '@handball/rules/match/sides'
import { PeriodPlan, periodsOf } from '@handball/rules/match/periods'
import { baseTypeOf, defendingSide } from '@handball/rules/match/actions'

// Each check gives the cause, or nothing if all is well. None may refuse what
// the app itself can store: an action can lie beyond the match's clock, say,
// because a period can be taken back.
type Problem = string | undefined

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
export const teamsOfPlayers = (rosters: Roster[]): ById<string> =>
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

const keeperReferences = (match: Match): PlayerReference[] =>
    match.keeperChanges.map(({ teamId, playerId }) => ({
        field: 'keeperChanges',
        playerId,
        side: sideOf(match, teamId),
    }))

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

const referenceProblem = (
    match: Pairing,
    references: PlayerReference[],
    teamOf: ById<string>,
): Problem =>
    firstProblem(references, ({ field, playerId, side }) => {
        if (!playerId || teamOf[playerId] === teamIdOf(match, side)) {
            return undefined
        }
        return teamOf[playerId]
            ? `${field} is a player who is not in the ${side} team`
            : `${field} is a player who is not in the file`
    })

const lineUpProblem = (match: Match, actions: MatchAction[]): Problem => {
    const playing = bySide(
        side => new Set(match.lineUps[side].map(player => player.id)),
    )
    return firstProblem(
        [
            ...keeperReferences(match),
            ...actions.flatMap(action => playerReferences(match, action)),
        ],
        ({ field, playerId, side }) =>
            playerId && !playing[side].has(playerId)
                ? `${field} names a player who is not in the ${side} line-up`
                : undefined,
    )
}

function timeProblem(match: PeriodPlan, number: number, sec: number): Problem {
    const period = periodsOf(match)[number - 1]
    if (!period) {
        return `period is ${number}, and the match has no such period`
    }
    const { name, startSec, endSec } = period
    return sec < startSec || sec > endSec
        ? `the clock time ${clockText(Math.floor(sec))} is outside the ${name.toLowerCase()}, which runs from ${clockText(startSec)} to ${clockText(endSec)}`
        : undefined
}

const sizeProblem = (value: object): Problem =>
    JSON.stringify(value).length > BACKUP_LIMITS.valueLength
        ? `it takes more than ${BACKUP_LIMITS.valueLength} characters, which is too much to store`
        : undefined

const SAMPLE_PROBLEM = 'it is marked as the sample, which no backup holds'

export function rosterProblem(roster: Roster): Problem {
    if (roster.team.isSample) {
        return SAMPLE_PROBLEM
    }
    const number = firstRepeated(
        activePlayers(roster).map(player => player.number),
    )
    return number === undefined
        ? sizeProblem(roster)
        : `two active players wear number ${number}`
}

export function actionProblem(
    match: Pairing & PeriodPlan,
    action: MatchAction,
    teamOf: ById<string>,
): Problem {
    if (![match.homeTeamId, match.awayTeamId].includes(action.teamId)) {
        return 'teamId is not one of the two teams of its match'
    }
    return (
        timeProblem(match, action.period, action.clockSec) ??
        referenceProblem(match, playerReferences(match, action), teamOf)
    )
}

/** Of the match as a whole. `actionProblem` checks each action. */
export function matchLogProblem({
    match,
    actions,
    videoLink,
}: MatchLog): Problem {
    if (match.isSample) {
        return SAMPLE_PROBLEM
    }

    if (actions.length > LIMITS.actionsPerMatch) {
        return `it has ${actions.length} actions, and the limit is ${LIMITS.actionsPerMatch}`
    }
    const repeated = firstRepeated(actions.map(action => action.id))
    if (repeated) {
        return `two of its actions have the id ${repeated}`
    }
    return (
        timeProblem(match, match.period, match.clockSec) ??
        firstProblem(match.clockLog ?? [], ({ period, clockMs }) =>
            timeProblem(match, period, clockMs / 1000),
        ) ??
        lineUpProblem(match, actions) ??
        sizeProblem({ match, videoLink })
    )
}
