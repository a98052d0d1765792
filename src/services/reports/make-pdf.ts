import type { MakePdf } from './contracts'
import { generatePDF } from 'react-native-html-to-pdf'
import { safeFileName } from '@handball/services/device/file-name'
import { shareStoredFile } from '@handball/services/device/share-stored-file'
import { v4 as uuid } from 'uuid'
import {
    CachesDirectoryPath,
    mkdir,
    moveFile,
    unlink,
} from '@dr.pogodin/react-native-fs'
import { PDF_PAGE, PDF_THEME } from './pdf-style'

export const SHARE_PDF_LABEL = 'Share PDF'

// Android gives up after 30 s. iOS never answers if its web view fails.
const PATIENCE_MS = 45_000

/** Resolves to the path of a temporary file. */
const convert = (html: string): Promise<string> =>
    new Promise((resolve, reject) => {
        const timer = setTimeout(
            () => reject(new Error('it took too long')),
            PATIENCE_MS,
        )
        generatePDF({
            html,
            width: PDF_PAGE.width,
            height: PDF_PAGE.height,
            // These two are for iOS, which ignores the CSS margin and prints on beige.
            padding: PDF_PAGE.margin,
            bgColor: PDF_THEME.colors.background,
        })
            .then(({ filePath }) => resolve(filePath), reject)
            .finally(() => clearTimeout(timer))
    })

// One at a time: Android refuses a second conversion, and iOS drops the first.
let lastInLine: Promise<unknown> = Promise.resolve()

export const makePdf: MakePdf = async ({ title, html }) => {
    const converted = lastInLine.then(() => convert(html))
    lastInLine = Promise.allSettled([converted])
    const temporary = await converted
    // Named here, since Android adds random digits to the library's `fileName`.
    const folder = `${CachesDirectoryPath}/pdf/${uuid()}`
    const path = `${folder}/${safeFileName(`${title}.pdf`)}`
    await mkdir(folder)
    await moveFile(temporary, path)
    return {
        html,
        fileUri: `file://${encodeURI(path)}`,
        share: () => shareStoredFile(path, 'application/pdf'),
        // The system may have emptied the cache already.
        discard: () => {
            void Promise.allSettled([unlink(folder)])
        },
    }
}
