import { countText } from '@handball/utils/text'
import { z } from 'zod'

type Issue = z.core.$ZodIssue

const SHOWN_LETTERS = 40

const TYPE_NAMES: Record<string, string> = {
    string: 'text in quotes',
    number: 'a number without quotes',
    int: 'a whole number',
    boolean: 'true or false',
    array: 'a list',
    object: 'a set of fields in { }',
    record: 'a set of fields in { }',
}

const FORMAT_NAMES: Record<string, string> = {
    guid: 'an id such as 123e4567-e89b-42d3-a456-426614174000',
    date: 'a real date, written as 2027-03-24',
    datetime: 'a time with its zone, such as 2027-03-24T18:00:00Z',
}

function boundText(words: string, bound: number, origin: string): string {
    if (origin === 'string') {
        return `${words} ${countText(bound, 'character')} long`
    }
    return `${origin === 'array' ? 'a list of ' : ''}${words} ${bound}`
}

function wantedText(issue: Issue): string | undefined {
    switch (issue.code) {
        case 'invalid_type':
            return TYPE_NAMES[issue.expected]
        case 'invalid_format':
            return issue.path.at(-1) === 'color'
                ? 'a colour such as #1565c0'
                : FORMAT_NAMES[issue.format]
        case 'invalid_value':
            return `one of ${typeof issue.values[0] === 'number' ? 'the numbers ' : ''}${issue.values.join(', ')}`
        case 'too_small':
            return boundText('at least', Number(issue.minimum), issue.origin)
        case 'too_big':
            return boundText('at most', Number(issue.maximum), issue.origin)
        default:
            return undefined
    }
}

/** `number is 100, but must be at most 99.` */
export function fieldProblemText(issue: Issue, entry: unknown): string {
    const field =
        issue.path
            .map(part => (typeof part === 'number' ? part + 1 : String(part)))
            .join('.') || 'the entry'
    const found = issue.path.reduce(
        (value: unknown, part) => Object(value)[part],
        entry,
    )
    if (found === undefined) {
        return `${field} is missing.`
    }
    const text = JSON.stringify(found)
    const fact = `${field} is ${text.slice(0, SHOWN_LETTERS)}${text.length > SHOWN_LETTERS ? '…' : ''}`
    // The app's own checks bring a sentence of their own.
    if (issue.code === 'custom') {
        return `${fact}. ${issue.message}`
    }
    const wanted = wantedText(issue)
    return `${fact}, ${wanted ? `but must be ${wanted}` : 'which does not belong there'}.`
}
