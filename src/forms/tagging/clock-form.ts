import { Match } from '@handball/types/match/match'
import { Parsed } from '@handball/utils/parsed'
import { periodOf } from '@handball/rules/match/periods'
import { z } from 'zod'
import { Form, typedField } from '@handball/forms/typed-field'
import { clockText, parseClockText } from '@handball/utils/clock-text'

function parseClockSetting(
    text: string,
    match: Match,
): Parsed<number | undefined> {
    const read = text === '' ? { value: undefined } : parseClockText(text)
    const { startSec: start, endSec: end } = periodOf(match, match.period)
    return read.value !== undefined && (read.value < start || read.value > end)
        ? {
              problem: `This period runs from ${clockText(start)} to ${clockText(end)}. The match menu changes the period.`,
          }
        : read
}

/** An empty field leaves the clock alone. */
export const clockForm = (
    match: Match,
): Form<{ time: string }, { time?: number }> =>
    z.object({ time: typedField(text => parseClockSetting(text, match)) })
