import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { Roster } from '@handball/types/teams/team'
import { SIDES } from '@handball/types/match/match'
import { dateText } from '@handball/utils/date-text'
import { teamIdOf } from '@handball/rules/match/sides'
import { Backup, CheckedBackup } from '@handball/types/backup/backup'
import {
    actionProblem,
    firstProblem,
    firstRepeated,
    matchLogProblem,
    rosterProblem,
    teamsOfPlayers,
} from './checks'

export const ENTRY_NAMES = {
    teams: 'team',
    players: 'player',
    matches: 'match',
    actions: 'action',
    videoLinks: 'video link',
} as const
export type ListName = keyof typeof ENTRY_NAMES

/** `player 3`: the entry's place in its list, counted from 1. */
export const placeText = (list: ListName, position: number): string =>
    `${ENTRY_NAMES[list]} ${position + 1}`

/** By `createdAt`, then as given. */
export const inLoggingOrder = (actions: MatchAction[]): MatchAction[] =>
    actions
        .map((action, position) => ({
            action,
            position,
            at: Date.parse(action.createdAt),
        }))
        .sort(
            (one, other) => one.at - other.at || one.position - other.position,
        )
        .map(({ action }) => action)

const repeatedIdProblem = (backup: Backup): string | undefined =>
    firstProblem(['teams', 'players', 'matches'] as const, list => {
        const id = firstRepeated(backup[list].map(entry => entry.id))
        return id && `Two ${list} have the id ${id}.`
    })

/** Sorts the file's lists into teams and matches, checking every reference. */
export function unpackBackup(backup: Backup): Parsed<CheckedBackup> {
    const rosters = new Map<string, Roster>(
        backup.teams.map(team => [team.id, { team, players: [] }]),
    )
    const matchLogs = new Map<string, MatchLog>(
        backup.matches.map(match => [
            match.id,
            { match, actions: [], undo: [], redo: [] },
        ]),
    )

    function eachOf<List extends ListName>(
        list: List,
        take: (entry: Backup[List][number]) => string | undefined,
        hintOf?: (entry: Backup[List][number]) => string,
    ): string | undefined {
        return firstProblem<Backup[List][number]>(backup[list], (entry, at) => {
            const problem = take(entry)
            return (
                problem &&
                `In ${placeText(list, at)}${hintOf ? ` (${hintOf(entry)})` : ''}, ${problem}.`
            )
        })
    }
    const NO_MATCH = 'matchId is a match that is not in the file'

    const teamsProblem =
        repeatedIdProblem(backup) ??
        eachOf(
            'players',
            player =>
                rosters.get(player.teamId)?.players.push(player)
                    ? undefined
                    : 'teamId is a team that is not in the file',
            player => player.name,
        ) ??
        eachOf(
            'teams',
            team => rosterProblem(rosters.get(team.id)!),
            team => team.name,
        ) ??
        eachOf(
            'matches',
            match =>
                firstProblem(SIDES, side =>
                    rosters.has(teamIdOf(match, side))
                        ? undefined
                        : `${side}TeamId is a team that is not in the file`,
                ),
            match => dateText(match.date),
        )
    const teamOf = teamsOfPlayers([...rosters.values()])
    const problem =
        teamsProblem ??
        eachOf('videoLinks', link => {
            const matchLog = matchLogs.get(link.matchId)
            if (!matchLog || matchLog.videoLink) {
                return matchLog ? 'its match has a link already' : NO_MATCH
            }
            matchLog.videoLink = link
            return undefined
        }) ??
        eachOf('actions', action =>
            matchLogs.get(action.matchId)?.actions.push(action)
                ? undefined
                : NO_MATCH,
        ) ??
        eachOf(
            'matches',
            match => matchLogProblem(matchLogs.get(match.id)!, teamOf),
            match => dateText(match.date),
        ) ??
        eachOf(
            'actions',
            action =>
                actionProblem(
                    matchLogs.get(action.matchId)!.match,
                    action,
                    teamOf,
                ),
            action => action.id,
        )
    if (problem) {
        return { problem }
    }
    return {
        value: {
            exportedAt: backup.exportedAt,
            rosters: [...rosters.values()],
            matchLogs: [...matchLogs.values()].map(matchLog => ({
                ...matchLog,
                actions: inLoggingOrder(matchLog.actions),
            })),
        },
    }
}
