import { Operation } from '@handball/store/types'
import { claimStorage } from '@handball/services/storage/claim-storage'
import { libraryLoaded } from '@handball/store/data-state'

const PATIENCE_MS = 700

/** `onKeptWaiting` is called if another browser tab holds the data. */
export const startApp =
    (onKeptWaiting?: () => void): Operation<Promise<void>> =>
    async (dispatch, _, { repository }) => {
        const timer = setTimeout(() => onKeptWaiting?.(), PATIENCE_MS)
        await claimStorage().finally(() => clearTimeout(timer))
        dispatch(libraryLoaded(await repository.loadLibrary()))
    }
