import { Driver } from './driver'
import { readFile } from 'node:fs/promises'

/** On Settings: exports a backup and resolves to its bytes. */
export async function exportedFile(app: Driver) {
    const download = app.page.waitForEvent('download', { timeout: 120_000 })
    await app.tap('backup-export')
    return readFile(await (await download).path())
}

/** On Settings: answers the file chooser with a path, or with these bytes. */
export async function chooseFile(app: Driver, file: string | Buffer) {
    const chooser = app.page.waitForEvent('filechooser')
    await app.tap('backup-import')
    await (
        await chooser
    ).setFiles(
        typeof file === 'string'
            ? file
            : {
                  name: 'backup.json',
                  mimeType: 'application/json',
                  buffer: file,
              },
    )
}
