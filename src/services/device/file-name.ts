// What a file system forbids or a file URL reads as syntax, the marks that
// reverse the direction of text, and halves of a surrogate pair.
const UNSAFE =
    // eslint-disable-next-line no-control-regex
    /[\x00-\x1f\x7f-\x9f/\\:*?"<>|#%\u200e\u200f\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu
const EXTENSION = /\.[a-z\d]{1,8}$/i
// File systems stop at 255 bytes, and receivers add to the name.
const MAX_STEM_BYTES = 200

const utf8Length = (text: string): number =>
    encodeURIComponent(text).replace(/%../g, '.').length

/** Keeps the extension and the letters of every script. */
export function safeFileName(name: string): string {
    const extension = EXTENSION.exec(name)?.[0] ?? ''
    const stem = name
        .slice(0, name.length - extension.length)
        .replace(UNSAFE, ' ')
        .replace(/\s+/g, ' ')
        .replace(/^[. ]+/, '')
    const letters = Array.from(stem).slice(0, MAX_STEM_BYTES)
    while (utf8Length(letters.join('')) > MAX_STEM_BYTES) {
        letters.pop()
    }
    return (letters.join('').replace(/[. ]+$/, '') || 'handball') + extension
}
