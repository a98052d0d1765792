import { MatchLog } from '@handball/types/match/match-log'
import { Roster } from '@handball/types/teams/team'
import { SIDES } from '@handball/types/match/match'
import { countingActions } from './merge'
import { exceedsBytes } from '@handball/utils/exceeds-bytes'
import { teamIdOf } from '@handball/rules/match/sides'
import { unreadableRoster } from '@handball/rules/teams/teams'
import { withOneWearerEach } from './merge-roster'
import {
    BACKUP_LIMITS,
    BACKUP_VERSION,
    Backup,
} from '@handball/types/backup/backup'
import { countsProblem, teamsOfPlayers } from './checks'

// An import takes this character, unescaped, as a sign of a wrong encoding.
const jsonOf = (value: object): string =>
    JSON.stringify(value).replace(/\ufffd/g, '\\ufffd')

/** Its actions are text already: holding all of them as objects too takes a third more memory. */
export interface PackedMatch extends Pick<MatchLog, 'match' | 'videoLink'> {
    actionsJson: string
    actionCount: number
}

export const packedMatch = (matchLog: MatchLog): PackedMatch => ({
    match: matchLog.match,
    videoLink: matchLog.videoLink,
    actionsJson: jsonOf(
        matchLog.actions.map(action => ({
            ...action,
            matchId: matchLog.match.id,
        })),
    ).slice(1, -1),
    actionCount: countingActions(matchLog).length,
})

export interface Packed {
    rosters: Roster[]
    matches: PackedMatch[]
}

/**
 * Adds a stand-in for each team and player that a match needs and that could
 * not be read. It keeps the id, so a merge with the real one joins them again.
 */
export function withStandIns({ rosters, matches }: Packed): Packed {
    const whole = new Map(
        rosters.map(({ team, players }) => [
            team.id,
            { team, players: withOneWearerEach(players) },
        ]),
    )
    const teamOf = teamsOfPlayers(rosters)
    for (const { match } of matches) {
        for (const side of SIDES) {
            const teamId = teamIdOf(match, side)
            const roster = whole.get(teamId) ?? unreadableRoster(teamId)
            whole.set(teamId, roster)
            for (const player of match.lineUps[side].filter(
                ({ id }) => !teamOf[id],
            )) {
                teamOf[player.id] = teamId
                roster.players.push({
                    ...player,
                    teamId,
                    active: false,
                    changeTimes: undefined,
                })
            }
        }
    }
    return { rosters: [...whole.values()], matches }
}

export function backupText({ rosters, matches }: Packed, now: number): string {
    const start: Omit<Backup, 'actions' | 'videoLinks'> = {
        schemaVersion: BACKUP_VERSION,
        exportedAt: new Date(now).toISOString(),
        teams: rosters.map(roster => roster.team),
        players: rosters.flatMap(roster => roster.players),
        matches: matches.map(({ match }) => match),
    }
    // `join` would copy all of the text once more.
    const actions = matches.reduce(
        (text, { actionsJson }) =>
            text + (text && actionsJson && ',') + actionsJson,
        '',
    )
    const videoLinks = matches.flatMap(({ videoLink }) => videoLink ?? [])
    return `${jsonOf(start).slice(0, -1)},"actions":[${actions}],"videoLinks":${jsonOf(videoLinks)}}`
}

/** Whether an import would refuse this file for its size. */
export const isBeyondImport = (
    { rosters, matches }: Packed,
    text: string,
): boolean =>
    countsProblem({ teams: rosters.length, matches: matches.length }) !==
        undefined || exceedsBytes(text, BACKUP_LIMITS.fileBytes)
