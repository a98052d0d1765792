import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { MatchLog } from '@handball/types/match/match-log'
import { ById, Change, StartupData } from '@handball/types/stored-data'
import { UnknownAction, createAction } from '@reduxjs/toolkit'

export interface DataState extends StartupData {
    /** The matches that have been opened. */
    matchLogs: ById<MatchLog>
    /** Why a match would not open. */
    unreadable: ById<string>
}

const EMPTY: DataState = {
    rosters: {},
    listings: {},
    settings: DEFAULT_SETTINGS,
    damage: [],
    matchLogs: {},
    unreadable: {},
}

export const startupDataLoaded = createAction<StartupData>('data/libraryLoaded')
export const dataChanged = createAction<Omit<Change, 'wipe'>>('data/changed')
export const matchUnreadable = createAction<{ matchId: string; cause: string }>(
    'data/matchUnreadable',
)

function patched<Value>(
    values: ById<Value>,
    patch?: ById<Value | null>,
): ById<Value> {
    if (!patch) {
        return values
    }
    const result = { ...values }
    for (const [id, value] of Object.entries(patch)) {
        if (value) {
            result[id] = value
        } else {
            delete result[id]
        }
    }
    return result
}

// Not a slice: Immer would walk and freeze a whole match on every tap.
export function dataReducer(
    state: DataState = EMPTY,
    action: UnknownAction,
): DataState {
    if (dataChanged.match(action)) {
        const { rosters, matchLogs, listings, settings } = action.payload
        return {
            ...state,
            rosters: patched(state.rosters, rosters),
            matchLogs: patched(state.matchLogs, matchLogs),
            listings: listings ?? state.listings,
            settings: settings ?? state.settings,
        }
    }
    if (matchUnreadable.match(action)) {
        const { matchId, cause } = action.payload
        return {
            ...state,
            unreadable: { ...state.unreadable, [matchId]: cause },
        }
    }
    return startupDataLoaded.match(action)
        ? { ...EMPTY, ...action.payload }
        : state
}
