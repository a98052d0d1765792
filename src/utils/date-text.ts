import { Parsed } from './parsed'
import customParseFormat from 'dayjs/plugin/customParseFormat'
import dayjs from 'dayjs'

dayjs.extend(customParseFormat)

const ISO_DATE = 'YYYY-MM-DD'
const YEAR_FIRST = ['YYYY M D', 'YYYYMMDD']
const NAMED_MONTH = ['D MMM YYYY', 'D MMMM YYYY', 'MMM D YYYY', 'MMMM D YYYY']
const DAY_FIRST = ['D M YYYY', 'D M YY']
const MONTH_FIRST = ['M D YYYY', 'M D YY']
/** Short of a year, so that last year's number is caught in January. */
const FAR_MONTHS = 11

export const isoDateOf = (epochMs: number): string =>
    dayjs(epochMs).format(ISO_DATE)

/** `6 Jan 2027`, which reads the same in every country. */
export const dateText = (isoDate: string): string =>
    dayjs(isoDate).format('D MMM YYYY')

export const isFarFrom = (isoDate: string, epochMs: number): boolean =>
    Math.abs(dayjs(isoDate).diff(epochMs, 'month')) >= FAR_MONTHS

export function parseDateText(typed: string): Parsed<string> {
    const words = typed
        .toLowerCase()
        .replace(/[\s.,/-]+/g, ' ')
        .trim()
        .replace(/(\d)(?:st|nd|rd|th)\b/, '$1')
        .replace(/\bsept\b/, 'sep')
        .replace(/\b0(\d)\b/g, '$1')
        .replace(/\b[a-z]/g, initial => initial.toUpperCase())
    // Nobody writes the month first with dots.
    const formats = [
        ...YEAR_FIRST,
        ...NAMED_MONTH,
        ...DAY_FIRST,
        ...(typed.includes('.') ? [] : MONTH_FIRST),
    ]
    const [date, other] = new Set(
        formats
            .map(format => dayjs(words, format, true))
            .filter(reading => reading.isValid())
            .map(reading => reading.format(ISO_DATE)),
    )
    if (date === undefined) {
        return { problem: 'That is not a date. Type it as 24 Mar 2027.' }
    }
    if (other !== undefined) {
        return {
            problem: `That could be ${dateText(date)} or ${dateText(other)}. Type the month's name.`,
        }
    }
    return { value: date }
}
