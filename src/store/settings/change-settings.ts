import { Operation } from '@handball/store/types'
import { Settings } from '@handball/types/settings/settings'
import { commit } from '@handball/store/commit'
import { selectSettings } from '@handball/store/selectors'

export const changeSettings =
    (patch: Partial<Settings>, subject: string): Operation<Promise<boolean>> =>
    (dispatch, getState) =>
        dispatch(
            commit(
                { settings: { ...selectSettings(getState()), ...patch } },
                subject,
            ),
        )
