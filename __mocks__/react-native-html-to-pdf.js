// Writes the HTML itself as the "PDF", so that tests can read what was shared.
import { TemporaryDirectoryPath, fakeDisk } from '@dr.pogodin/react-native-fs'

let converting = false
let outcome
let count = 0

export const fakeConverter = {
    /** The options of each conversion. */
    calls: [],
    willFail(message) {
        outcome = new Error(message)
    },
    /** As on iOS when the web view dies. */
    willNeverAnswer() {
        outcome = 'silence'
    },
    reset() {
        outcome = undefined
        this.calls = []
    },
}

export async function generatePDF(options) {
    // As on Android.
    if (converting) {
        throw new Error('Another PDF conversion is currently in progress')
    }
    const result = outcome
    outcome = undefined
    fakeConverter.calls.push(options)
    if (result) {
        return result === 'silence'
            ? new Promise(() => {})
            : Promise.reject(result)
    }
    converting = true
    // Android adds digits to the name.
    const filePath = `${TemporaryDirectoryPath}/${options.fileName ?? 'PDF_'}${++count}.pdf`
    try {
        await fakeDisk.put(filePath, options.html)
    } finally {
        converting = false
    }
    return { filePath, numberOfPages: '1', base64: '' }
}
