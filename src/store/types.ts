import type { DataState } from './data-state'
import type { LiveState } from '@handball/store/tagging/live-state'
import type { NoticeState } from './notice-state'
import type { Repository } from '@handball/services/storage/repository'
import type { WriteQueue } from './write-queue'
import type {
    ThunkAction,
    ThunkDispatch,
    UnknownAction,
} from '@reduxjs/toolkit'

export interface StoreState {
    data: DataState
    live: LiveState
    notice: NoticeState
}

export interface Tools {
    repository: Repository
    writes: WriteQueue
    /** Epoch milliseconds. */
    now: () => number
}

/** Something that the user does. Each has a file under its subject. */
export type Operation<Result = void> = ThunkAction<
    Result,
    StoreState,
    Tools,
    UnknownAction
>

export type StoreDispatch = ThunkDispatch<StoreState, Tools, UnknownAction>
