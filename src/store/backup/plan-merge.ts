import { ById } from '@handball/types/stored-data'
import { CheckedBackup } from '@handball/types/backup/backup'
import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/utils/parsed'
import { readMatches } from '@handball/store/match/read-matches'
import { Merge, areSameCopies, mergedInto } from '@handball/rules/backup/merge'

/** Changes no data. Resolves to nothing once `signal` is aborted. */
export const planMerge =
    (
        file: CheckedBackup,
        signal?: AbortSignal,
    ): Operation<Promise<Parsed<Merge> | undefined>> =>
    async (dispatch, getState, { repository, writes }) => {
        await writes.settled()
        const { rosters, listings } = getState().data
        const matchLogs: ById<MatchLog> = {}
        // One by one, so that only the matches that differ stay in memory.
        for (const offered of file.matchLogs) {
            const { id } = offered.match
            const own = listings[id] && (await dispatch(readMatches([id])))[id]
            if (signal?.aborted) {
                return undefined
            }
            if (own && !areSameCopies(own, offered)) {
                matchLogs[id] = own
            }
        }
        const { teams, matches } = repository.unreadableIds()
        const unreadableIds = new Set([
            ...teams.filter(id => !rosters[id]),
            ...matches,
        ])
        return mergedInto({ rosters, listings, matchLogs, unreadableIds }, file)
    }
