import { FilePlayer as BrowserFilePlayer } from '@handball/services/video/FilePlayer.web'
import { YoutubePlayer as BrowserYoutubePlayer } from '@handball/services/video/YoutubePlayer.web'
import { ON_YOUTUBE } from '../../../fixtures/video-matches'
import { SEEK_PATIENCE_MS } from '@handball/services/video/follow-position'
import { TimerPlayer } from '../../../fixtures/TimerPlayer'
import { fakeNetwork } from '@react-native-community/netinfo'
import { fakePlayer } from 'react-native-video'
import { fakeYoutubeApi } from '../../../fixtures/fake-youtube'
import { openedPages } from 'react-native-webview'
import { AppState, Platform } from 'react-native'
import {
    FAKE_DURATION_SEC,
    lastFakeVideo,
    openFakeVideo,
} from '../../../fixtures/fake-media'
import {
    LOAD_PATIENCE_MS,
    createVideoSource,
} from '@handball/services/video/create-video-source'
import { act, render } from '@testing-library/react-native'

const stream = name => ({ kind: 'stream', uri: `http://hall.example/${name}` })
const youtube = name => ({ ...ON_YOUTUBE, youtubeId: name.padEnd(11, '0') })
const only = Player => ({ file: Player, youtube: Player })

/** As much of a browser's elements as its players touch. */
function browserElements() {
    const videos = {}
    return ({ type, props }) =>
        type === 'video'
            ? (videos[props.src] ??= openFakeVideo(props.src, {
                  loaded: props.onLoadedMetadata,
                  failed: props.onError,
                  moved: props.onTimeUpdate,
                  playing: runs => (runs ? props.onPlay : props.onPause)(),
                  ended: props.onEnded,
              }))
            : { append() {} }
}

const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))

async function open(link, players?) {
    const source = createVideoSource(players)
    const heard = {
        ready: [],
        error: [],
        time: [],
        playing: [],
        ended: [],
        seekFailed: [],
    }
    for (const name of Object.keys(heard)) {
        source.on(name, value => heard[name].push(value))
    }
    render(<source.Picture width={320} height={180} />, {
        createNodeMock: browserElements(),
    })
    const run = (work: () => void) => act(async () => work())
    await run(() => source.load(link))
    return { source, heard, run, sec: () => heard.time.at(-1).sec }
}

beforeEach(() => {
    jest.useFakeTimers()
    fakeNetwork.isConnected = true
    AppState.addEventListener.mockReturnValue({ remove() {} })
    global.document = {
        createElement: () => ({}),
        head: { append: () => fakeYoutubeApi(window, openFakeVideo) },
    }
})
afterEach(() => {
    jest.clearAllTimers()
    jest.restoreAllMocks()
})

