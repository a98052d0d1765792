import { Platform } from 'react-native'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakePicker } from '@react-native-documents/picker'
import { localVideos } from '@handball/services/video/local-videos'
import { removeMatch } from '@handball/store/match/remove-match'
import { FINISHED, stagedMatch } from '../../../fixtures/factories'
import { ON_YOUTUBE, shortMatch } from '../../../fixtures/video-matches'
import {
    discardUnlinkedVideos,
    linkVideo,
} from '@handball/store/video/link-video'
import { storeOn, storeWith } from '../../../fixtures/test-store'

const film = (content: string) => ({
    name: 'Final 100% #1.MOV',
    type: 'video/quicktime',
    content,
})
const onDisk = () => fakeDisk.files().map(path => `${fakeDisk.bytes(path)}`)

async function withLinkedFile() {
    const staged = shortMatch()
    const matchId = staged.matchLog.match.id
    const started = await storeWith([staged])
    const linkFile = async (content: string) => {
        fakePicker.willPick(film(content))
        const { uri } = await localVideos.pick(matchId)
        await started.store.dispatch(linkVideo(matchId, { kind: 'local', uri }))
        return uri
    }
    return { ...started, matchId, linkFile, uri: await linkFile('first') }
}

beforeEach(() => fakeDisk.reset())
afterEach(() => jest.restoreAllMocks())

describe('on iOS', () => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', 'ios')
    })

    test('one copy is kept in Documents, under a relative name', async () => {
        const { uri } = await withLinkedFile()
        expect(uri).toMatch(/^videos\/[\w-]+\.MOV$/)
        expect(fakeDisk.files()).toEqual([`/app/files/${uri}`])
        expect(await localVideos.addressOf(uri)).toBe(
            `file:///app/files/${uri}`,
        )
        fakeDisk.remove(`/app/files/${uri}`)
        expect(await localVideos.addressOf(uri)).toBeUndefined()
    })

    test('the copy goes when its link is replaced', async () => {
        const { store, matchId, linkFile } = await withLinkedFile()
        await linkFile('second')
        expect(onDisk()).toEqual(['second'])
        await store.dispatch(linkVideo(matchId, ON_YOUTUBE))
        expect(onDisk()).toEqual([])
    })

    test('if the new link is not stored, the old copy stays', async () => {
        const { storage, linkFile } = await withLinkedFile()
        storage.faults.set(storage.writeCount, 'fail')
        await linkFile('second')
        expect(onDisk()).toEqual(['first'])
    })

    test('the copy outlives a restart and a damaged match, not a deleted one', async () => {
        const { storage, matchId } = await withLinkedFile()
        const { store } = await storeOn(storage.values)
        await store.dispatch(discardUnlinkedVideos())
        storage.values.set(`match:${matchId}`, '{')
        await store.dispatch(discardUnlinkedVideos())
        expect(onDisk()).toEqual(['first'])
        await store.dispatch(removeMatch(matchId))
        await store.dispatch(discardUnlinkedVideos())
        expect(onDisk()).toEqual([])
    })

    test('the copy outlives a damaged match that the index has lost', async () => {
        const { storage, matchId } = await withLinkedFile()
        storage.values.forEach(
            (text, key) =>
                text.includes(matchId) && storage.values.set(key, '{'),
        )
        const { store } = await storeOn(storage.values)
        expect(store.getState().data.listings[matchId]).toBeUndefined()
        await store.dispatch(discardUnlinkedVideos())
        expect(onDisk()).toEqual(['first'])
    })

    test("a link from a backup reaches none of the app's other files", async () => {
        fakeDisk.put('/app/files/other.mp4', 'other')
        expect(await localVideos.addressOf('other.mp4')).toBeUndefined()
    })
})

test('Android reads the original, or refuses it if that cannot last', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const { uri, matchId } = await withLinkedFile()
    expect(await localVideos.addressOf(uri)).toMatch(/^content:/)
    expect(onDisk()).toEqual([])
    fakePicker.willPick({ ...film('a'), bookmarkError: 'No grant' })
    await expect(localVideos.pick(matchId)).rejects.toThrow('No grant')
    fakePicker.willCancel()
    expect(await localVideos.pick(matchId)).toBeUndefined()
})

test('the sample takes no link', async () => {
    const staged = stagedMatch({ ...FINISHED, isSample: true })
    const { id } = staged.matchLog.match
    const { store } = await storeWith([staged])
    await store.dispatch(linkVideo(id, ON_YOUTUBE))
    expect(store.getState().data.matchLogs[id].videoLink).toBeUndefined()
    expect(store.getState().notice.text).toMatch(/sample/)
})
