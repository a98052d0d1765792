import { Operation } from './types'
import { claimStorage } from '@handball/services/storage/claim-storage'
import { startupDataLoaded } from './data-state'
import { unwritten } from '@handball/services/storage/unwritten'

const PATIENCE_MS = 700

/** `onKeptWaiting` is called if another browser tab holds the data. */
export const startApp =
    (onKeptWaiting?: () => void): Operation<Promise<void>> =>
    async (dispatch, _, { repository, writes }) => {
        const timer = setTimeout(() => onKeptWaiting?.(), PATIENCE_MS)
        await claimStorage().finally(() => clearTimeout(timer))
        const change = unwritten.read()
        if (change) {
            await writes.add({
                change,
                subject: 'the last changes before the page closed',
            })
        }
        dispatch(startupDataLoaded(await repository.loadStartupData()))
    }
