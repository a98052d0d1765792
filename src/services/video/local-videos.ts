import type { LocalVideos } from './local-videos-contract'
import { Platform } from 'react-native'
import { v4 as uuid } from 'uuid'
import {
    DocumentDirectoryPath,
    exists,
    mkdir,
    moveFile,
    readDir,
    unlink,
} from '@dr.pogodin/react-native-fs'
import {
    errorCodes,
    isErrorWithCode,
    pick,
    types,
} from '@react-native-documents/picker'

// A link holds the path below Documents, because that folder moves when the app
// is updated. AppDelegate.swift keeps Documents out of cloud backups.
const FOLDER = 'videos'
const COPY = /^videos\/([\da-f-]{36})_[\da-f-]{36}\.[a-z\d]+$/i
const pathOf = (uri: string): string => `${DocumentDirectoryPath}/${uri}`

/** Android lets the app keep reading the original. */
async function pickInPlace(): ReturnType<LocalVideos['pick']> {
    const [file] = await pick({
        mode: 'open',
        requestLongTermAccess: true,
        type: types.video,
    })
    if (file.bookmarkStatus === 'error') {
        throw new Error(file.bookmarkError)
    }
    return { uri: file.uri, name: file.name ?? 'Video' }
}

/** On iOS the picker cannot reopen a file later, so its temporary copy is kept. */
async function pickCopy(matchId: string): ReturnType<LocalVideos['pick']> {
    const [file] = await pick({ mode: 'import', type: types.video })
    const temporary = decodeURIComponent(file.uri).slice('file://'.length)
    // iOS tells a video's format by its extension.
    const extension = /\.([a-z\d]{1,8})$/i.exec(temporary)?.[1] ?? 'mp4'
    const uri = `${FOLDER}/${matchId}_${uuid()}.${extension}`
    try {
        await mkdir(pathOf(FOLDER))
        await moveFile(temporary, pathOf(uri))
    } catch (error) {
        await Promise.allSettled([unlink(temporary)])
        throw error
    }
    return { uri, name: file.name ?? 'Video' }
}

export const localVideos: LocalVideos = {
    async pick(matchId) {
        try {
            return await (Platform.OS === 'android'
                ? pickInPlace()
                : pickCopy(matchId))
        } catch (error) {
            if (
                isErrorWithCode(error) &&
                error.code === errorCodes.OPERATION_CANCELED
            ) {
                return undefined
            }
            throw error
        }
    },
    async addressOf(uri) {
        // `exists` knows only paths. The player reports a document that is gone.
        if (Platform.OS === 'android' && uri.startsWith('content://')) {
            return uri
        }
        return COPY.test(uri) && (await exists(pathOf(uri)))
            ? `file://${encodeURI(pathOf(uri))}`
            : undefined
    },
    async kept() {
        const folder = pathOf(FOLDER)
        const files = (await exists(folder)) ? await readDir(folder) : []
        return files.flatMap(({ name }) => {
            const [uri, matchId] = COPY.exec(`${FOLDER}/${name}`) ?? []
            return uri && matchId ? { matchId, uri } : []
        })
    },
    discard: uri => unlink(pathOf(uri)),
}
