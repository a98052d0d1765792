import BlobUtil from 'react-native-blob-util'
import { writeFile } from '@dr.pogodin/react-native-fs'
import type { ShareText, ShareTextFile } from './contracts'
import { openShareSheet, shareFromOutbox } from './share-sheet'

const BYTE_ORDER_MARK = '\ufeff'

// react-native-fs encodes in JavaScript, too slowly for a backup. blob-util does
// it natively, but iOS drops a byte-order mark from any text that it is handed.
async function writeText(path: string, text: string): Promise<void> {
    const mark = text.startsWith(BYTE_ORDER_MARK) ? BYTE_ORDER_MARK : ''
    await writeFile(path, mark, 'utf8')
    await BlobUtil.fs.appendFile(path, text.slice(mark.length), 'utf8')
}

export const shareTextFile: ShareTextFile = ({ name, mimeType, text }) =>
    shareFromOutbox(name, mimeType, path => writeText(path, text))

export const shareText: ShareText = async message => {
    await openShareSheet({ message })
}
