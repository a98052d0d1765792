import { CheckedBackup } from '@handball/types/backup/backup'
import { Merge } from '@handball/rules/backup/merge'
import { Parsed } from '@handball/utils/parsed'
import { causeText } from '@handball/utils/text'
import { planMerge } from '@handball/store/backup/plan-merge'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { useEffect, useState } from 'react'

/** Worked out while the user reads the question, so that Replace never waits for it. */
export function useMergePlan(backup: CheckedBackup): Parsed<Merge> | undefined {
    const dispatch = useStoreDispatch()
    const [plan, setPlan] = useState<Parsed<Merge>>()
    useEffect(() => {
        const planning = new AbortController()
        void dispatch(planMerge(backup, planning.signal))
            .catch(error => ({ problem: causeText(error) }))
            .then(made => planning.signal.aborted || setPlan(made))
        return () => planning.abort()
    }, [backup, dispatch])
    return plan
}
