import { Platform } from 'react-native'
import { launchImageLibrary } from 'react-native-image-picker'
import { v4 as uuid } from 'uuid'
import {
    DocumentDirectoryPath,
    exists,
    mkdir,
    moveFile,
    readDir,
    unlink,
} from '@dr.pogodin/react-native-fs'
import type { LocalVideos, VideoChooser } from './local-videos-contract'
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

interface TemporaryCopy {
    uri: string
    name?: string | null
}

async function pickFromPhotos(): Promise<TemporaryCopy | undefined> {
    const { assets, didCancel, errorMessage } = await launchImageLibrary({
        mediaType: 'video',
        // Otherwise iOS may first convert the whole match.
        assetRepresentationMode: 'current',
    })
    if (didCancel) {
        return undefined
    }
    // A video that iCloud does not deliver comes as an asset with no name.
    const { uri, fileName } = assets?.[0] ?? {}
    if (!uri || !fileName) {
        throw new Error(errorMessage ?? 'Photos did not hand it over')
    }
    return { uri, name: fileName }
}

/** On iOS neither chooser can reopen a video later, so its temporary copy is kept. */
async function pickCopy(
    matchId: string,
    chooser?: VideoChooser,
): ReturnType<LocalVideos['pick']> {
    const file =
        chooser === 'photos'
            ? await pickFromPhotos()
            : (await pick({ mode: 'import', type: types.video }))[0]
    if (!file) {
        return undefined
    }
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
    // Android's chooser shows the camera's videos too. That of iOS does not.
    choosers: () => (Platform.OS === 'ios' ? ['photos', 'files'] : ['files']),
    async pick(matchId, chooser) {
        try {
            return await (Platform.OS === 'android'
                ? pickInPlace()
                : pickCopy(matchId, chooser))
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
