import type { LocalVideos } from './local-videos-contract'
import { chooseFile } from '@handball/services/device/choose-file.web'

/** By their object URL. A page cannot keep a chosen file beyond a reload. */
const chosen = new Map<string, { matchId: string; file: File }>()

/** Rejects if the file is gone or may not be read. */
const touch = (file: File): Promise<ArrayBuffer> =>
    file.slice(0, 1).arrayBuffer()

export const localVideos: LocalVideos = {
    choosers: () => ['files'],
    async pick(matchId) {
        const file = await chooseFile('video/*')
        if (!file) {
            return undefined
        }
        await touch(file)
        const uri = URL.createObjectURL(file)
        chosen.set(uri, { matchId, file })
        return { uri, name: file.name }
    },
    async addressOf(uri) {
        const file = chosen.get(uri)?.file
        return (
            file &&
            touch(file).then(
                () => uri,
                () => undefined,
            )
        )
    },
    kept: async () =>
        [...chosen].map(([uri, { matchId }]) => ({ matchId, uri })),
    async discard(uri) {
        chosen.delete(uri)
        URL.revokeObjectURL(uri)
    },
}
