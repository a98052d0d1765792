import { ById } from '@handball/types/stored-data'
import { CheckedBackup } from '@handball/types/backup/backup'
import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { Parsed } from '@handball/utils/parsed'
import { readMatches } from '@handball/store/match/read-matches'
import { spreadNewNames } from '@handball/store/teams/name-in-matches'
import { Merge, areSameCopies, mergedInto } from '@handball/rules/backup/merge'

/** Imports nothing yet. The plan is of no use once `signal` is aborted. */
export const planMerge =
    (
        file: CheckedBackup,
        signal?: AbortSignal,
    ): Operation<Promise<Parsed<Merge>>> =>
    async (dispatch, getState, { repository, writes }) => {
        await dispatch(spreadNewNames())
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
