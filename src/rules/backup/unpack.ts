import { ById } from '@handball/types/stored-data'
import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { SIDES } from '@handball/types/match/match'
import { dateText } from '@handball/utils/date-text'
import { inLoggingOrder } from './logging-order'
import { Backup, CheckedBackup } from '@handball/types/backup/backup'
import { Pairing, bySide, teamIdOf } from '@handball/rules/match/sides'
import {
    PlayerReference,
    Problem,
    firstProblem,
    firstRepeated,
    matchLogProblem,
    pairingProblem,
    playerReferences,
    rosterProblem,
    teamProblem,
    teamsOfPlayers,
} from './checks'
import {
    Version1MatchLog,
    Version1Roster,
} from '@handball/types/backup/version-1'
import { upgradedMatchLog, upgradedRoster } from './version-1'

const ENTRY_NAMES = {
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

const NO_MATCH = 'matchId is a match that is not in the file'

const sampleProblem = ({ isSample }: { isSample?: boolean }): Problem =>
    isSample ? 'it is marked as the sample, which no backup holds' : undefined

const repeatedIdProblem = (backup: Backup): Problem =>
    firstProblem(['teams', 'players', 'matches'] as const, list => {
        const id = firstRepeated(backup[list].map(entry => entry.id))
        return id && `Two ${list} have the id ${id}.`
    })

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

const lineUpReferences = ({
    lineUps,
}: Version1MatchLog['match']): PlayerReference[] =>
    SIDES.flatMap(side =>
        (lineUps?.[side] ?? []).map(({ id, number }) => ({
            field: `#${number} of the ${side} line-up`,
            playerId: id,
            side,
        })),
    )

/** Sorts the file's lists into teams and matches, checking every reference. */
export function unpackBackup(backup: Backup): Parsed<CheckedBackup> {
    const rosters = new Map<string, Version1Roster>(
        backup.teams.map(team => [team.id, { team, players: [] }]),
    )
    const asRead = new Map<string, Version1MatchLog>(
        backup.matches.map(match => [
            match.id,
            { match, actions: [], undo: [], redo: [] },
        ]),
    )
    const teamOf = teamsOfPlayers([backup])
    const matchLogs: MatchLog[] = []
    const inferredIds = new Set<string>()

    function eachOf<List extends ListName>(
        list: List,
        take: (entry: Backup[List][number]) => Problem,
        hintOf?: (entry: Backup[List][number]) => string,
    ): Problem {
        return firstProblem<Backup[List][number]>(backup[list], (entry, at) => {
            const problem = take(entry)
            return (
                problem &&
                `In ${placeText(list, at)}${hintOf ? ` (${hintOf(entry)})` : ''}, ${problem}.`
            )
        })
    }

    function completed(read: Version1MatchLog): MatchLog {
        const { lineUps, keeperChanges, id } = read.match
        const actions = inLoggingOrder(read.actions)
        if (lineUps && keeperChanges) {
            const match = {
                ...read.match,
                lineUps,
                keeperChanges: inLoggingOrder(keeperChanges),
            }
            return { ...read, match, actions, undo: [], redo: [] }
        }
        inferredIds.add(id)
        return upgradedMatchLog(
            { ...read, actions },
            bySide(side => rosters.get(teamIdOf(read.match, side))!.players),
        )
    }

    const problem =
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
            team => sampleProblem(team) ?? rosterProblem(rosters.get(team.id)!),
            team => team.name,
        ) ??
        eachOf(
            'matches',
            match =>
                sampleProblem(match) ??
                pairingProblem(match) ??
                firstProblem(SIDES, side =>
                    rosters.has(teamIdOf(match, side))
                        ? undefined
                        : `${side}TeamId is a team that is not in the file`,
                ) ??
                referenceProblem(match, lineUpReferences(match), teamOf),
            match => dateText(match.date),
        ) ??
        eachOf('videoLinks', link => {
            const read = asRead.get(link.matchId)
            if (!read || read.videoLink) {
                return read ? 'its match has a link already' : NO_MATCH
            }
            read.videoLink = link
            return undefined
        }) ??
        eachOf('actions', ({ matchId, ...action }) => {
            const read = asRead.get(matchId)
            if (!read) {
                return NO_MATCH
            }
            const { match, actions } = read
            actions.push(action)
            // Line-ups are checked against the teams, and then actions against line-ups.
            return match.lineUps
                ? undefined
                : (teamProblem(match, action.teamId) ??
                      referenceProblem(
                          match,
                          playerReferences(match, action),
                          teamOf,
                      ))
        }) ??
        eachOf(
            'matches',
            match => {
                const matchLog = completed(asRead.get(match.id)!)
                matchLogs.push(matchLog)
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
            matchLogs,
            inferredIds,
        },
    }
}
