import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { ById, ReportProgress } from '@handball/types/stored-data'

/** Reads matches without opening them. Those that cannot be read are left out. */
export const readMatches =
    (
        matchIds: string[],
        onProgress?: ReportProgress,
    ): Operation<Promise<ById<MatchLog>>> =>
    async (_, getState, { repository }) => {
        const matchLogs: ById<MatchLog> = {}
        for (const [position, id] of matchIds.entries()) {
            const matchLog =
                getState().data.matchLogs[id] ??
                (await repository.loadMatch(id).catch(() => undefined))
            if (matchLog) {
                matchLogs[id] = matchLog
            }
            onProgress?.(position + 1, matchIds.length)
        }
        return matchLogs
    }
