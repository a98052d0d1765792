import { Repository } from '@handball/services/storage/repository'
import { createWriteQueue } from './write-queue'
import { dataReducer } from './data-state'
import { liveReducer } from '@handball/store/tagging/live-state'
import { noticeReducer } from './notice-state'
import { rollBack } from './commit'
import {
    Middleware,
    SHOULD_AUTOBATCH,
    Store,
    UnknownAction,
    configureStore,
} from '@reduxjs/toolkit'
import { StoreDispatch, StoreState, Tools } from './types'

export type HandballStore = Store<StoreState> & { dispatch: StoreDispatch }

/** A tap dispatches several actions. This has the screen ask for its values once, after the last. */
const notifyOncePerTap: Middleware = () => next => action =>
    next({ ...(action as UnknownAction), meta: { [SHOULD_AUTOBATCH]: true } })

/** The development checks would warn of their own time on any busy machine. */
const UNTIMED = { warnAfter: Infinity }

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
        middleware: defaults =>
            defaults({
                thunk: { extraArgument },
                immutableCheck: UNTIMED,
                serializableCheck: UNTIMED,
            }).concat(notifyOncePerTap),
        enhancers: defaults => defaults({ autoBatch: { type: 'tick' } }),
        devTools: false,
    })
    return store
}
