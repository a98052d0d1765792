import { Parsed } from './parsed'

const twoDigits = (count: number): string => String(count).padStart(2, '0')

/** `2:00`, for countdowns. */
export const countdownText = (sec: number): string =>
    `${Math.floor(sec / 60)}:${twoDigits(sec % 60)}`

/** `05:30`. A match clock has no hours: full time is `60:00`. */
export const clockText = (sec: number): string =>
    countdownText(sec).padStart(5, '0')

const TYPED_CLOCK = /^(?:(\d{1,2}):(?=\d\d:))?(\d{1,3})\s*[:.,']?\s*(\d\d)$/

/** Reads `12:05`, `12.05`, `1205`, and the CSV's `00:12:05`. */
export function parseClockText(typed: string): Parsed<number> {
    const text = typed.normalize('NFKC').trim()
    if (text === '0' || text === '00') {
        return { value: 0 }
    }
    const [, hours = '0', minutes, seconds] = TYPED_CLOCK.exec(text) ?? []
    if (minutes === undefined || seconds === undefined) {
        return { problem: 'Type minutes and two digits of seconds, as 12:05.' }
    }
    if (Number(seconds) > 59) {
        return { problem: `A minute has no second ${seconds}.` }
    }
    return {
        value: Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds),
    }
}
