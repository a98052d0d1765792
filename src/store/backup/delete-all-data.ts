import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { Operation } from '@handball/store/types'
import { commitInBulk } from '@handball/store/commit'
import { infoShown } from '@handball/store/notice-state'
import { selectSettings } from '@handball/store/selectors'

/** Keeps Pro and the theme. */
export const deleteAllData =
    (): Operation<Promise<void>> =>
    async (dispatch, getState, { writes }) => {
        await writes.settled()
        const { theme, entitlement } = selectSettings(getState())
        const settings = { ...DEFAULT_SETTINGS, theme, entitlement }
        if (
            await dispatch(
                commitInBulk({ wipe: true, settings }, 'deleting all data'),
            )
        ) {
            dispatch(infoShown('All teams and matches are deleted.'))
        }
    }
