import { MatchRecord } from '@handball/types/record'
import { Operation } from '@handball/store/types'
import { ById, ReportProgress } from '@handball/types/library'

/** Reads matches without opening them. Those that cannot be read are left out. */
export const readMatches =
    (
        matchIds: string[],
        onProgress?: ReportProgress,
    ): Operation<Promise<ById<MatchRecord>>> =>
    async (_, getState, { repository }) => {
        const records: ById<MatchRecord> = {}
        for (const [position, id] of matchIds.entries()) {
            const record =
                getState().data.records[id] ??
                (await repository.loadMatch(id).catch(() => undefined))
            if (record) {
                records[id] = record
            }
            onProgress?.(position + 1, matchIds.length)
        }
        return records
    }
