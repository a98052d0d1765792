import { ViewStyle } from 'react-native'

/** Unlike no opacity, this also keeps the keyboard's focus out. */
export const HIDDEN_STYLE = { visibility: 'hidden' } as ViewStyle
