// Tests say through `fakePicker` what the user does in the next chooser.
import { Buffer } from 'node:buffer'
import { Platform } from 'react-native'
import { randomUUID } from 'node:crypto'
import {
    CachesDirectoryPath,
    DocumentDirectoryPath,
    TemporaryDirectoryPath,
    fakeDisk,
} from '@dr.pogodin/react-native-fs'

export const errorCodes = {
    OPERATION_CANCELED: 'OPERATION_CANCELED',
    IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS',
    UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE',
    NULL_PRESENTER: 'NULL_PRESENTER',
}
export const types = {
    allFiles: '*/*',
    json: 'application/json',
    video: 'video/*',
}
export const isErrorWithCode = error =>
    typeof error === 'object' && error !== null && 'code' in error

const CANCEL = { code: errorCodes.OPERATION_CANCELED }
let answer = CANCEL
const pickedFiles = new Map()

export const fakePicker = {
    /**
     * The file is { name, type, content }. `size` replaces the reported size
     * (null: unknown); `copyError` and `bookmarkError` make those steps fail.
     */
    willPick(file) {
        answer = { file }
    },
    willCancel() {
        answer = CANCEL
    },
    willFail(code, message) {
        answer = { code, message }
    },
}

const isShown = (mimeType, filters) =>
    filters.some(filter => mimeType.startsWith(filter.replace(/\*.*/, '')))

function handOver(name, bytes, mode) {
    if (Platform.OS === 'android') {
        return `content://documents/${randomUUID()}`
    }
    // In import mode iOS hands over a temporary copy.
    const folder = mode === 'import' ? TemporaryDirectoryPath : '/elsewhere'
    const path = `${folder}/${randomUUID()}/${name}`
    fakeDisk.put(path, bytes)
    return `file://${encodeURI(path)}`
}

export const pick = jest.fn(async (options = {}) => {
    const { mode = 'import', type: filter = types.allFiles } = options
    const { file, ...refusal } = answer
    answer = CANCEL
    const { name, type = 'application/octet-stream', content = '' } = file ?? {}
    // A user who cannot see the file closes the chooser.
    if (!file || !isShown(type, [filter].flat())) {
        const { code, message = code } = file ? CANCEL : refusal
        throw Object.assign(new Error(message), { code })
    }
    const bytes = Buffer.from(content)
    const { size = bytes.length, bookmarkError, copyError } = file
    const uri = handOver(name, bytes, mode)
    pickedFiles.set(uri, { bytes, copyError })
    const bookmark = bookmarkError
        ? { bookmarkStatus: 'error', bookmarkError }
        : {
              bookmarkStatus: 'success',
              bookmark: Buffer.from(uri).toString('base64'),
          }
    const access = mode === 'open' && options.requestLongTermAccess && bookmark
    const hasRequestedType = true
    return [{ uri, name, type, size, error: null, hasRequestedType, ...access }]
})

// Never rejects: a failure is in the result.
export const keepLocalCopy = jest.fn(async ({ files, destination }) => {
    const root =
        destination === 'documentDirectory'
            ? DocumentDirectoryPath
            : CachesDirectoryPath
    const folder = `${root}/${randomUUID()}`
    return files.map(({ uri: sourceUri, fileName }) => {
        try {
            const { bytes, copyError } = pickedFiles.get(sourceUri)
            if (copyError) {
                throw new Error(copyError)
            }
            fakeDisk.put(`${folder}/${fileName}`, bytes)
            // iOS moves the file.
            if (sourceUri.startsWith('file://')) {
                fakeDisk.remove(decodeURI(sourceUri))
            }
            const localUri = `file://${encodeURI(`${folder}/${fileName}`)}`
            return { status: 'success', sourceUri, localUri }
        } catch (error) {
            return { status: 'error', sourceUri, copyError: error.message }
        }
    })
})

export const releaseLongTermAccess = jest.fn(async uris =>
    uris.map(uri => ({ uri, status: 'success' })),
)
