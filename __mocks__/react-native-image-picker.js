// Tests say through `fakePhotos` what the user does in the next Photos chooser.
import { Buffer } from 'node:buffer'
import { TemporaryDirectoryPath, fakeDisk } from '@dr.pogodin/react-native-fs'

const cancel = () => ({ didCancel: true })
let answer = cancel

export const fakePhotos = {
    willPick({ name, content }) {
        answer = () => {
            const path = `${TemporaryDirectoryPath}/${name}`
            fakeDisk.put(path, Buffer.from(content))
            const uri = `file://${encodeURI(path)}`
            return { assets: [{ uri, fileName: name }] }
        }
    },
    willFail() {
        answer = () => ({ errorCode: 'others' })
    },
}

// Never rejects: a failure is in the result.
export async function launchImageLibrary({ mediaType }) {
    const given = mediaType === 'photo' ? cancel : answer
    answer = cancel
    return given()
}
