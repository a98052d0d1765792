import { dropTag } from '@handball/store/tagging/tag-action'
import { infoCleared } from '@handball/store/notice-state'
import { keepScreenAwake } from '@handball/services/device/keep-awake'
import { useAsk } from '@handball/hooks/use-ask'
import { useBackOrEscape } from '@handball/hooks/use-back-or-escape'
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
    useBackOrEscape(async () => {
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
