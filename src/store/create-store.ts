import { Repository } from '@handball/services/storage/repository'
import { createWriteQueue } from './write-queue'
import { dataReducer } from './data-state'
import { liveReducer } from './live-state'
import { noticeReducer } from './notice-state'
import { rollBack } from './commit'
import { Store, configureStore } from '@reduxjs/toolkit'
import { StoreDispatch, StoreState, Tools } from './types'

export type HandballStore = Store<StoreState> & { dispatch: StoreDispatch }

export function createHandballStore(
    repository: Repository,
    now: () => number = () => Date.now(),
): HandballStore {
    const writes = createWriteQueue(repository, (lost, error) =>
        store.dispatch(rollBack(lost, error)),
    )
    const extraArgument: Tools = { repository, writes, now }
    const store: HandballStore = configureStore({
        reducer: {
            data: dataReducer,
            live: liveReducer,
            notice: noticeReducer,
        },
        // The development checks walk all state on every tap.
        middleware: defaults =>
            defaults({
                thunk: { extraArgument },
                immutableCheck: false,
                serializableCheck: false,
            }),
        devTools: false,
    })
    return store
}
