import { Operation } from '@handball/store/types'
import { ReportProgress } from '@handball/types/stored-data'
import { causeText } from '@handball/utils/text'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { usePreventRemove } from '@react-navigation/native'
import { useStoreDispatch } from './use-store'
import { errorShown, noticeCleared } from '@handball/store/notice-state'
import { useRef, useState } from 'react'

const STEPS_SHOWN = 20

export type RunLongWork = <Result>(
    title: string,
    work: (onProgress: ReportProgress) => Operation<Promise<Result>>,
) => Promise<Result | undefined>

interface LongWork {
    /** Of the work that is running, if any is. */
    title?: string
    /** From 0 to 1. */
    share: number
    run: RunLongWork
}

/** Runs one operation at a time, and keeps the screen from being left meanwhile. */
export function useLongWork(): LongWork {
    const dispatch = useStoreDispatch()
    const [title, setTitle] = useState<string>()
    const [share, setShare] = useState(0)
    const running = useRef(false)
    usePreventRemove(title !== undefined, () => undefined)

    const run: RunLongWork = async (name, work) => {
        if (running.current) {
            return undefined
        }
        running.current = true
        dispatch(noticeCleared())
        setTitle(name)
        setShare(0)
        try {
            await letScreenDraw()
            return await dispatch(
                work((done, total) =>
                    setShare(
                        Math.floor((STEPS_SHOWN * done) / total) / STEPS_SHOWN,
                    ),
                ),
            )
        } catch (error) {
            dispatch(errorShown(`${name} failed: ${causeText(error)}`))
            return undefined
        } finally {
            running.current = false
            setTitle(undefined)
        }
    }
    return { title, share, run }
}
