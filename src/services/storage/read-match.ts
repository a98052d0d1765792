import { ById } from '@handball/types/stored-data'
import { Reader } from './reader'
import { SIDES } from '@handball/types/match/match'
import { teamIdOf } from '@handball/rules/match/sides'
import { upgradedMatchLog } from '@handball/rules/backup/version-1'
import { Formats, MATCH_PREFIX, decodeValue, isPresent } from './stored-format'
import { MatchLog, matchLogSchema } from '@handball/types/match/match-log'
import {
    Version1MatchLog,
    version1MatchLogSchema,
} from '@handball/types/backup/version-1'
import {
    isUnreadablePlayer,
    withPlayersFound,
} from '@handball/rules/backup/version-1-line-ups'
import { readPlayers, readVersion1Players } from './read-rosters'

const MATCH_FORMATS: Formats<MatchLog | { version1: Version1MatchLog }> = {
    1: version1MatchLogSchema.transform(version1 => ({ version1 })),
    2: matchLogSchema,
}

const upgraded = async (
    reader: Reader,
    old: Version1MatchLog,
): Promise<MatchLog> =>
    upgradedMatchLog(old, {
        home: await readVersion1Players(reader, old.match.homeTeamId),
        away: await readVersion1Players(reader, old.match.awayTeamId),
    })

/** A match that was upgraded without its team gets its players once the team is back. */
async function mended(reader: Reader, stored: MatchLog): Promise<MatchLog> {
    let matchLog = stored
    for (const side of SIDES) {
        if (stored.match.lineUps[side].some(isUnreadablePlayer)) {
            const teamId = teamIdOf(stored.match, side)
            const players = await readPlayers(reader, teamId)
            matchLog = withPlayersFound(matchLog, side, players)
        }
    }
    return matchLog
}

/** Resolves to nothing if no such match is stored. */
export async function readMatch(
    reader: Reader,
    matchId: string,
    fetched: ById<string | null> = {},
): Promise<MatchLog | undefined> {
    const key = MATCH_PREFIX + matchId
    try {
        const text = fetched[key] ?? (await reader.storage.getMany([key]))[key]
        reader.unreadableKeys.delete(key)
        if (!isPresent(text)) {
            return undefined
        }
        const { value, problem } = decodeValue(text, MATCH_FORMATS)
        if (problem !== undefined) {
            throw new Error(problem)
        }
        return await ('version1' in value
            ? upgraded(reader, value.version1)
            : mended(reader, value))
    } catch (error) {
        reader.unreadableKeys.add(key)
        throw error
    }
}

/** With one query. If that fails, each is tried alone, so that one match does not hide the others. */
export async function readSeveralMatches(
    reader: Reader,
    matchIds: string[],
): Promise<(MatchLog | undefined)[]> {
    const fetched = await reader.storage
        .getMany(matchIds.map(id => MATCH_PREFIX + id))
        .catch(() => ({}))
    return Promise.all(
        matchIds.map(id =>
            readMatch(reader, id, fetched).catch(() => undefined),
        ),
    )
}
