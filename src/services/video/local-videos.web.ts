import type { LocalVideos } from './local-videos-contract'

/** By their object URL. A page cannot keep a chosen file beyond a reload. */
const chosen = new Map<string, { matchId: string; file: File }>()

function chooseVideo(): Promise<File | undefined> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'video/*',
        hidden: true,
    })
    // Safari sends no events to an input outside the page.
    document.body.append(input)
    return new Promise<File | undefined>(resolve => {
        input.onchange = input.oncancel = () => resolve(input.files?.[0])
        input.click()
    }).finally(() => input.remove())
}

/** Rejects if the file is gone or may not be read. */
const touch = (file: File): Promise<ArrayBuffer> =>
    file.slice(0, 1).arrayBuffer()

export const localVideos: LocalVideos = {
    async pick(matchId) {
        const file = await chooseVideo()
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
