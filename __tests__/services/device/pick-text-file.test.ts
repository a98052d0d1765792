import { Buffer } from 'node:buffer'
import { Platform } from 'react-native'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { pickTextFile } from '@handball/services/device/pick-text-file'
import {
    errorCodes,
    fakePicker,
    keepLocalCopy,
} from '@react-native-documents/picker'

const limit = { maxBytes: 1_000_000 }
const backup = { name: 'my backup 100%.json', content: '{"team":"Győr 🤾"}' }

describe.each(['ios', 'android'])('on %s', os => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', os)
        keepLocalCopy.mockClear()
        fakeDisk.reset()
    })

    it.each(['application/json', 'application/octet-stream', 'text/plain'])(
        'reads a file of type %s and leaves no copy',
        async type => {
            fakePicker.willPick({ ...backup, type })
            expect(await pickTextFile(limit)).toBe(backup.content)
            expect(fakeDisk.files()).toEqual([])
        },
    )

    it('drops a byte-order mark', async () => {
        fakePicker.willPick({ ...backup, content: '\ufeff{}' })
        expect(await pickTextFile(limit)).toBe('{}')
    })

    it('marks a file that is not UTF-8, however late it shows', async () => {
        const text = `{"teams":[${' '.repeat(9000)}"Köln"]}`
        fakePicker.willPick({ ...backup, content: Buffer.from(text, 'latin1') })
        expect(await pickTextFile(limit)).toMatch(/^\{"teams".*\ufffd/)
    })

    it('gives undefined when the user cancels', async () => {
        fakePicker.willCancel()
        expect(await pickTextFile(limit)).toBeUndefined()
    })

    it('reads a file of exactly the limit', async () => {
        fakePicker.willPick({ ...backup, content: '{}' })
        expect(await pickTextFile({ maxBytes: 2 })).toBe('{}')
    })

    it('refuses a file over the limit without copying it', async () => {
        fakePicker.willPick({ ...backup, size: 1_000_001 })
        await expect(pickTextFile(limit)).rejects.toThrow(
            'The file is 1.1 MB, and the limit is 1 MB.',
        )
        expect(keepLocalCopy).not.toHaveBeenCalled()
    })

    it('refuses a large file whose size the chooser did not know', async () => {
        const content = 'x'.repeat(2_000_000)
        fakePicker.willPick({ ...backup, content, size: null })
        await expect(pickTextFile(limit)).rejects.toThrow('The file is 2 MB')
        expect(fakeDisk.files()).toEqual([])
    })

    it('reports a chooser or a copy that fails', async () => {
        fakePicker.willFail(errorCodes.UNABLE_TO_OPEN_FILE_TYPE, 'No chooser')
        await expect(pickTextFile(limit)).rejects.toThrow('No chooser')
        fakePicker.willPick({ ...backup, copyError: 'Drive is offline' })
        await expect(pickTextFile(limit)).rejects.toThrow('Drive is offline')
    })
})
