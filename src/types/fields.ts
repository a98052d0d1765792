import { z } from 'zod'

export const idSchema = z.guid()

export const instantSchema = z.iso.datetime({ offset: true })

type Optional<Schema extends z.ZodType> = z.ZodOptional<
    z.ZodType<z.output<Schema> | undefined>
>

/** A field that may be left out. Other tools write `null` for that. */
export const optional = <Schema extends z.ZodType>(
    schema: Schema,
): Optional<Schema> =>
    schema
        .nullable()
        .transform(value => value ?? undefined)
        .optional()

/** When each field was last changed, for Merge. The write path fills it in. */
export const changeTimesSchema = optional(z.record(z.string(), instantSchema))
export type ChangeTimes = z.infer<typeof changeTimesSchema>
