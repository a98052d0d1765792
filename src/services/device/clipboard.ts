import Clipboard from '@react-native-clipboard/clipboard'
import type { CopyText } from './contracts'

export const copyText: CopyText = text => Clipboard.setString(text)
