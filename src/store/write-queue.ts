import { Repository } from '@handball/services/storage/repository'
import { unwritten } from '@handball/services/storage/unwritten'
import { Change, ReportProgress } from '@handball/types/stored-data'

export interface Write {
    change: Change
    /** Puts memory back as it was before the change. */
    rollback?: Change
    /** Names the change, if it has to be reported as not saved. */
    subject: string
    onProgress?: ReportProgress
}

export interface WriteQueue {
    /** Resolves to whether the change was stored. */
    add(write: Write): Promise<boolean>
    /** Resolves once nothing is left to write. */
    settled(): Promise<void>
}

const merged = (earlier: Change, later: Change): Change => ({
    ...earlier,
    ...later,
    rosters: { ...(later.wipe ? {} : earlier.rosters), ...later.rosters },
    matchLogs: { ...(later.wipe ? {} : earlier.matchLogs), ...later.matchLogs },
})

const changeOf = (writes: Write[]): Change =>
    writes.map(write => write.change).reduce(merged)

/**
 * Stores changes in order. Those made during a write go together in the next
 * one, so fast tapping never builds a backlog. When a write fails, the changes
 * that wait behind it are lost too, since they were made on top of it.
 */
export function createWriteQueue(
    repository: Repository,
    onLost: (writes: Write[], error: unknown) => void,
): WriteQueue {
    const waiting: (Write & { resolve: (stored: boolean) => void })[] = []
    let batch: typeof waiting = []
    let draining: Promise<void> | undefined

    unwritten.keepOnClose(() => {
        // A change in bulk has not been shown yet, and is too large to carry over.
        const shown = [...batch, ...waiting].filter(write => write.rollback)
        return shown.length > 0 ? changeOf(shown) : undefined
    })

    async function drain(): Promise<void> {
        while (waiting.length > 0) {
            batch = waiting.splice(0)
            try {
                await repository.save(
                    changeOf(batch),
                    batch.find(write => write.onProgress)?.onProgress,
                )
                // What was carried over is older than what is stored now.
                unwritten.forget()
                batch.forEach(write => write.resolve(true))
            } catch (error) {
                const lost = [...batch, ...waiting.splice(0)]
                onLost(lost, error)
                lost.forEach(write => write.resolve(false))
            }
        }
        batch = []
        draining = undefined
    }

    return {
        add: write =>
            new Promise(resolve => {
                waiting.push({ ...write, resolve })
                draining ??= drain()
            }),
        settled: async () => draining,
    }
}
