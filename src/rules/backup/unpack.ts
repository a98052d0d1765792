import { MatchAction } from '@handball/types/action'
import { MatchRecord } from '@handball/types/record'
import { Parsed } from '@handball/types/parsed'
import { SIDES } from '@handball/types/match'
import { Squad } from '@handball/types/team'
import { dateText } from '@handball/utils/date-text'
import { teamIdOf } from '@handball/rules/sides'
import { Backup, CheckedBackup } from '@handball/types/backup'
import {
    actionProblem,
    firstProblem,
    firstRepeated,
    recordProblem,
    squadProblem,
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
    const squads = new Map<string, Squad>(
        backup.teams.map(team => [team.id, { team, players: [] }]),
    )
    const records = new Map<string, MatchRecord>(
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
                squads.get(player.teamId)?.players.push(player)
                    ? undefined
                    : 'teamId is a team that is not in the file',
            player => player.name,
        ) ??
        eachOf(
            'teams',
            team => squadProblem(squads.get(team.id)!),
            team => team.name,
        ) ??
        eachOf(
            'matches',
            match =>
                firstProblem(SIDES, side =>
                    squads.has(teamIdOf(match, side))
                        ? undefined
                        : `${side}TeamId is a team that is not in the file`,
                ),
            match => dateText(match.date),
        )
    const teamOf = teamsOfPlayers([...squads.values()])
    const problem =
        teamsProblem ??
        eachOf('videoLinks', link => {
            const record = records.get(link.matchId)
            if (!record || record.videoLink) {
                return record ? 'its match has a link already' : NO_MATCH
            }
            record.videoLink = link
            return undefined
        }) ??
        eachOf('actions', action =>
            records.get(action.matchId)?.actions.push(action)
                ? undefined
                : NO_MATCH,
        ) ??
        eachOf(
            'matches',
            match => recordProblem(records.get(match.id)!, teamOf),
            match => dateText(match.date),
        ) ??
        eachOf(
            'actions',
            action =>
                actionProblem(
                    records.get(action.matchId)!.match,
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
            squads: [...squads.values()],
            records: [...records.values()].map(record => ({
                ...record,
                actions: inLoggingOrder(record.actions),
            })),
        },
    }
}
