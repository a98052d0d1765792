import Clipboard from '@react-native-clipboard/clipboard'
import { copyText } from '@handball/services/device/clipboard'

it('puts text on the clipboard', async () => {
    copyText('Győr, 12:30')
    expect(await Clipboard.getString()).toBe('Győr, 12:30')
})
