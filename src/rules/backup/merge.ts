import { ById } from '@handball/types/stored-data'
import { LIMITS } from '@handball/types/limits'
import { MatchAction } from '@handball/types/match/action'
import { Parsed } from '@handball/utils/parsed'
import { dateText } from '@handball/utils/date-text'
import { isSame } from '@handball/utils/is-same'
import { mergedMatchLog } from './merge-match'
import { mergedRoster } from './merge-roster'
import { teamIdOf } from '@handball/rules/match/sides'
import { CheckedBackup, TeamsAndMatches } from '@handball/types/backup/backup'
import { MatchListing, SIDES } from '@handball/types/match/match'
import { MatchLog, MatchPlay } from '@handball/types/match/match-log'
import { Player, Roster } from '@handball/types/teams/team'
import {
    Problem,
    countsProblem,
    firstProblem,
    teamProblem,
    teamsOfPlayers,
} from './checks'
import { scoreOf, shootOutScoreOf } from '@handball/rules/match/actions'

export interface Device {
    rosters: ById<Roster>
    listings: ById<MatchListing>
    /** Those of which the file holds another version. */
    matchLogs: ById<MatchLog>
    /** Teams and matches that are stored but cannot be read. They are left alone. */
    unreadableIds: Set<string>
}

export type Counts = Record<
    'teams' | 'players' | 'matches' | 'actions' | 'videoLinks',
    number
>

/** Both with the sides that the match has after the merge. */
export type MergedScore = Record<'before' | 'after', MatchPlay>

/** What a merge would write, and what the user is told of it. */
export interface Merge extends TeamsAndMatches {
    added: Counts
    /** Those on the device that take something from the file. */
    updated: Pick<Counts, 'teams' | 'matches'>
    scoreChanges: MergedScore[]
    /** Players who leave their roster because somebody else wears their number. */
    displaced: Player[]
    /** Teams and matches whose copy on the device cannot be read. */
    skipped: number
}

export const countingActions = ({ actions }: MatchPlay): MatchAction[] =>
    actions.filter(action => !action.deleted)

/** In all that a backup holds of them. */
export const areSameCopies = (one: MatchLog, other: MatchLog): boolean =>
    isSame(one.match, other.match) &&
    isSame(one.videoLink, other.videoLink) &&
    isSame(one.actions, other.actions)

function addRoster(merge: Merge, offered: Roster, own?: Roster): void {
    const { roster, displaced } = mergedRoster(own ?? offered, offered)
    if (!isSame(roster, own)) {
        merge.rosters.push(roster)
        merge.displaced.push(...displaced)
        merge[own ? 'updated' : 'added'].teams += 1
        merge.added.players +=
            roster.players.length - (own?.players.length ?? 0)
    }
}

const resultOf = ({ match, actions }: MatchPlay): unknown => [
    scoreOf(match, actions),
    shootOutScoreOf({ ...match, hasShootOut: true }, actions),
]

function addMatchLog(merge: Merge, after: MatchLog, own?: MatchLog): void {
    if (own && areSameCopies(own, after)) {
        return
    }
    const known = new Set(own?.actions.map(({ id }) => id))
    merge.matchLogs.push(after)
    merge[own ? 'updated' : 'added'].matches += 1
    merge.added.actions += countingActions(after).filter(
        ({ id }) => !known.has(id),
    ).length
    merge.added.videoLinks += after.videoLink && !own?.videoLink ? 1 : 0
    if (own) {
        const match = { ...after.match, hasShootOut: own.match.hasShootOut }
        const before = { match, actions: own.actions }
        if (!isSame(resultOf(before), resultOf(after))) {
            merge.scoreChanges.push({ before, after })
        }
    }
}

/** The app never changes these, so the file was edited; the two cannot be joined. */
function contradiction(device: Device, file: TeamsAndMatches): Problem {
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
            const own = device.listings[match.id] ?? match
            return SIDES.some(side => teamProblem(own, teamIdOf(match, side)))
                ? `The match of ${dateText(match.date)} has other teams on this device than in the file.`
                : undefined
        })
    )
}

function excess(device: Device, merge: Merge): Problem {
    const tooMany = countsProblem({
        teams:
            Object.values(device.rosters).filter(({ team }) => !team.isSample)
                .length + merge.added.teams,
        matches:
            Object.values(device.listings).filter(({ isSample }) => !isSample)
                .length + merge.added.matches,
    })
    return tooMany
        ? `The file and this device together have ${tooMany}.`
        : firstProblem(merge.matchLogs, ({ match, actions }) =>
              actions.length > LIMITS.actionsPerMatch
                  ? `The match of ${dateText(match.date)} would have more than ${LIMITS.actionsPerMatch} actions, which is the limit.`
                  : undefined,
          )
}

/** Adds what the device lacks and, of what both hold, keeps the later change. */
export function mergedInto(device: Device, file: CheckedBackup): Parsed<Merge> {
    const contradicted = contradiction(device, file)
    if (contradicted) {
        return { problem: contradicted }
    }
    const merge: Merge = {
        rosters: [],
        matchLogs: [],
        added: { teams: 0, players: 0, matches: 0, actions: 0, videoLinks: 0 },
        updated: { teams: 0, matches: 0 },
        scoreChanges: [],
        displaced: [],
        skipped: 0,
    }
    for (const roster of file.rosters) {
        if (device.unreadableIds.has(roster.team.id)) {
            merge.skipped += 1
        } else {
            addRoster(merge, roster, device.rosters[roster.team.id])
        }
    }
    for (const offered of file.matchLogs) {
        const { id } = offered.match
        const own = device.matchLogs[id]
        if (device.unreadableIds.has(id)) {
            merge.skipped += 1
        } else if (own) {
            const isInferred = file.inferredIds.has(id)
            addMatchLog(merge, mergedMatchLog(own, offered, isInferred), own)
        } else if (!device.listings[id]) {
            addMatchLog(merge, offered)
        }
    }
    const problem = excess(device, merge)
    return problem ? { problem } : { value: merge }
}
