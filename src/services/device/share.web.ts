import { safeFileName } from './file-name'
import type { ShareText, ShareTextFile } from './contracts'

// The browser reads the file after the click has returned.
const KEEP_URL_MS = 60_000

export const shareTextFile: ShareTextFile = async file => {
    const blob = new Blob([file.text], { type: file.mimeType })
    const link = document.createElement('a')
    link.href = URL.createObjectURL(blob)
    link.download = safeFileName(file.name)
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS)
    return 'downloadStarted'
}

export const shareText: ShareText = async text => {
    if (!navigator.share) {
        const name = 'Handball Stats.txt'
        await shareTextFile({ name, mimeType: 'text/plain', text })
        return
    }
    await navigator.share({ text }).catch((error: Error) => {
        if (error.name !== 'AbortError') {
            throw error
        }
    })
}
