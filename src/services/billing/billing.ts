import { Entitlement } from '@handball/types/settings/settings'

export const PRO_PRODUCT_ID = 'app.handballstats.pro'

/**
 * An app store's billing. A method resolves only with what the store has
 * verified. Otherwise it rejects with an error whose message the user can read.
 */
export interface Billing {
    /** The product, and whether the user owns it. It never prompts. */
    getProduct(): Promise<Entitlement>
    buy(): Promise<Entitlement>
    restore(): Promise<Entitlement>
}
