import { MatchRecord } from '@handball/types/record'
import { SIDES } from '@handball/types/match'
import { teamIdOf } from '@handball/rules/sides'
import { unreadableSquad } from '@handball/rules/teams'
import { BACKUP_VERSION, Backup, Holdings } from '@handball/types/backup'
import { Player, Squad } from '@handball/types/team'
import {
    actionProblem,
    keeperReferences,
    playerReferences,
    recordProblem,
    teamsOfPlayers,
} from './checks'

const unknownPlayer = (id: string, teamId: string): Player => ({
    id,
    teamId,
    number: 0,
    name: 'Unreadable player',
    position: 'CB',
    active: false,
})

/**
 * Adds a stand-in for each team and player that a match needs and that could
 * not be read. It keeps the id, so a merge with the real one joins them again.
 */
function withStandIns({ squads, records }: Holdings): Squad[] {
    const whole = new Map(
        squads.map(({ team, players }) => [
            team.id,
            { team, players: [...players] },
        ]),
    )
    const teamOf = teamsOfPlayers(squads)
    for (const { match, actions } of records) {
        for (const teamId of SIDES.map(side => teamIdOf(match, side))) {
            whole.set(teamId, whole.get(teamId) ?? unreadableSquad(teamId))
        }
        for (const { playerId, side } of [
            ...keeperReferences(match),
            ...actions.flatMap(action => playerReferences(match, action)),
        ]) {
            if (playerId && !teamOf[playerId]) {
                const teamId = teamIdOf(match, side)
                teamOf[playerId] = teamId
                whole.get(teamId)?.players.push(unknownPlayer(playerId, teamId))
            }
        }
    }
    return [...whole.values()]
}

/** Leaves out any match that contradicts itself: an import would refuse the whole file. */
export function packable(holdings: Holdings): Holdings {
    const squads = withStandIns(holdings)
    const teamOf = teamsOfPlayers(squads)
    const isSound = (record: MatchRecord): boolean =>
        !recordProblem(record, teamOf) &&
        !record.actions.some(one => actionProblem(record.match, one, teamOf))
    return { squads, records: holdings.records.filter(isSound) }
}

export function backupText({ squads, records }: Holdings, now: number): string {
    const backup: Backup = {
        schemaVersion: BACKUP_VERSION,
        exportedAt: new Date(now).toISOString(),
        teams: squads.map(squad => squad.team),
        players: squads.flatMap(squad => squad.players),
        matches: records.map(record => record.match),
        actions: records.flatMap(record => record.actions),
        videoLinks: records.flatMap(record => record.videoLink ?? []),
    }
    // An import takes this character, unescaped, as a sign of a wrong encoding.
    return JSON.stringify(backup).replace(/\ufffd/g, '\\ufffd')
}
