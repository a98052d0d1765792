import { copyFile } from '@dr.pogodin/react-native-fs'
import { shareFromOutbox } from './share-sheet'

/** Phone only. Shares a copy of the file at a plain path, under its name. */
export async function shareStoredFile(
    path: string,
    mimeType: string,
): Promise<void> {
    const name = path.slice(path.lastIndexOf('/') + 1)
    await shareFromOutbox(name, mimeType, copy => copyFile(path, copy))
}
