import { ById } from '@handball/types/library'
import { LIMITS } from '@handball/types/limits'
import { MatchRecord } from '@handball/types/record'
import { Parsed } from '@handball/types/parsed'
import { Squad } from '@handball/types/team'
import { dateText } from '@handball/utils/date-text'
import { inLoggingOrder } from './unpack'
import { wearerOf } from '@handball/rules/roster'
import { BACKUP_LIMITS, Holdings } from '@handball/types/backup'
import { firstProblem, teamsOfPlayers } from './checks'

export interface Device {
    squads: ById<Squad>
    /** At least those that the file holds too. */
    records: ById<MatchRecord>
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
export interface Merge extends Holdings {
    tally: MergeTally
}

function lackedBy<Entry extends { id: string }>(
    own: Entry[],
    offered: Entry[],
): Entry[] {
    const known = new Set(own.map(entry => entry.id))
    return offered.filter(entry => !known.has(entry.id))
}

function addSquad(merge: Merge, offered: Squad, own?: Squad): void {
    const base = own ?? { ...offered, players: [] }
    const added = lackedBy(base.players, offered.players).map(player => {
        const clashes = player.active && wearerOf(base, player.number)
        merge.tally.madeInactive += clashes ? 1 : 0
        return clashes ? { ...player, active: false } : player
    })
    merge.tally[own ? 'inBoth' : 'teams'] += 1
    merge.tally.players += added.length
    if (!own || added.length > 0) {
        merge.squads.push({ ...base, players: [...base.players, ...added] })
    }
}

function addRecord(
    merge: Merge,
    offered: MatchRecord,
    own?: MatchRecord,
): void {
    const base = own ?? { ...offered, actions: [], videoLink: undefined }
    const added = lackedBy(base.actions, offered.actions)
    const linked = !base.videoLink && offered.videoLink !== undefined
    merge.tally[own ? 'inBoth' : 'matches'] += 1
    merge.tally.actions += added.filter(action => !action.deleted).length
    merge.tally.videoLinks += linked ? 1 : 0
    if (!own) {
        merge.records.push(offered)
    } else if (added.length > 0 || linked) {
        merge.records.push({
            ...own,
            actions: inLoggingOrder([...own.actions, ...added]),
            // Undo finds its actions by id, so it still holds. Redo could log
            // an added action a second time.
            redo: added.length > 0 ? [] : own.redo,
            videoLink: own.videoLink ?? offered.videoLink,
        })
    }
}

/** The app never changes these, so the file was edited; the two cannot be joined. */
function contradiction(device: Device, file: Holdings): string | undefined {
    const teamOf = teamsOfPlayers(Object.values(device.squads))
    return (
        firstProblem(
            file.squads.flatMap(squad => squad.players),
            ({ id, name, teamId }) =>
                (teamOf[id] ?? teamId) === teamId
                    ? undefined
                    : `${name} is in another team on this device than in the file.`,
        ) ??
        firstProblem(file.records, ({ match }) => {
            const own = device.records[match.id]?.match ?? match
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
    const teamCount = Object.keys(device.squads).length + merge.tally.teams
    if (teamCount > BACKUP_LIMITS.teams) {
        return `Together they are more than ${BACKUP_LIMITS.teams} teams, which is the limit.`
    }
    return firstProblem(merge.records, ({ match, actions }) =>
        actions.length > LIMITS.actionsPerMatch
            ? `The match of ${dateText(match.date)} would have more than ${LIMITS.actionsPerMatch} actions, which is the limit.`
            : undefined,
    )
}

/** Adds what the device lacks, and changes nothing that it has. */
export function mergedInto(device: Device, file: Holdings): Parsed<Merge> {
    const merge: Merge = {
        squads: [],
        records: [],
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
    for (const squad of file.squads) {
        if (device.unreadableIds.has(squad.team.id)) {
            merge.tally.unreadable += 1
        } else {
            addSquad(merge, squad, device.squads[squad.team.id])
        }
    }
    for (const record of file.records) {
        if (device.unreadableIds.has(record.match.id)) {
            merge.tally.unreadable += 1
        } else {
            addRecord(merge, record, device.records[record.match.id])
        }
    }
    const problem = contradiction(device, file) ?? excess(device, merge)
    return problem ? { problem } : { value: merge }
}
