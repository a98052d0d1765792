import { matchForm } from '@handball/forms/match/match-form'
import { problemsOf } from '../../../fixtures/form-problems'
import { rosterWith } from '../../../fixtures/factories'
import { typedPlan } from '../../../fixtures/typed-setup'

const form = matchForm([])
const planWith = (details = {}) =>
    typedPlan({ name: 'Nord' }, { name: 'Sud', numbers: '1, 7' }, details)

test('a match needs no players', () => {
    expect(form.parse(planWith())).toEqual({
        home: { name: 'Nord', entries: [], changes: {} },
        away: {
            name: 'Sud',
            entries: [{ number: 1 }, { number: 7 }],
            changes: {},
        },
        date: '2027-01-16',
        halfLengthSec: 1800,
        periodCount: 2,
        competition: '',
    })
})

test('a match needs two different teams, which may share a name', () => {
    const rosters = [1, 2].map(() => rosterWith([], { name: 'Nord' }))
    const against = (teamId?: string) =>
        typedPlan({ name: 'Nord' }, { name: ' NORD', teamId })
    for (const known of [[], rosters]) {
        expect(problemsOf(matchForm(known), against())).toEqual({
            'away.name': 'A match needs two different teams.',
        })
    }
    expect(
        problemsOf(matchForm(rosters), against(rosters[1]!.team.id)),
    ).toEqual({})
})

test.each([
    ['25', 1500],
    [' 25 min', 1500],
    ['25:00', 1500],
    ['25.00', 1500],
    ["25'", 1500],
    ['12:30', 750],
    ['12,5', 750],
])('reads the length %j', (halfLengthSec, sec) => {
    expect(form.parse(planWith({ halfLengthSec })).halfLengthSec).toBe(sec)
})

test.each(['', '0', '0:30', '60:01', '12.30', '12:60', '2x30'])(
    'refuses the length %j',
    halfLengthSec => {
        expect(problemsOf(form, planWith({ halfLengthSec }))).toEqual({
            halfLengthSec: expect.stringContaining('1 to 60'),
        })
    },
)
