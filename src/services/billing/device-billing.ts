import { Billing } from './billing'
import { TEST_PURCHASES } from './test-purchases'
import { TestOutcome, standInBilling } from './stand-in-billing'

/** The one place that an adapter for a real store has to change. */
export const deviceBilling = (outcome: TestOutcome): Billing =>
    standInBilling(TEST_PURCHASES ? outcome : 'unreachable')
