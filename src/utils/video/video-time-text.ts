import { clockText, countdownText } from '@handball/utils/clock-text'

/** `2:00` or `1:02:03`, as players show it. */
export function videoTimeText(sec: number): string {
    const whole = Math.abs(Math.floor(sec))
    const hours = Math.floor(whole / 3600)
    const time =
        hours > 0 ? `${hours}:${clockText(whole % 3600)}` : countdownText(whole)
    return sec < 0 ? `-${time}` : time
}
