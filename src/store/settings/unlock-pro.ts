import { Billing } from '@handball/services/billing/billing'
import { Entitlement } from '@handball/types/settings/settings'
import { Operation } from '@handball/store/types'
import { causeText } from '@handball/utils/text'
import { changeSettings } from './change-settings'
import { errorShown, infoShown } from '@handball/store/notice-state'

/** Only the store's own answer changes the Pro state. */
const keepAnswer =
    (askStore: () => Promise<Entitlement>): Operation<Promise<void>> =>
    async dispatch => {
        let entitlement: Entitlement
        try {
            entitlement = await askStore()
        } catch (error) {
            dispatch(errorShown(`${causeText(error)} Nothing has changed.`))
            return
        }
        if (await dispatch(changeSettings({ entitlement }, 'the Pro status'))) {
            dispatch(
                infoShown(
                    entitlement.isPro
                        ? 'Pro is unlocked.'
                        : 'The store has no purchase of Pro for you.',
                ),
            )
        }
    }

/** Someone who owns Pro already is not asked to pay again. */
export const buyPro = (billing: Billing): Operation<Promise<void>> =>
    keepAnswer(async () => {
        const product = await billing.getProduct()
        return product.isPro ? product : billing.buy()
    })

export const restorePro = (billing: Billing): Operation<Promise<void>> =>
    keepAnswer(() => billing.restore())
