import { Roster } from '@handball/types/teams/team'
import { SIDES } from '@handball/types/match/match'
import { exceedsBytes } from '@handball/utils/exceeds-bytes'
import { teamIdOf } from '@handball/rules/match/sides'
import { unreadableRoster } from '@handball/rules/teams/teams'
import { withOneWearerEach } from './merge-roster'
import {
    BACKUP_LIMITS,
    BACKUP_VERSION,
    Backup,
    TeamsAndMatches,
} from '@handball/types/backup/backup'
import { countsProblem, matchLogProblem, teamsOfPlayers } from './checks'

/**
 * Adds a stand-in for each team and player that a match needs and that could
 * not be read. It keeps the id, so a merge with the real one joins them again.
 */
function withStandIns({ rosters, matchLogs }: TeamsAndMatches): Roster[] {
    const whole = new Map(
        rosters.map(({ team, players }) => [
            team.id,
            { team, players: withOneWearerEach(players) },
        ]),
    )
    const teamOf = teamsOfPlayers(rosters)
    for (const { match } of matchLogs) {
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
    return [...whole.values()]
}

/** Leaves out a match that damage has made contradict itself: an import would refuse the whole file. */
export const packable = (contents: TeamsAndMatches): TeamsAndMatches => ({
    rosters: withStandIns(contents),
    matchLogs: contents.matchLogs.filter(one => !matchLogProblem(one)),
})

export function backupText(
    { rosters, matchLogs }: TeamsAndMatches,
    now: number,
): string {
    const backup: Backup = {
        schemaVersion: BACKUP_VERSION,
        exportedAt: new Date(now).toISOString(),
        teams: rosters.map(roster => roster.team),
        players: rosters.flatMap(roster => roster.players),
        matches: matchLogs.map(matchLog => matchLog.match),
        actions: matchLogs.flatMap(({ match, actions }) =>
            actions.map(action => ({ ...action, matchId: match.id })),
        ),
        videoLinks: matchLogs.flatMap(matchLog => matchLog.videoLink ?? []),
    }
    // An import takes this character, unescaped, as a sign of a wrong encoding.
    return JSON.stringify(backup).replace(/\ufffd/g, '\\ufffd')
}

/** Whether an import would refuse this file for its size. */
export const isBeyondImport = (
    { rosters, matchLogs }: TeamsAndMatches,
    text: string,
): boolean =>
    countsProblem({ teams: rosters.length, matches: matchLogs.length }) !==
        undefined || exceedsBytes(text, BACKUP_LIMITS.fileBytes)
