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
