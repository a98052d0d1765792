// `fakeShareSheet.shared` lists what reached another app.
import { Platform } from 'react-native'
import { fileURLToPath } from 'node:url'
import { posix } from 'node:path'
import { CachesDirectoryPath, fakeDisk } from '@dr.pogodin/react-native-fs'

let outcome = 'share'

export const fakeShareSheet = {
    /** Each is { message } or { name, type, bytes, text }. */
    shared: [],
    willCancel() {
        outcome = 'cancel'
    },
    /** As many Android apps do: it takes the file and sets no result. */
    willGoToSilentApp() {
        outcome = 'silent'
    },
    willFail(message) {
        outcome = new Error(message)
    },
    reset() {
        outcome = 'share'
        this.shared = []
    },
}

function readSharedFile(url, type) {
    const path = fileURLToPath(url, { windows: false })
    // Android's file provider covers the cache folder only.
    if (!path.startsWith(`${CachesDirectoryPath}/`)) {
        throw new Error(`Failed to find configured root that contains ${path}`)
    }
    const bytes = fakeDisk.bytes(path)
    return { name: posix.basename(path), type, bytes, text: bytes.toString() }
}

async function open({ url, type, message, failOnCancel = true }) {
    const result = outcome
    outcome = 'share'
    if (result instanceof Error) {
        throw result
    }
    const item = url ? readSharedFile(url, type) : { message }
    if (result !== 'cancel') {
        fakeShareSheet.shared.push(item)
        if (result === 'share' || Platform.OS === 'ios') {
            return { success: true, message: 'OK' }
        }
    }
    if (failOnCancel) {
        throw new Error('User did not share')
    }
    return { success: false, dismissedAction: true, message: 'CANCELED' }
}

export default { open }
