import { SeasonFilter } from '@handball/rules/reports/season-filter'
import { typedField } from '@handball/forms/typed-field'
import { z } from 'zod'
import { dateText, parseDateText } from '@handball/utils/date-text'

const optionalDate = typedField<string | undefined>(text =>
    text === '' ? { value: undefined } : parseDateText(text),
)

export const seasonFilterForm = z
    .object({
        competition: z.string().nullable(),
        from: optionalDate,
        to: optionalDate,
        excludedIds: z.array(z.string()),
    })
    .refine(({ from, to }) => !from || !to || from <= to, {
        path: ['to'],
        message: 'The last day is before the first.',
    })

export const typedSeasonFilter = (
    filter: SeasonFilter,
): z.input<typeof seasonFilterForm> => ({
    ...filter,
    from: filter.from ? dateText(filter.from) : '',
    to: filter.to ? dateText(filter.to) : '',
})
