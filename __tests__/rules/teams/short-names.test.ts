import fc from 'fast-check'
import { rosterWith } from '../../../fixtures/factories'
import { teamSchema } from '@handball/types/teams/team'
import { tidyText } from '@handball/utils/text'
import { shortNameFor, toldApart } from '@handball/rules/teams/short-names'

test.each([
    ['HC Nordstadt', undefined, 'NOR'],
    ['Århus', 'Sudheim', 'ÅRH'],
    ['Team A', 'Team B', 'A'],
    ['HC Nordstadt II', 'HC Nordstadt', 'II'],
    ['HC Nordstadt', 'HC Nordstadt II', 'NOR'],
    ['Nordstadt', 'Nordheim', 'NORS'],
    ['Nordheim', 'Nordstadt', 'NORH'],
    ['HC Nordstadt', 'SV Nordheim', 'NORS'],
    ['SG Talheim - Bergdorf', 'SG Talheim-Bergdorf II', 'BER'],
    ['SG Talheim-Bergdorf II', 'SG Talheim - Bergdorf', 'II'],
    ['HC Eichtal 2', 'HC Eichtal', 'EIC2'],
    ['"Löwen" (U17)', undefined, 'LÖW'],
    ['A.E.K.', undefined, 'AEK'],
    ['TV Aue 1904', undefined, 'AUE'],
    ['-', undefined, 'TEAM'],
])('%s against %s is %s', (name, rival, short) => {
    expect(shortNameFor(name, rival)).toBe(short)
})

const names = fc
    .string({
        unit: fc.oneof(
            fc.constantFrom(...'--–  ./()&"\'’+ß2İ', 'Nord', 'II', '𐐨', '🤾'),
            fc.constantFrom('-', ' - ', 'Nord'),
            fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
        ),
        maxLength: 6,
    })
    .map(tidyText)
    .filter(Boolean)

test('any two names give short names that can be stored, have no punctuation and differ', () => {
    const { team } = rosterWith([])
    const teamCalled = (name: string) => ({
        ...team,
        name,
        shortName: shortNameFor(name),
    })
    const met = { hyphen: 0, noLetter: 0 }
    fc.assert(
        fc.property(names, names, (name, other) => {
            met.hyphen += Number(name.includes('-'))
            met.noLetter += Number(!/\p{L}/u.test(name))
            for (const rival of [other, name, name + other]) {
                const { home, away } = toldApart({
                    home: teamCalled(name),
                    away: teamCalled(rival),
                })
                expect(home.shortName).not.toBe(away.shortName)
                for (const short of [
                    shortNameFor(name, rival),
                    home.shortName,
                    away.shortName,
                ]) {
                    expect(teamSchema.shape.shortName.parse(short)).not.toMatch(
                        /[\p{P}\p{Cs}\s]/u,
                    )
                }
            }
        }),
        { seed: 3, numRuns: 400 },
    )
    expect(Math.min(met.hyphen, met.noLetter)).toBeGreaterThan(50)
})
