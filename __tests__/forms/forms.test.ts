import { clockForm } from '@handball/forms/tagging/clock-form'
import { matchForm } from '@handball/forms/match/match-form'
import { z } from 'zod'
import { matches, rosterWith } from '../../fixtures/factories'
import {
    numbersForm,
    playerForm,
    teamForm,
} from '@handball/forms/teams/team-forms'

const problemsOf = (form: z.ZodType, typed: object) =>
    Object.fromEntries(
        form
            .safeParse(typed)
            .error?.issues.map(issue => [
                issue.path.join('.'),
                issue.message,
            ]) ?? [],
    )
const saying = expect.stringContaining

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
            [field]: saying(cause),
        })
    })
})

describe('a player', () => {
    const roster = rosterWith([7, 9])
    const [ada, gone] = roster.players
    ada!.name = 'Ada Berg'
    gone!.active = false
    const typed = (number: string) => ({ number, name: '', position: 'LW' })

    test('with no name is named by the number, which may be 0', () => {
        expect(playerForm(roster).parse(typed(' #0'))).toEqual({
            number: 0,
            name: '#0',
            position: 'LW',
        })
    })

    test('may keep their number, or take a deleted player’s', () => {
        expect(problemsOf(playerForm(roster, ada!.id), typed('7'))).toEqual({})
        expect(problemsOf(playerForm(roster), typed('9'))).toEqual({})
    })

    test.each([
        ['07', 'Ada Berg'],
        ['', 'one number'],
        ['3 4', 'one number'],
        ['100', '0 to 99'],
    ])('cannot have the number %j', (number, cause) => {
        expect(problemsOf(playerForm(roster), typed(number))).toEqual({
            number: saying(cause),
        })
    })

    test('is not added by a line with no number in it', () => {
        expect(problemsOf(numbersForm, { numbers: ' , ' })).toEqual({
            numbers: saying('one or more'),
        })
    })
})

test('the clock is set within its half, or left alone', () => {
    const form = clockForm(matches.build({ period: 2 }))
    expect(
        ['', '30:00', '6000'].map(time => form.parse({ time }).time),
    ).toEqual([undefined, 1800, 3600])
    for (const time of ['29:59', '60:01']) {
        expect(problemsOf(form, { time })).toEqual({
            time: saying('30:00 to 60:00'),
        })
    }
})

describe('a match', () => {
    const plan = {
        home: { name: 'Nord', numbers: '' },
        away: { name: 'Sud', numbers: '1, 7' },
        date: '9 Jan 2027',
        halfLengthSec: '30',
        competition: '',
    }

    test('needs no players', () => {
        expect(matchForm.parse(plan)).toEqual({
            home: { name: 'Nord', numbers: [] },
            away: { name: 'Sud', numbers: [1, 7] },
            date: '2027-01-09',
            halfLengthSec: 1800,
            competition: '',
        })
    })

    test('needs two different teams', () => {
        expect(
            problemsOf(matchForm, {
                ...plan,
                away: { name: ' NORD', numbers: '' },
            }),
        ).toEqual({ 'away.name': saying('two different teams') })
    })

    test.each(['25', ' 25 min', '25:00', "25'"])(
        'reads the half length %j',
        halfLengthSec => {
            expect(
                matchForm.parse({ ...plan, halfLengthSec }).halfLengthSec,
            ).toBe(1500)
        },
    )

    test.each(['', '0', '61', '12.5', '2x30'])(
        'refuses the half length %j',
        halfLengthSec => {
            expect(problemsOf(matchForm, { ...plan, halfLengthSec })).toEqual({
                halfLengthSec: saying('1 to 60'),
            })
        },
    )
})
