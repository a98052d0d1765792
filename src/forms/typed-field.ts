import { Parsed } from '@handball/utils/parsed'
import { tidyText } from '@handball/utils/text'
import { z } from 'zod'

/** A form's rules: from what is typed into its fields to what is meant. */
export type Form<Typed, Meant> = z.ZodType<Meant, Typed>

/** A field whose lines and tabs mean something. */
export const pastedField = <Value>(
    parse: (text: string) => Parsed<Value>,
): Form<string, Value> =>
    z.string().transform((text, context) => {
        const read = parse(text)
        if (read.problem === undefined) {
            return read.value
        }
        context.addIssue({ code: 'custom', message: read.problem })
        return z.NEVER
    })

export const typedField = <Value>(
    parse: (text: string) => Parsed<Value>,
): Form<string, Value> => pastedField(text => parse(tidyText(text)))

export const withinLength = (text: string, most: number): Parsed<string> =>
    text.length > most
        ? {
              problem: `Use at most ${most} characters; this has ${text.length}.`,
          }
        : { value: text }
