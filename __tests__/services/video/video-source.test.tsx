import { FilePlayer as BrowserFilePlayer } from '@handball/services/video/FilePlayer.web'
import { YoutubePlayer as BrowserYoutubePlayer } from '@handball/services/video/YoutubePlayer.web'
import { ON_YOUTUBE } from '../../../fixtures/video-matches'
import { Platform } from 'react-native'
import { TimerPlayer } from '../../../fixtures/TimerPlayer'
import { fakeNetwork } from '@react-native-community/netinfo'
import { fakeYoutubeApi } from '../../../fixtures/fake-youtube'
import { openedPages } from 'react-native-webview'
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
    const heard = { ready: [], error: [], time: [], playing: [], ended: [] }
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
    async function openReady() {
        const opened = await open(linkTo('match'), players)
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

test('a time from before a jump is not passed on', async () => {
    const { source, heard, run } = await open(stream('a'), only(TimerPlayer))
    await wait(200)
    await run(source.play)
    await run(() => source.seek(100))
    lastFakeVideo().currentTime = 900
    await wait(1000)
    lastFakeVideo().currentTime = 100
    await wait(250)
    expect(heard.time.map(({ sec }) => sec)).toEqual([100, 100.25])
})

test('a document that Android can no longer open is missing', async () => {
    jest.replaceProperty(Platform, 'OS', 'android')
    const { heard } = await open({ kind: 'local', uri: 'content://a/broken' })
    await wait(200)
    expect(heard.error).toEqual(['missing'])
})
