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
import { stat, unlink } from '@dr.pogodin/react-native-fs'

const COPY_NAME = 'picked.txt'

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
        // This library decodes natively. react-native-fs does it in JavaScript,
        // through base64 and an array with one entry per character.
        const text: string = await BlobUtil.fs.readFile(path, 'utf8')
        return text.replace(/^\ufeff/, '')
    } finally {
        await unlink(folder)
    }
}
