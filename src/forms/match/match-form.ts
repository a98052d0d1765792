import { LIMITS } from '@handball/types/limits'
import { Parsed } from '@handball/utils/parsed'
import { parseDateText } from '@handball/utils/date-text'
import { sameText } from '@handball/utils/text'
import { z } from 'zod'
import { Form, typedField, withinLength } from '@handball/forms/typed-field'
import { parseTeamName, shirtNumbers } from '@handball/forms/teams/team-forms'

function parseHalfLength(text: string): Parsed<number> {
    const minutes = Number(
        /^(\d+)(?:[:.,]00?)?\s*(?:min\w*\.?|m|')?$/i.exec(text)?.[1],
    )
    return minutes >= 1 && minutes <= LIMITS.halfMinutes
        ? { value: minutes * 60 }
        : { problem: `Type whole minutes, from 1 to ${LIMITS.halfMinutes}.` }
}

type Plan<Numbers, Length> = Record<
    'home' | 'away',
    { name: string; numbers: Numbers }
> & {
    date: string
    halfLengthSec: Length
    competition: string
}
export type TypedMatchPlan = Plan<string, string>
export type MatchPlan = Plan<number[], number>

const sidePlan = z.object({
    name: typedField(parseTeamName),
    numbers: shirtNumbers,
})

export const matchForm: Form<TypedMatchPlan, MatchPlan> = z
    .object({
        home: sidePlan,
        away: sidePlan,
        date: typedField(parseDateText),
        halfLengthSec: typedField(parseHalfLength),
        competition: typedField(text =>
            withinLength(text, LIMITS.competitionLength),
        ),
    })
    .refine(({ home, away }) => !sameText(home.name, away.name), {
        path: ['away', 'name'],
        message: 'A match needs two different teams.',
    })
