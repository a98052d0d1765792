import { Platform } from 'react-native'
import { ShareOutcome } from './contracts'
import { safeFileName } from './file-name'
import { v4 as uuid } from 'uuid'
import {
    CachesDirectoryPath,
    mkdir,
    readDir,
    unlink,
} from '@dr.pogodin/react-native-fs'
import Share, { ShareOptions } from 'react-native-share'

// On Android, react-native-share can hand over files from the cache only.
const OUTBOX = `${CachesDirectoryPath}/shared`
// The receiving app may still be reading after the sheet has closed, so a file
// is removed by a later share and not by its own.
const KEEP_MS = 10 * 60 * 1000

async function removeOldShares(): Promise<void> {
    const old = (await readDir(OUTBOX)).filter(
        ({ mtime }) => Date.now() - Number(mtime) > KEEP_MS,
    )
    await Promise.allSettled(old.map(({ path }) => unlink(path)))
}

export async function openShareSheet(
    options: ShareOptions,
): Promise<ShareOutcome> {
    const { success } = await Share.open({ ...options, failOnCancel: false })
    if (success) {
        return 'handedOn'
    }
    return Platform.OS === 'android' ? 'unconfirmed' : 'cancelled'
}

/** Lets `write` put a file at a new path in the cache, and shares that file. */
export async function shareFromOutbox(
    name: string,
    mimeType: string,
    write: (path: string) => Promise<void>,
): Promise<ShareOutcome> {
    const folder = `${OUTBOX}/${uuid()}`
    const path = `${folder}/${safeFileName(name)}`
    await mkdir(folder)
    await removeOldShares()
    await write(path)
    return openShareSheet({ url: `file://${encodeURI(path)}`, type: mimeType })
}
