import { upgradedRoster } from '@handball/rules/backup/version-1'
import { withOneWearerEach } from '@handball/rules/backup/merge-roster'
import {
    Formats,
    ROSTER_PREFIX,
    VERSION_1_ROSTER_PREFIX,
    bothCopies,
} from './stored-format'
import { FoundInCopies, Reader, eitherCopy } from './reader'
import { Player, Roster, rosterSchema } from '@handball/types/teams/team'
import {
    Version1Player,
    version1RosterSchema,
} from '@handball/types/backup/version-1'

const ROSTER_FORMATS: Formats<Roster> = {
    // Version 1 did not check its writes, and no change is stored while a number is worn twice.
    1: version1RosterSchema
        .transform(upgradedRoster)
        .transform(({ team, players }) => ({
            team,
            players: withOneWearerEach(players),
        })),
    2: rosterSchema,
}

/** What version 1 stored of a team is read only if nothing has replaced it. */
export async function readRosters(
    reader: Reader,
    teamIds: string[],
): Promise<FoundInCopies<Roster>[]> {
    const found: FoundInCopies<Roster>[] = []
    const wanted = new Set(teamIds)
    for (const prefix of [ROSTER_PREFIX, VERSION_1_ROSTER_PREFIX]) {
        const keys = [...wanted].flatMap(id => bothCopies(prefix + id))
        const texts = keys.length > 0 ? await reader.storage.getMany(keys) : {}
        for (const id of [...wanted]) {
            const read = eitherCopy(reader, texts, prefix + id, ROSTER_FORMATS)
            if (read.value ?? read.problem) {
                found.push(read)
                wanted.delete(id)
            }
        }
    }
    return found
}

/** A team's players as version 1 held them or, failing that, today's. */
export async function readVersion1Players(
    reader: Reader,
    teamId: string,
): Promise<Version1Player[]> {
    const key = VERSION_1_ROSTER_PREFIX + teamId
    const players =
        reader.version1Players.get(teamId) ??
        eitherCopy(reader, await reader.storage.getMany(bothCopies(key)), key, {
            1: version1RosterSchema,
        }).value?.players
    if (players) {
        reader.version1Players.set(teamId, players)
    }
    return players ?? readPlayers(reader, teamId)
}

/** None, if the team cannot be read. */
export async function readPlayers(
    reader: Reader,
    teamId: string,
): Promise<Player[]> {
    const [found] = await readRosters(reader, [teamId])
    return found?.value?.players ?? []
}
