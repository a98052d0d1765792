import { ById } from '@handball/types/stored-data'
import { LIMITS } from '@handball/types/limits'
import { MatchLog } from '@handball/types/match/match-log'
import { Parsed } from '@handball/utils/parsed'
import { Roster } from '@handball/types/teams/team'
import { bySide } from '@handball/rules/match/sides'
import { dateText } from '@handball/utils/date-text'
import { wearerOf } from '@handball/rules/teams/roster'
import { BACKUP_LIMITS, TeamsAndMatches } from '@handball/types/backup/backup'
import { firstProblem, teamsOfPlayers } from './checks'

export interface Device {
    rosters: ById<Roster>
    /** At least those that the file holds too. */
    matchLogs: ById<MatchLog>
    matchCount: number
    /** Teams and matches that are stored but cannot be read. They are left alone. */
    unreadableIds: Set<string>
}

export interface MergeTally {
    teams: number
    players: number
    matches: number
    actions: number
    videoLinks: number
    /** New players whose number somebody on the device wears. */
    madeInactive: number
    /** Teams and matches that were on the device already. */
    inBoth: number
    unreadable: number
}

/** Only the teams and matches that have to be written. */
export interface Merge extends TeamsAndMatches {
    tally: MergeTally
}

function lackedBy<Entry extends { id: string }>(
    own: Entry[],
    offered: Entry[],
): Entry[] {
    const known = new Set(own.map(entry => entry.id))
    return offered.filter(entry => !known.has(entry.id))
}

function addRoster(merge: Merge, offered: Roster, own?: Roster): void {
    const base = own ?? { ...offered, players: [] }
    const added = lackedBy(base.players, offered.players).map(player => {
        const clashes = player.active && wearerOf(base, player.number)
        merge.tally.madeInactive += clashes ? 1 : 0
        return clashes ? { ...player, active: false } : player
    })
    merge.tally[own ? 'inBoth' : 'teams'] += 1
    merge.tally.players += added.length
    if (!own || added.length > 0) {
        merge.rosters.push({ ...base, players: [...base.players, ...added] })
    }
}

function addMatchLog(merge: Merge, offered: MatchLog, own?: MatchLog): void {
    const base = own ?? { ...offered, actions: [], videoLink: undefined }
    const added = lackedBy(base.actions, offered.actions)
    const linked = !base.videoLink && offered.videoLink !== undefined
    merge.tally[own ? 'inBoth' : 'matches'] += 1
    merge.tally.actions += added.filter(action => !action.deleted).length
    merge.tally.videoLinks += linked ? 1 : 0
    if (!own) {
        merge.matchLogs.push(offered)
    } else if (added.length > 0 || linked) {
        merge.matchLogs.push({
            ...own,
            match: {
                ...own.match,
                lineUps: bySide(side => [
                    ...own.match.lineUps[side],
                    ...lackedBy(
                        own.match.lineUps[side],
                        offered.match.lineUps[side],
                    ).map(player => ({ ...player, active: false })),
                ]),
            },
            // At the end, since undo finds its actions by their places.
            actions: [...own.actions, ...added],
            redo: added.length > 0 ? [] : own.redo,
            videoLink: own.videoLink ?? offered.videoLink,
        })
    }
}

/** The app never changes these, so the file was edited; the two cannot be joined. */
function contradiction(
    device: Device,
    file: TeamsAndMatches,
): string | undefined {
    const teamOf = teamsOfPlayers(Object.values(device.rosters))
    return (
        firstProblem(
            file.rosters.flatMap(roster => roster.players),
            ({ id, name, teamId }) =>
                (teamOf[id] ?? teamId) === teamId
                    ? undefined
                    : `${name} is in another team on this device than in the file.`,
        ) ??
        firstProblem(file.matchLogs, ({ match }) => {
            const own = device.matchLogs[match.id]?.match ?? match
            const fixed = ['homeTeamId', 'awayTeamId', 'halfLengthSec'] as const
            const field = fixed.find(name => own[name] !== match[name])
            return (
                field &&
                `The match of ${dateText(match.date)} has another ${field} on this device than in the file.`
            )
        })
    )
}

function excess(device: Device, merge: Merge): string | undefined {
    if (device.matchCount + merge.tally.matches > LIMITS.matches) {
        return `Together they are more than ${LIMITS.matches} matches, which is the limit.`
    }
    const teamCount = Object.keys(device.rosters).length + merge.tally.teams
    if (teamCount > BACKUP_LIMITS.teams) {
        return `Together they are more than ${BACKUP_LIMITS.teams} teams, which is the limit.`
    }
    return firstProblem(merge.matchLogs, ({ match, actions }) =>
        actions.length > LIMITS.actionsPerMatch
            ? `The match of ${dateText(match.date)} would have more than ${LIMITS.actionsPerMatch} actions, which is the limit.`
            : undefined,
    )
}

/** Adds what the device lacks, and changes nothing that it has. */
export function mergedInto(
    device: Device,
    file: TeamsAndMatches,
): Parsed<Merge> {
    const merge: Merge = {
        rosters: [],
        matchLogs: [],
        tally: {
            teams: 0,
            players: 0,
            matches: 0,
            actions: 0,
            videoLinks: 0,
            madeInactive: 0,
            inBoth: 0,
            unreadable: 0,
        },
    }
    for (const roster of file.rosters) {
        if (device.unreadableIds.has(roster.team.id)) {
            merge.tally.unreadable += 1
        } else {
            addRoster(merge, roster, device.rosters[roster.team.id])
        }
    }
    for (const matchLog of file.matchLogs) {
        if (device.unreadableIds.has(matchLog.match.id)) {
            merge.tally.unreadable += 1
        } else {
            addMatchLog(merge, matchLog, device.matchLogs[matchLog.match.id])
        }
    }
    const problem = contradiction(device, file) ?? excess(device, merge)
    return problem ? { problem } : { value: merge }
}
