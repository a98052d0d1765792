import { TestOutcome } from '@handball/services/billing/stand-in-billing'
import { deviceBilling } from '@handball/services/billing/device-billing'
import { useState } from 'react'
import { useStoreDispatch } from '@handball/hooks/use-store'
import { buyPro, restorePro } from '@handball/store/settings/unlock-pro'

const REQUESTS = { buy: buyPro, restore: restorePro }
type Request = keyof typeof REQUESTS

export interface BillingControls {
    /** The request that the store has not answered yet. */
    pending: Request | undefined
    send: (request: Request) => Promise<void>
    testOutcome: TestOutcome
    setTestOutcome: (outcome: TestOutcome) => void
}

export function useBilling(): BillingControls {
    const dispatch = useStoreDispatch()
    const [pending, setPending] = useState<Request>()
    const [testOutcome, setTestOutcome] = useState<TestOutcome>('success')
    const send = async (request: Request): Promise<void> => {
        setPending(request)
        await dispatch(REQUESTS[request](deviceBilling(testOutcome)))
        setPending(undefined)
    }
    return { pending, send, testOutcome, setTestOutcome }
}
