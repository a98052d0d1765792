import { Parsed } from '@handball/utils/parsed'
import { VIDEO_LIMITS } from '@handball/types/video/video-link'

const SPELLINGS = [
    /^(?:(\d+):(?=[0-5]?\d:))?(\d+):([0-5]\d)$/,
    /^(?=\d)(?:(\d+)h)?(?:(\d+)m(?:in)?)?(?:(\d+)(?:s|sec)?)?$/,
]

/** Reads `1:02:03`, `2:00`, `120` and `2m5s`, each also with a minus. */
export function parseVideoTime(typed: string): Parsed<number> {
    const text = typed
        .normalize('NFKC')
        .toLowerCase()
        .replace(/(\d)\s+(?=\d)/g, '$1_')
        .replace(/\s/g, '')
    const unsigned = text.replace(/^[-−–]/, '')
    const parts = SPELLINGS.map(form => form.exec(unsigned)).find(Boolean)
    if (!parts) {
        return {
            problem: /^\d+[.,]\d+$/.test(unsigned)
                ? 'That could be seconds or minutes. Use a colon, as in 2:05.'
                : 'Type a time such as 2:05 or 1:02:05, or whole seconds.',
        }
    }
    const [, hours = 0, minutes = 0, seconds = 0] = parts
    const sec = Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds)
    if (sec > VIDEO_LIMITS.seconds) {
        return {
            problem: `A video time can be at most ${VIDEO_LIMITS.seconds / 3600} hours.`,
        }
    }
    return { value: text === unsigned ? sec : 0 - sec }
}
