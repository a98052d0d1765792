import { PayloadAction, createSlice } from '@reduxjs/toolkit'

export interface Notice {
    text: string
    tone: 'info' | 'error'
}

export type NoticeState = Notice | null

const noticeSlice = createSlice({
    name: 'notice',
    initialState: null as NoticeState,
    reducers: {
        infoShown: (_, { payload }: PayloadAction<string>): Notice => ({
            text: payload,
            tone: 'info',
        }),
        /** News that the user did not ask for never hides an error. */
        newsShown: (shown, { payload }: PayloadAction<string>): Notice =>
            shown?.tone === 'error' ? shown : { text: payload, tone: 'info' },
        errorShown: (_, { payload }: PayloadAction<string>): Notice => ({
            text: payload,
            tone: 'error',
        }),
        /** The user has moved on; only an error waits out its time. */
        infoCleared: shown => (shown?.tone === 'info' ? null : shown),
        noticeCleared: () => null,
    },
})

export const { infoShown, newsShown, errorShown, infoCleared, noticeCleared } =
    noticeSlice.actions
export const noticeReducer = noticeSlice.reducer
