import { Operation } from '@handball/store/types'
import { ReportProgress } from '@handball/types/stored-data'
import { causeText } from '@handball/utils/text'
import { letScreenDraw } from '@handball/utils/let-screen-draw'
import { usePreventRemove } from '@react-navigation/native'
import { useStoreDispatch } from './use-store'
import { Ref, useRef, useState } from 'react'
import { errorShown, noticeCleared } from '@handball/store/notice-state'

export type RunLongWork = <Result>(
    title: string,
    work: (onProgress: ReportProgress) => Operation<Promise<Result>>,
) => Promise<Result | undefined>

interface LongWork {
    /** Of the work that is running, if any is. */
    title?: string
    /** For `ProgressDialog`, so that progress redraws its bar and not the screen. */
    progress: Ref<ReportProgress>
    run: RunLongWork
}

/** Runs one operation at a time, and keeps the screen from being left meanwhile. */
export function useLongWork(): LongWork {
    const dispatch = useStoreDispatch()
    const [title, setTitle] = useState<string>()
    const progress = useRef<ReportProgress>(null)
    const running = useRef(false)
    usePreventRemove(title !== undefined, () => undefined)

    const run: RunLongWork = async (name, work) => {
        if (running.current) {
            return undefined
        }
        running.current = true
        dispatch(noticeCleared())
        setTitle(name)
        try {
            await letScreenDraw()
            return await dispatch(
                work((done, total) => progress.current?.(done, total)),
            )
        } catch (error) {
            dispatch(errorShown(`${name} failed: ${causeText(error)}`))
            return undefined
        } finally {
            running.current = false
            setTitle(undefined)
        }
    }
    return { title, progress, run }
}
