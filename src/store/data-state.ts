import { DEFAULT_SETTINGS } from '@handball/types/settings'
import { MatchRecord } from '@handball/types/record'
import { ById, Change, Library } from '@handball/types/library'
import { UnknownAction, createAction } from '@reduxjs/toolkit'

export interface DataState extends Library {
    /** The matches that have been opened. */
    records: ById<MatchRecord>
    /** Why a match would not open. */
    unreadable: ById<string>
}

const EMPTY: DataState = {
    squads: {},
    cards: {},
    settings: DEFAULT_SETTINGS,
    damage: [],
    records: {},
    unreadable: {},
}

export const libraryLoaded = createAction<Library>('data/libraryLoaded')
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
        const { squads, records, cards, settings } = action.payload
        return {
            ...state,
            squads: patched(state.squads, squads),
            records: patched(state.records, records),
            cards: cards ?? state.cards,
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
    return libraryLoaded.match(action) ? { ...EMPTY, ...action.payload } : state
}
