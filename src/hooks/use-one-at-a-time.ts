import { useRef } from 'react'

/** Ignores calls while the last one is still at work, so a double tap saves a form once. */
export function useOneAtATime(work: () => unknown): () => Promise<void> {
    const busy = useRef(false)
    return async () => {
        if (!busy.current) {
            busy.current = true
            try {
                await work()
            } finally {
                busy.current = false
            }
        }
    }
}
