import { Clipboard } from 'react-native'
import type { CopyText } from './contracts'

// react-native-web's own, which needs no permission and works over plain http.
export const copyText: CopyText = text => Clipboard.setString(text)
