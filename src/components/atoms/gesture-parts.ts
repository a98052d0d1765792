import { SlideIn } from './SlideIn'

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler'
export { SlideIn } from './SlideIn'
