// Works on the same fake disk as react-native-fs.
import { Platform } from 'react-native'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { Buffer, isUtf8 } from 'node:buffer'

// An NSString made from UTF-8 loses its byte-order mark. A Java string keeps it.
const asNativeString = text =>
    Platform.OS === 'ios' ? text.replace(/^\ufeff/, '') : text

async function readFile(path) {
    const bytes = fakeDisk.bytes(path)
    return Platform.OS === 'ios' && !isUtf8(bytes)
        ? undefined
        : asNativeString(bytes.toString())
}

async function appendFile(path, text) {
    const added = Buffer.from(asNativeString(text))
    fakeDisk.put(path, Buffer.concat([fakeDisk.bytes(path), added]))
}

export default { fs: { readFile, appendFile } }
