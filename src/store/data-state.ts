import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { MatchLog } from '@handball/types/match/match-log'
import { ById, Change, StartupData } from '@handball/types/stored-data'
import { PayloadAction, createSlice, freeze } from '@reduxjs/toolkit'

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

/** Immer does not walk what is frozen, so a release freezes only the surface. */
const frozen = <Value>(value: Value): Value => freeze(value, __DEV__)

function patch<Value>(
    values: ById<Value>,
    changes: ById<Value | null> = {},
): void {
    for (const [id, value] of Object.entries(changes)) {
        if (value) {
            values[id] = frozen(value)
        } else {
            delete values[id]
        }
    }
}

const dataSlice = createSlice({
    name: 'data',
    initialState: EMPTY,
    reducers: {
        startupDataLoaded: (_, { payload }: PayloadAction<StartupData>) => ({
            ...EMPTY,
            ...payload,
        }),
        dataChanged(data, { payload }: PayloadAction<Omit<Change, 'wipe'>>) {
            patch(data.rosters, payload.rosters)
            patch(data.matchLogs, payload.matchLogs)
            if (payload.listings) {
                data.listings = frozen(payload.listings)
            }
            if (payload.settings) {
                data.settings = payload.settings
            }
        },
        matchUnreadable(
            data,
            { payload }: PayloadAction<{ matchId: string; cause: string }>,
        ) {
            data.unreadable[payload.matchId] = payload.cause
        },
    },
})

export const { startupDataLoaded, dataChanged, matchUnreadable } =
    dataSlice.actions
export const dataReducer = dataSlice.reducer
