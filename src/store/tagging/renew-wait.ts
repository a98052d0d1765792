import { Operation } from '@handball/store/types'
import { tagProgressed } from './live-state'

/** Gives an action that waits for its player the whole wait again. */
export const renewWait =
    (): Operation =>
    (dispatch, getState, { now }) => {
        const { tag } = getState().live
        if (tag.awaits === 'player') {
            dispatch(tagProgressed({ ...tag, since: now() }))
        }
    }
