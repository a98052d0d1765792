import Clipboard from '@react-native-clipboard/clipboard'
import { DEFAULT_SETTINGS } from '@handball/types/settings/settings'
import { Platform } from 'react-native'
import { dataChanged } from '@handball/store/data-state'
import { fakeDisk } from '@dr.pogodin/react-native-fs'
import { fakePhotos } from 'react-native-image-picker'
import { fakePicker } from '@react-native-documents/picker'
import { fakePlayer } from 'react-native-video'
import { fakeShareSheet } from 'react-native-share'
import { lastFakeVideo } from '../../../fixtures/fake-media'
import { FINISHED, addAction, stagedMatch } from '../../../fixtures/factories'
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

test('"Sync here" takes the time of the player, and each can be removed alone', async () => {
    await openVideo(linked(shortMatch(), STREAM))
    await pressNth('cue', 1)
    await press('video-toggle', 'video-forward', 'video-forward', 'cue-sync')
    expect(times().map(text => text.split(' ').at(-1))).toEqual([
        '7:00',
        '7:08',
        '12:04',
        '46:00',
    ])
    await pressNth('cue', 2)
    await press('cue-sync', 'video-sync', 'sync-drop-correction', 'sync-save')
    expect(times().slice(1, 3)).toEqual([
        '05:04 · video 7:04',
        '10:00 · video 11:58',
    ])
    await press('cue-unsync')
    expect(times()[2]).toBe('10:00 · video 12:00')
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

test('ticks outlast the filter, and are what is shared', async () => {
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
    await change(STREAM.uri, 'confirm-cancel')
    expect(link()).toMatchObject(ON_YOUTUBE)
    await press('video-change-cancel')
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

test('a kick-off that contradicts a correction removes it, after a question', async () => {
    const staged = linked(shortMatch(), {
        ...STREAM,
        period2OffsetSec: undefined,
    })
    const { period, clockSec, createdAt } = staged.matchLog.actions[3]
    staged.matchLog.videoLink.syncPoints = [
        { period, clockSec, createdAt, videoSec: 500 },
    ]
    await openVideo(staged)
    await press('video-sync')
    await typeInto('sync-kick-off-2', '45:00')
    await press('sync-save')
    expect(screen.getByText(/They remove 1 correction/)).toBeOnTheScreen()
    await press('confirm-yes')
    expect(times()[3]).toBe('31:00 · video 46:00')
})

test('each period with actions is asked for', async () => {
    const staged = stagedMatch({
        ...FINISHED,
        extraHalfLengthsSec: [300],
        hasShootOut: true,
        period: 5,
        clockSec: 4200,
    })
    addAction(staged, 'home', 7, { type: 'yellowCard', clockSec: 3660 })
    addAction(staged, 'home', 7, {
        type: 'shootOutGoal',
        period: 5,
        clockSec: 4200,
    })
    await openVideo(linked(staged))
    for (const [name, period, typed] of [
        [/first half of extra time/, 3, '1:30:00'],
        [/first throw of the shoot-out/, 5, '1:50:00'],
    ]) {
        expect(screen.getByTestId('sync-prompt')).toHaveTextContent(name)
        await press('type-kick-off')
        await typeInto(`sync-kick-off-${period}`, typed)
        await press('sync-save')
    }
    await press('share-links')
    expect(fakeShareSheet.shared.at(-1).message.split('\n')).toEqual([
        `61:00 Yellow card · NOR #7 ${ON_YOUTUBE.uri}?t=5460`,
        `70:00 Shoot-out goal · NOR #7 ${ON_YOUTUBE.uri}?t=6600`,
    ])
})

test('a match tagged from its recording is asked nothing', async () => {
    const staged = linked(stoppedMatch(), { awaitsKickOff: true })
    staged.matchLog.actions[0].videoSec = 700
    await openVideo(staged)
    expect(screen.queryByTestId('sync-prompt')).toBeNull()
    expect(times()).toEqual(['10:00 · video 11:40'])
})

test('highlights all play when seeks take 4 s, and each action is named', async () => {
    await openVideo(
        linked(shortMatch(), { ...STREAM, uri: `${STREAM.uri}?slow` }),
    )
    await pressNth('cue', 3)
    await wait(20_000)
    await press('play-highlights')
    const seen = new Map<string, number>()
    while (screen.queryByTestId('highlight-name')) {
        const { children } = screen.getByTestId('highlight-name').props
        seen.set(children, Math.floor(lastFakeVideo().currentTime))
        await wait(250)
    }
    expect([...seen]).toEqual([
        ['05:00 Goal · NOR #7', 420],
        ['05:04 Turnover · SUD #4', 426],
        ['10:00 Miss · NOR #9', 722],
        ['31:00 Goal · SUD #4', 2762],
    ])
})

test("the share button counts its links, and leaves out those past the video's end", async () => {
    await openVideo(linked(shortMatch(), { period2OffsetSec: 7190 }))
    await wait(500)
    expect(screen.getByTestId('share-links')).toHaveTextContent('Share 3 links')
    await press('share-links')
    expect(fakeShareSheet.shared.at(-1).message.split('\n')).toHaveLength(3)
})

test('linking the same address again tries it again', async () => {
    const uri = `${STREAM.uri}?broken`
    await openVideo(linked(shortMatch(), { ...STREAM, uri }))
    const failed = lastFakeVideo()
    await press('video-change')
    await typeInto('video-address', uri)
    await press('video-link-address')
    expect(lastFakeVideo()).not.toBe(failed)
    expect(times()[0]).toBe('05:00 · video 7:00')
})

describe('on iOS', () => {
    const film = (name: string) => ({
        name,
        type: 'video/quicktime',
        content: name,
    })

    test('a video from Photos is kept, and can be searched and enlarged', async () => {
        const { link } = await openVideo(shortMatch())
        fakePhotos.willFail()
        await press('video-link-file-photos')
        expect(screen.getByTestId('video-file-error')).toHaveTextContent(
            /Photos/,
        )
        fakePhotos.willPick(film('IMG 7.MOV'))
        await press('video-link-file-photos')
        await wait(500)
        expect(fakeDisk.files()).toEqual([`/app/files/${link().uri}`])
        await act(async () =>
            fireEvent(
                screen.getByTestId('video-place'),
                'slidingComplete',
                120,
            ),
        )
        await press('mark-kick-off-1', 'video-full-screen')
        expect(times()[0]).toBe('05:00 · video 7:00')
        expect(fakePlayer.isFullScreen).toBe(true)
        await press('video-toggle', 'video-forward')
        await wait(1000)
        expect(lastFakeVideo()).toMatchObject({
            paused: false,
            currentTime: 126,
        })
    })

    test('a missing file is named, and another one in its place is asked about', async () => {
        await openVideo(
            linked(shortMatch(), {
                kind: 'local',
                uri: 'gone.mov',
                fileName: 'Final.mov',
            }),
        )
        expect(screen.getByTestId('video-advice')).toHaveTextContent(
            /"Final.mov"/,
        )
        fakePicker.willPick(film('Holiday.mov'))
        await press('video-relink', 'confirm-cancel')
        expect(fakeDisk.files()).toEqual([])
        fakePicker.willPick(film('Final.mov'))
        await press('video-relink')
        await wait(500)
        expect(screen.queryByTestId('video-fault')).toBeNull()
        expect(times()[0]).toBe('05:00 · video 7:00')
    })
})

test('on Android a chosen video plays where it is', async () => {
    const system = jest.replaceProperty(Platform, 'OS', 'android')
    await openVideo(shortMatch())
    expect(screen.queryByTestId('video-link-file-photos')).toBeNull()
    fakePicker.willPick({ name: 'a.mp4', type: 'video/mp4' })
    await press('video-link-file')
    await wait(500)
    await press('mark-kick-off-1', 'cue')
    expect(lastFakeVideo()).toMatchObject({
        address: expect.stringMatching(/^content:/),
        currentTime: 294,
        paused: false,
    })
    system.restore()
})
