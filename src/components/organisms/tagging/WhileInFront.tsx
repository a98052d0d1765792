import { dropTag } from '@handball/store/operations/tag-action'
import { infoCleared } from '@handball/store/notice-state'
import { keepScreenAwake } from '@handball/services/device/keep-awake'
import { useAsk } from '@handball/hooks/use-ask'
import { useDismissKey } from '@handball/hooks/use-dismiss-key'
import { useEffect } from 'react'
import { useNavigator } from '@handball/hooks/use-navigator'
import { useStoreDispatch } from '@handball/hooks/use-store'

/** Keeps the screen awake, and keeps a stray back gesture from leaving the match. */
export function WhileInFront(): null {
    const ask = useAsk()
    const dispatch = useStoreDispatch()
    const navigator = useNavigator()
    useEffect(keepScreenAwake, [])
    useEffect(
        () => () => {
            dispatch(infoCleared())
        },
        [dispatch],
    )
    useDismissKey(async () => {
        const leave =
            !dispatch(dropTag()) &&
            (await ask({
                title: 'Leave the match?',
                message: 'Everything is stored, and a running clock runs on.',
                yes: 'Leave',
                no: 'Stay',
            }))
        if (leave) {
            navigator.goBack()
        }
    })
    return null
}
