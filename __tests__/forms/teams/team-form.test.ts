import { problemsOf } from '../../../fixtures/form-problems'
import { rosterWith } from '../../../fixtures/factories'
import { teamForm } from '@handball/forms/teams/team-form'

describe('a team', () => {
    const form = teamForm([rosterWith([], { name: 'Århus HK' })])
    const team = { name: ' HC   Nordstadt ', shortName: ' ', color: '#111111' }

    test('is tidied, and gets a short name', () => {
        expect(form.parse(team)).toEqual({
            ...team,
            name: 'HC Nordstadt',
            shortName: 'NOR',
        })
    })

    test.each([
        ['name', '  ', 'Type'],
        ['name', 'a\u030Arhus  hk', 'already'],
        ['name', 'x'.repeat(41), '40'],
        ['shortName', 'NORDST', '5'],
    ])('refuses the %s %j', (field, text, cause) => {
        expect(problemsOf(form, { ...team, [field]: text })).toEqual({
            [field]: expect.stringContaining(cause),
        })
    })
})
