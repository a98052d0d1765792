import { ViewStyle } from 'react-native'

/** Hides a view and keeps it built. With `display: 'none'` a phone would drop its native views. */
export const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' }
