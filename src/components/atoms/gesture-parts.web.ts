// In the browser only the notifier uses gesture-handler, so it waits for the first notice.
import { View } from 'react-native'
import { onFirstUse } from './on-first-use.web'

export { View as GestureRoot }
export const SlideIn = onFirstUse(
    async () => (await import('./SlideIn')).SlideIn,
)
