import type { PickTextFile } from './contracts'
import { refuseOversizeFile } from './file-size'

function chooseFile(): Promise<File | undefined> {
    const input = document.createElement('input')
    // No `accept`: Android's browsers turn it into a filter on the MIME type.
    input.type = 'file'
    input.hidden = true
    // Safari sends no events to an input outside the page.
    document.body.append(input)
    return new Promise(resolve => {
        input.onchange = input.oncancel = () => {
            resolve(input.files?.[0])
            input.remove()
        }
        input.click()
    })
}

export const pickTextFile: PickTextFile = async ({ maxBytes }) => {
    const file = await chooseFile()
    if (!file) {
        return undefined
    }
    refuseOversizeFile(file.size, maxBytes)
    // Drops a byte-order mark as it decodes.
    return file.text()
}
