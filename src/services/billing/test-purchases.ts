/** With this on, a release build gives Pro away. Never publish it so. */
const TEST_PURCHASES_IN_RELEASE: boolean = false

export const TEST_PURCHASES: boolean = __DEV__ || TEST_PURCHASES_IN_RELEASE
