import { Parsed } from '@handball/utils/parsed'

export const MAX_ADDRESS_LENGTH = 4000

export type VideoAddress =
    | { kind: 'stream'; uri: string }
    | { kind: 'youtube'; uri: string; youtubeId: string }

// React Native's URL class does not split an address as browsers do.
const WEB_ADDRESS =
    /^(https?):\/\/((?:[^/?#@\\]*@)?([^/?#:@\\[\]<>"]+|\[[\da-f:.]+\])(?::\d{1,5})?([/?#].*)?)$/i
/** Not `camera.local:8080`, where the colon starts a port. */
const SCHEME = /^([a-z][a-z\d+.-]*):(?!\d+(?:[/?#]|$))/i
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g
const WRAPPED = /^[<"'“„](.*)[>"'”“]$/
const YOUTUBE_HOST = /(?:^|\.)(?:youtu\.be|youtube(?:-nocookie)?\.com)\.?$/i
const ID_IN_SHORT_LINK = /^\/([^/?#&]*)/
const ID_IN_LONG_LINK =
    /^\/(?:(?:live|embed|shorts|v)\/|watch\/?\?(?:[^#]*?&(?:amp;)?)?v=)([^/?#&]*)/i
/** Two pages of the embedded player have names as long as an id. */
const YOUTUBE_ID = /^(?!videoseries|live_stream)[\w-]{11}$/

export const youtubeLink = (youtubeId: string): string =>
    `https://youtu.be/${youtubeId}`

function youtubeAddress(host: string, path: string): Parsed<VideoAddress> {
    const place = /\.be\.?$/i.test(host) ? ID_IN_SHORT_LINK : ID_IN_LONG_LINK
    const youtubeId = place.exec(path)?.[1] ?? ''
    return YOUTUBE_ID.test(youtubeId)
        ? { value: { kind: 'youtube', uri: youtubeLink(youtubeId), youtubeId } }
        : {
              problem:
                  'That YouTube address names no single video. Open the video and copy its link with Share.',
          }
}

/** Reads a stream's or a YouTube video's address, as people paste it. */
export function parseVideoAddress(typed: string): Parsed<VideoAddress> {
    if (typed.length > MAX_ADDRESS_LENGTH) {
        return {
            problem: `An address can have at most ${MAX_ADDRESS_LENGTH} characters.`,
        }
    }
    const text = typed.replace(INVISIBLE, '').trim().replace(WRAPPED, '$1')
    if (text === '') {
        return { problem: 'Paste the address of a stream or a YouTube video.' }
    }
    if (/\s/.test(text)) {
        return { problem: 'An address has no spaces. Paste the address alone.' }
    }
    const scheme = SCHEME.exec(text)?.[1]?.toLowerCase()
    if (scheme !== undefined && scheme !== 'http' && scheme !== 'https') {
        return {
            problem: `An address that starts with "${scheme}:" cannot be played. Use one that starts with https:// or http://.`,
        }
    }
    const [, , rest, host = '', path = ''] =
        WEB_ADDRESS.exec(scheme ? text : `https://${text}`) ?? []
    if (YOUTUBE_HOST.test(host)) {
        return youtubeAddress(host, path)
    }
    // Whether a stream is on http or https cannot be guessed.
    return scheme && rest
        ? { value: { kind: 'stream', uri: `${scheme}://${rest}` } }
        : {
              problem:
                  "That is not a whole address. A stream's starts with https:// or http://.",
          }
}
