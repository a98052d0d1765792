import { useRef } from 'react'

/** Runs the work that it is given, unless the last is still going on. */
export function useUnlessBusy(): <Result>(
    work: () => Result,
) => Promise<Awaited<Result> | undefined> {
    const busy = useRef(false)
    return async <Result>(
        work: () => Result,
    ): Promise<Awaited<Result> | undefined> => {
        if (busy.current) {
            return undefined
        }
        busy.current = true
        try {
            return await work()
        } finally {
            busy.current = false
        }
    }
}

/** Ignores calls while the last one is still at work. */
export function useOneAtATime(work: () => unknown): () => Promise<void> {
    const unlessBusy = useUnlessBusy()
    return async () => {
        await unlessBusy(work)
    }
}
