import { randomUUID } from 'node:crypto'
import { videoLinkSchema } from '@handball/types/video/video-link'
import {
    MAX_ADDRESS_LENGTH,
    parseVideoAddress,
} from '@handball/utils/video/video-address'

const ID = 'aB3_x-9Kq0Z'
const stored = fields => ({ matchId: randomUUID(), offsetSec: 120, ...fields })

test.each([
    `https://www.youtube.com/watch?v=${ID}`,
    `  https://m.youtube.com/watch?app=desktop&v=${ID}&t=95s#top \n`,
    `https://www.youtube.com/watch?feature=share&amp;v=${ID}`,
    `HTTPS://WWW.YOUTUBE.COM/watch?v=${ID}&list=PL12345`,
    `https://youtu.be/${ID}?si=abc`,
    `youtu.be/${ID}`,
    `www.youtube.com/live/${ID}?feature=shared`,
    `http://youtube.com/embed/${ID}/`,
    `https://www.youtube-nocookie.com/embed/${ID}`,
    `https://youtube.com/shorts/${ID}`,
    `<https://youtu.be/${ID}>`,
    `\u200ehttps://youtu.be/${ID}\u00a0`,
])('%j is that YouTube video', typed => {
    expect(parseVideoAddress(typed).value).toEqual({
        kind: 'youtube',
        uri: `https://youtu.be/${ID}`,
        youtubeId: ID,
    })
})

test.each([
    [' Https://hall.example/A.m3u8?k=B ', 'https://hall.example/A.m3u8?k=B'],
    ['http://camera:8080/live', 'http://camera:8080/live'],
    ['http://[::1]:8080/a.mp4', 'http://[::1]:8080/a.mp4'],
    ['https://youtube.com.example/a', 'https://youtube.com.example/a'],
    ['https://notyoutube.com/a', 'https://notyoutube.com/a'],
])('%j is a stream', (typed, uri) => {
    expect(parseVideoAddress(typed).value).toEqual({ kind: 'stream', uri })
})

test.each([
    ['', /Paste the address/],
    ['our match', /no spaces/],
    ['hall.example/a.mp4', /starts with https/],
    ['camera.local:8080/live', /not a whole address/],
    ['https://', /not a whole address/],
    ['rtsp://camera/live', /"rtsp:" cannot be played/],
    ['file:///a.mp4', /"file:" cannot be played/],
    ['data:video/mp4,abc', /"data:" cannot be played/],
    ['https://www.youtube.com/@club/live', /no single video/],
    ['https://www.youtube.com/playlist?list=PL1', /no single video/],
    ['https://www.youtube.com/embed/videoseries?list=PL1', /no single video/],
    ['https://youtu.be/short', /no single video/],
    [`https://youtu.be/${ID}'x`, /no single video/],
    [`https://a.example/${'a'.repeat(MAX_ADDRESS_LENGTH)}`, /at most 4000/],
])('address %# is refused, typed or imported', (uri, cause) => {
    expect(parseVideoAddress(uri).problem).toMatch(cause)
    for (const kind of ['stream', 'youtube']) {
        expect(videoLinkSchema.safeParse(stored({ kind, uri })).success).toBe(
            false,
        )
    }
})

test.each([
    { kind: 'local', uri: 'file:///storage/match.mp4' },
    { kind: 'local', uri: 'content://media/video/12' },
    { kind: 'local', uri: 'match.mp4' },
    { kind: 'stream', uri: 'http://hall.example/a.m3u8', youtubeId: null },
    { kind: 'youtube', uri: `https://youtu.be/${ID}`, period2OffsetSec: 2700 },
])('a link with only the basic fields is valid: %j', fields => {
    expect(videoLinkSchema.parse(stored(fields)).uri).toBe(fields.uri)
})

test('a YouTube link stored without its id gets it from the address', () => {
    const uri = `https://www.youtube.com/watch?v=${ID}`
    expect(
        videoLinkSchema.parse(stored({ kind: 'youtube', uri })).youtubeId,
    ).toBe(ID)
})

test.each([
    { kind: 'local', uri: 'https://hall.example/a.mp4' },
    { kind: 'local', uri: '//hall.example/a.mp4' },
    { kind: 'stream', uri: `https://youtu.be/${ID}` },
    { kind: 'youtube', uri: 'https://hall.example/a.mp4', youtubeId: ID },
    { kind: 'youtube', uri: `https://youtu.be/${ID}`, youtubeId: 'other' },
    { kind: 'local', uri: 'a.mp4', offsetSec: 1e21 },
    { kind: 'local', uri: 'a.mp4', fileName: 'a'.repeat(256) },
])('link %# is refused', fields => {
    expect(videoLinkSchema.safeParse(stored(fields)).success).toBe(false)
})
