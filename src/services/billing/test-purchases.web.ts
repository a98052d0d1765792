/** A browser has no app store. */
export const TEST_PURCHASES: boolean = true
