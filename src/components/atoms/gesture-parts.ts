import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SlideIn } from './SlideIn'

export { GestureHandlerRootView as GestureRoot, SlideIn }
