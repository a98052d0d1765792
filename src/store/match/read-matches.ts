import { MatchLog } from '@handball/types/match/match-log'
import { Operation } from '@handball/store/types'
import { ReportProgress } from '@handball/types/stored-data'

const MATCHES_PER_QUERY = 10

/**
 * Hands over each match without opening it, so that memory holds only a few at
 * a time. Those that cannot be read are passed over.
 */
export const readMatches =
    (
        matchIds: string[],
        take: (matchLog: MatchLog) => void,
        {
            onProgress,
            signal,
        }: { onProgress?: ReportProgress; signal?: AbortSignal },
    ): Operation<Promise<void>> =>
    async (_, getState, { repository }) => {
        for (let done = 0; done < matchIds.length; done += MATCHES_PER_QUERY) {
            const ids = matchIds.slice(done, done + MATCHES_PER_QUERY)
            const stored = await repository.loadMatches(ids)
            if (signal?.aborted) {
                return
            }
            ids.flatMap(
                (id, at) => getState().data.matchLogs[id] ?? stored[at] ?? [],
            ).forEach(matchLog => take(matchLog))
            onProgress?.(done + ids.length, matchIds.length)
        }
    }
