import BlobUtil from 'react-native-blob-util'
import type { PickTextFile } from './contracts'
import { refuseOversizeFile } from './file-size'
import {
    errorCodes,
    isErrorWithCode,
    keepLocalCopy,
    pick,
    types,
} from '@react-native-documents/picker'
import { read, stat, unlink } from '@dr.pogodin/react-native-fs'

const COPY_NAME = 'picked.txt'
const START_BYTES = 1000

function ignoreCancel(error: unknown): [] {
    if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
    ) {
        return []
    }
    throw error
}

/** Returns the new folder that the picker makes for each copy. */
async function copyToCache(uri: string): Promise<string> {
    const [copy] = await keepLocalCopy({
        files: [{ uri, fileName: COPY_NAME }],
        destination: 'cachesDirectory',
    })
    if (copy.status === 'error') {
        throw new Error(`The file could not be read. ${copy.copyError}`)
    }
    return decodeURIComponent(copy.localUri).slice(
        'file://'.length,
        -`/${COPY_NAME}`.length,
    )
}

// blob-util decodes natively. react-native-fs does it in JavaScript, through
// base64 and an array with one entry per character.
async function readText(path: string): Promise<string> {
    const text: string | undefined = await BlobUtil.fs.readFile(path, 'utf8')
    // iOS gives nothing for a file that is not UTF-8. Its start shows what it is.
    return text ?? `${await read(path, START_BYTES)}\ufffd`
}

export const pickTextFile: PickTextFile = async ({ maxBytes }) => {
    // No filter: mail and chat apps save .json files under any MIME type.
    const [file] = await pick({ type: types.allFiles }).catch(ignoreCancel)
    if (!file) {
        return undefined
    }
    refuseOversizeFile(file.size ?? 0, maxBytes)
    const folder = await copyToCache(file.uri)
    const path = `${folder}/${COPY_NAME}`
    try {
        // A cloud drive may not tell the size before the file is copied.
        refuseOversizeFile((await stat(path)).size, maxBytes)
        return (await readText(path)).replace(/^\ufeff/, '')
    } finally {
        await unlink(folder)
    }
}
