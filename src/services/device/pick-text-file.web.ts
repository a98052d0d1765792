import type { PickTextFile } from './contracts'
import { chooseFile } from './choose-file.web'
import { refuseOversizeFile } from './file-size'

export const pickTextFile: PickTextFile = async ({ maxBytes }) => {
    // Any type: Android's browsers turn `accept` into a filter on the MIME type.
    const file = await chooseFile()
    if (!file) {
        return undefined
    }
    refuseOversizeFile(file.size, maxBytes)
    // Drops a byte-order mark as it decodes.
    return file.text()
}
