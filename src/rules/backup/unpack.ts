import { MatchAction } from '@handball/types/match/action'
import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { SIDES } from '@handball/types/match/match'
import { dateText } from '@handball/utils/date-text'
import { Backup, CheckedBackup } from '@handball/types/backup/backup'
import {
    Version1MatchLog,
    Version1Roster,
} from '@handball/types/backup/version-1'
import {
    actionProblem,
    firstProblem,
    firstRepeated,
    matchLogProblem,
    rosterProblem,
    teamsOfPlayers,
} from './checks'
import { bySide, teamIdOf } from '@handball/rules/match/sides'
import { upgradedMatchLog, upgradedRoster } from './version-1'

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
    const rosters = new Map<string, Version1Roster>(
        backup.teams.map(team => [team.id, { team, players: [] }]),
    )
    const matchLogs = new Map<string, Version1MatchLog>(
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
                match.homeTeamId === match.awayTeamId
                    ? 'it needs two different teams'
                    : firstProblem(SIDES, side =>
                          rosters.has(teamIdOf(match, side))
                              ? undefined
                              : `${side}TeamId is a team that is not in the file`,
                      ),
            match => dateText(match.date),
        )
    const teamOf = teamsOfPlayers([...rosters.values()])
    const upgraded: MatchLog[] = []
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
        eachOf('actions', ({ matchId, ...action }) =>
            matchLogs.get(matchId)?.actions.push(action) ? undefined : NO_MATCH,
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
        ) ??
        eachOf(
            'matches',
            match => {
                const read = matchLogs.get(match.id)!
                const matchLog = upgradedMatchLog(
                    { ...read, actions: inLoggingOrder(read.actions) },
                    bySide(side => rosters.get(teamIdOf(match, side))!.players),
                )
                upgraded.push(matchLog)
                return matchLogProblem(matchLog)
            },
            match => dateText(match.date),
        )
    if (problem) {
        return { problem }
    }
    return {
        value: {
            exportedAt: backup.exportedAt,
            rosters: [...rosters.values()].map(upgradedRoster),
            matchLogs: upgraded,
        },
    }
}
