import Clipboard from '@react-native-clipboard/clipboard'
import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { dataChanged } from '@handball/store/data-state'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakePicker } from '@react-native-documents/picker'
import { fakeShareSheet } from 'react-native-share'
import { lastFakeVideo } from '../../../fixtures/fake-media'
import {
    ON_YOUTUBE,
    PRO,
    linked,
    shortMatch,
    stoppedMatch,
} from '../../../fixtures/video-matches'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { press, renderApp, typeInto } from '../../../fixtures/render-app'

const STREAM = { kind: 'stream', uri: 'http://hall.example/a.m3u8' } as const

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))
const times = () =>
    screen.getAllByTestId('cue-times').map(text => text.props.children)
const pressNth = (testId: string, at: number) =>
    act(async () => {
        fireEvent.press(screen.getAllByTestId(testId)[at])
    })

async function openVideo(staged) {
    const started = await renderApp([staged], PRO)
    await press('match-row', 'open-video')
    await wait(500)
    const { id } = staged.matchLog.match
    const link = () => started.store.getState().data.matchLogs[id].videoLink
    return { ...started, link }
}

beforeEach(() => {
    jest.useFakeTimers()
    fakeDisk.reset()
})

test('without Pro the screen shows no video and leads to the Paywall', async () => {
    const { store } = await openVideo(linked(shortMatch()))
    await act(async () =>
        store.dispatch(dataChanged({ settings: DEFAULT_SETTINGS })),
    )
    expect(screen.queryByTestId('cue')).toBeNull()
    await press('video-unlock')
    expect(screen.getByTestId('paywall')).toBeOnTheScreen()
})

test('when file access is denied, an address can still be linked', async () => {
    const { link } = await openVideo(shortMatch())
    fakePicker.willFail('EACCES', 'Permission denied')
    await press('video-link-file')
    expect(screen.getByTestId('video-file-error')).toHaveTextContent(
        /no access to the file.*Permission denied.*YouTube address/,
    )
    await typeInto('video-address', 'ftp://hall.example/a.mp4')
    await press('video-link-address')
    expect(screen.getByTestId('video-address-error')).toHaveTextContent(/ftp:/)
    await typeInto('video-address', STREAM.uri)
    await press('video-link-address')
    expect(link()).toMatchObject(STREAM)
    expect(times()[0]).toBe('05:00 · not synced')
})

test('stoppages are asked about once, before any time is shown', async () => {
    await openVideo(linked(stoppedMatch(), STREAM))
    expect(screen.getByTestId('sync-prompt')).toHaveTextContent(/for 1:00/)
    expect(screen.queryByTestId('cue')).toBeNull()
    await press('stoppages-yes', 'nav-back', 'open-video')
    expect(times()).toEqual(['10:00 · video 13:00'])
    await press('video-sync', 'sync-stoppages-no', 'sync-save')
    expect(times()).toEqual(['10:00 · video 12:00'])
})

test('"Sync here" takes the time of the player, and can be removed', async () => {
    await openVideo(linked(shortMatch(), STREAM))
    await pressNth('cue', 1)
    await press('video-toggle', 'video-forward', 'video-forward', 'cue-sync')
    expect(times().map(text => text.split(' ').at(-1))).toEqual([
        '7:00',
        '7:08',
        '12:04',
        '46:00',
    ])
    await press('video-sync', 'sync-drop-corrections', 'sync-save')
    expect(times()[1]).toBe('05:04 · video 7:04')
})

test('highlights play in a row, with next, previous and stop', async () => {
    await openVideo(linked(shortMatch(), STREAM))
    const place = () => screen.getByTestId('reel-place')
    await press('play-highlights')
    expect(lastFakeVideo().currentTime).toBe(414)
    await wait(14_000)
    expect(place()).toHaveTextContent('Clip 2 of 3')
    await press('reel-next')
    expect(lastFakeVideo().currentTime).toBe(2754)
    await press('reel-previous')
    await wait(1000)
    expect(place()).toHaveTextContent('Clip 2 of 3')
    await press('reel-stop')
    expect(lastFakeVideo()).toMatchObject({ paused: true, currentTime: 715 })
})

test('the selection outlasts the filter, and is what is shared', async () => {
    await openVideo(linked(shortMatch()))
    await press('filter-open', 'filter-team-home', 'filter-player-9')
    await press('filter-done', 'cue-select', 'filter-open', 'filter-team-away')
    await press('filter-type-goal', 'filter-done', 'cue-select', 'share-links')
    expect(fakeShareSheet.shared.at(-1).message).toBe(
        `10:00 Miss · NOR #9 ${ON_YOUTUBE.uri}?t=720\n31:00 Goal · SUD #4 ${ON_YOUTUBE.uri}?t=2760`,
    )
    await press('cue', 'cue-copy')
    expect(await Clipboard.getString()).toBe(`${ON_YOUTUBE.uri}?t=2760`)
})

test('an action beyond the video is named, not played', async () => {
    const { store } = await openVideo(
        linked(shortMatch(), { ...STREAM, period2OffsetSec: 7190 }),
    )
    await pressNth('cue', 3)
    expect(store.getState().notice.text).toMatch(/after the video ends/)
    expect(lastFakeVideo().paused).toBe(true)
    await press('play-highlights')
    expect(store.getState().notice.text).toMatch(/^1 action left out/)
})

test('another video keeps the sync only if it is the same recording', async () => {
    const { link } = await openVideo(linked(shortMatch()))
    const change = async (address: string, answer: string) => {
        await press('video-change')
        await typeInto('video-address', address)
        await press('video-link-address', answer)
    }
    await change(STREAM.uri, 'confirm-no')
    expect(link()).toMatchObject({ ...STREAM, youtubeId: undefined })
    expect(times()[0]).toBe('05:00 · video 7:00')
    expect(screen.queryByTestId('share-links')).toBeNull()
    await change(ON_YOUTUBE.uri, 'confirm-yes')
    expect(times()[0]).toBe('05:00 · not synced')
    await press('video-change')
    await pressNth('video-unlink', 0)
    await press('confirm-yes')
    expect(link()).toBeUndefined()
})

test('kick-offs too close for the first half are asked about', async () => {
    const { link } = await openVideo(linked(shortMatch(), STREAM))
    await press('video-sync')
    await typeInto('sync-kick-off-2', '10:00')
    await press('sync-save', 'confirm-no')
    expect(link().period2OffsetSec).toBe(2700)
    await press('sync-save', 'confirm-yes')
    expect(link().period2OffsetSec).toBe(600)
})
