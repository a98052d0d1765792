import fc from 'fast-check'
import { shortNameFor } from '@handball/rules/teams/teams'
import { teamSchema } from '@handball/types/teams/team'
import { tidyText } from '@handball/utils/text'

test.each([
    ['HC Nordstadt', undefined, 'NOR'],
    ['Århus', 'Sudheim', 'ÅRH'],
    ['Team A', 'Team B', 'A'],
    ['HC Nordstadt II', 'HC Nordstadt', 'II'],
    ['HC Nordstadt', 'HC Nordstadt II', 'NOR'],
    ['Nordstadt', 'Nordheim', 'NORS'],
    ['Nordheim', 'Nordstadt', 'NORH'],
    ['HC Nordstadt', 'HC Nordheim', 'NORS'],
])('%s against %s is %s', (name, rival, short) => {
    expect(shortNameFor(name, rival)).toBe(short)
})

test('any name gives a short name that can be stored', () => {
    const names = fc
        .string({ unit: 'grapheme', maxLength: 8 })
        .map(tidyText)
        .filter(Boolean)
    fc.assert(
        fc.property(names, names, (name, other) => {
            for (const rival of [other, name + other]) {
                expect(
                    teamSchema.shape.shortName.safeParse(
                        shortNameFor(name, rival),
                    ).error,
                ).toBeUndefined()
            }
        }),
        { seed: 3, numRuns: 300 },
    )
})
