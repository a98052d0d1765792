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
        const offered = new Map(file.matchLogs.map(one => [one.match.id, one]))
        const keepIfDifferent = (own: MatchLog): void => {
            if (!areSameCopies(own, offered.get(own.match.id) ?? own)) {
                matchLogs[own.match.id] = own
            }
        }
        const inBoth = [...offered.keys()].filter(id => listings[id])
        await dispatch(readMatches(inBoth, keepIfDifferent, { signal }))
        const { teams, matches } = repository.unreadableIds()
        const unreadableIds = new Set([
            ...teams.filter(id => !rosters[id]),
            ...matches,
        ])
        return mergedInto({ rosters, listings, matchLogs, unreadableIds }, file)
    }
