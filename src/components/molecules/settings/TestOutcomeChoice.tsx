import { BillingControls } from '@handball/hooks/settings/use-billing'
import { ReactNode } from 'react'
import { TEST_PURCHASES } from '@handball/services/billing/test-purchases'
import { TestOutcome } from '@handball/services/billing/stand-in-billing'
import {
    Choice,
    SingleChoice,
} from '@handball/components/molecules/SingleChoice'

const OUTCOMES: Choice<TestOutcome>[] = [
    { value: 'success', text: 'Success' },
    { value: 'failure', text: 'Failure' },
    { value: 'unreachable', text: 'Unreachable' },
]

interface Props {
    billing: BillingControls
    testID: string
}

/** Says that purchases are tests, and sets how the stand-in store answers. */
export const TestOutcomeChoice = ({ billing, testID }: Props): ReactNode =>
    TEST_PURCHASES && (
        <SingleChoice
            title="Test purchase: nothing is charged. Choose the store's answer."
            choices={OUTCOMES}
            value={billing.testOutcome}
            onChange={billing.setTestOutcome}
            testID={testID}
        />
    )