describe.each([
    ['the stand-in', 'ios', stream, only(TimerPlayer)],
    ['a stream on iOS', 'ios', stream, undefined],
    ['a stream on Android', 'android', stream, undefined],
    ['YouTube on iOS', 'ios', youtube, undefined],
    ['YouTube on Android', 'android', youtube, undefined],
    ['a stream in a browser', 'web', stream, only(BrowserFilePlayer)],
    ['YouTube in a browser', 'web', youtube, only(BrowserYoutubePlayer)],
])('%s', (_, os, linkTo, players) => {
    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', os)
    })
    async function openReady(name = 'match') {
        const opened = await open(linkTo(name), players)
        await wait(200)
        return opened
    }

    test('gets ready once, and stands still until it is played', async () => {
        const { heard } = await openReady()
        await wait(2000)
        expect(heard.ready).toHaveLength(1)
        expect(lastFakeVideo()).toMatchObject({ paused: true, currentTime: 0 })
    })

    test('seeks, plays, slows down and pauses', async () => {
        const { source, heard, run, sec } = await openReady()
        await run(() => source.seek(400))
        expect(sec()).toBe(400)
        await run(source.play)
        await wait(4000)
        expect(sec()).toBeCloseTo(404, 0)
        for (const [rate, reached] of [
            [0.5, 406],
            [0.25, 407],
            [1, 411],
        ]) {
            await run(() => source.setRate(rate))
            await wait(4000)
            expect(sec()).toBeCloseTo(reached, 0)
        }
        await run(source.pause)
        await wait(4000)
        expect(sec()).toBeCloseTo(411, 0)
        expect(heard.playing).toEqual([true, false])
    })

    test('does what it was asked before it was ready', async () => {
        const { source, run } = await open(linkTo('match'), players)
        await run(() => {
            source.seek(90)
            source.setRate(0.5)
            source.play()
        })
        await wait(200)
        expect(lastFakeVideo()).toMatchObject({
            currentTime: 90,
            playbackRate: 0.5,
            paused: false,
        })
    })

    test("follows the player's own controls", async () => {
        const { source, heard, run } = await openReady()
        await run(source.play)
        await run(lastFakeVideo().pause)
        await run(source.play)
        expect(heard.playing).toEqual([true, false, true])
        expect(lastFakeVideo().paused).toBe(false)
    })

    test('plays on after a jump', async () => {
        const { source, run, sec } = await openReady()
        await run(source.play)
        await run(() => source.seek(400))
        await wait(2000)
        expect(sec()).toBeCloseTo(402, 0)
    })

    test('passes on no time from before a slow jump', async () => {
        const { source, heard, run, sec } = await openReady('slow')
        await run(() => source.seek(900))
        await run(source.play)
        await wait(5000)
        heard.time.length = 0
        await run(() => source.seek(100))
        await wait(6000)
        expect(Math.max(...heard.time.map(time => time.sec))).toBeLessThan(103)
        expect(sec()).toBeGreaterThan(101)
        expect(heard.seekFailed).toEqual([])
    })

    test('says that it cannot jump, stands still and tells its true time', async () => {
        const { source, heard, run, sec } = await openReady('unseekable')
        await run(() => {
            source.seek(400)
            source.play()
        })
        await wait(SEEK_PATIENCE_MS + 500)
        expect(heard.seekFailed).toHaveLength(1)
        expect(lastFakeVideo().paused).toBe(true)
        expect(sec()).toBe(lastFakeVideo().currentTime)
    })

    test('reports its length and its end', async () => {
        const { source, heard, run } = await openReady()
        await run(() => source.seek(FAKE_DURATION_SEC - 1))
        await run(source.play)
        await wait(2000)
        expect(heard.time.at(-1).durationSec).toBe(FAKE_DURATION_SEC)
        expect(heard.ended).toHaveLength(1)
    })

    test('tells a failure from being offline, and can load again', async () => {
        const { source, heard, run } = await open(linkTo('broken'), players)
        await wait(200)
        expect(heard.error).toEqual([expect.stringMatching(/^un/)])
        fakeNetwork.isConnected = false
        await run(() => source.load(linkTo('broken2')))
        await wait(200)
        expect(heard.error.at(-1)).toBe('offline')
        fakeNetwork.isConnected = true
        await run(() => source.load(linkTo('match')))
        await wait(200)
        expect(heard.ready).toHaveLength(1)
    })

    test('gives up on a video that never answers', async () => {
        const { heard } = await open(linkTo('silent'), players)
        await wait(LOAD_PATIENCE_MS)
        expect(heard.error).toEqual(['unreachable'])
    })
})

describe.each([
    ['a phone', undefined],
    ['a browser', only(BrowserYoutubePlayer)],
])("YouTube's errors in %s", (_, players) => {
    test.each([
        ['broken00100', 'removed'],
        ['broken00101', 'notEmbeddable'],
        ['broken00150', 'notEmbeddable'],
        ['broken00153', 'unplayable'],
    ])('%s is %s', async (id, fault) => {
        const { heard } = await open(youtube(id), players)
        await wait(200)
        expect(heard.error).toEqual([fault])
    })
})

test("a phone plays YouTube from the app's own page, with a referrer", async () => {
    await open(youtube('match'))
    expect(openedPages.at(-1)).toEqual({
        html: expect.stringContaining("videoId: 'match000000'"),
        baseUrl: 'https://app.handballstats',
    })
})

test('the check for a connection sends no request', () => {
    expect(fakeNetwork.configuration.reachabilityShouldRun()).toBe(false)
})

test.each([
    ['ios', 'broken-http404', 'unreachable'],
    ['ios', 'broken-format', 'unplayable'],
    ['android', 'broken-http404', 'unreachable'],
    ['android', 'broken-format', 'unplayable'],
])('on %s, the stream %s is %s', async (os, name, fault) => {
    jest.replaceProperty(Platform, 'OS', os)
    const { heard } = await open(stream(name))
    await wait(200)
    expect(heard.error).toEqual([fault])
})

test('on iOS, the picture keeps its size when the phone is turned', async () => {
    await open(stream('match'))
    expect(fakePlayer.widthAfterTurning()).toBe(320)
})

test('on Android, a live stream that fell behind plays on', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const { source, heard, run, sec } = await open(stream('live'))
    await run(source.play)
    await wait(200)
    await run(() => fakePlayer.fallBehindLiveWindow(600))
    await wait(2000)
    expect(heard).toMatchObject({ error: [], seekFailed: [] })
    expect(sec()).toBe(602)
})

test('YouTube stops when the app leaves the screen', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    AppState.addEventListener.mockClear()
    const { source, run } = await open(youtube('match'))
    await run(source.play)
    await wait(200)
    expect(lastFakeVideo().paused).toBe(false)
    await run(() =>
        AppState.addEventListener.mock.calls.forEach(([, listener]) =>
            listener('background'),
        ),
    )
    expect(lastFakeVideo().paused).toBe(true)
})

test('a document that Android can no longer open is missing', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const { heard } = await open({ kind: 'local', uri: 'content://a/broken' })
    await wait(200)
    expect(heard.error).toEqual(['missing'])
})
